import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { DividedList } from '~/components/ui/Divider';
import { GroupRow } from '~/components/ui/GroupRow';
import type { IconName } from '~/components/ui/Icon';
import { RowGroup } from '~/components/ui/RowGroup';
import { useServices } from '~/hooks/useServices';
import { usePalette } from '~/hooks/useTheme';
import { useTipJar } from '~/hooks/useTipJar';
import { t } from '~/i18n';
import type { TipStore, TipTierId } from '~/types/tips';

const TIER_ICONS: Record<TipTierId, IconName> = {
  small: 'water-outline',
  medium: 'bug-outline',
  large: 'home-outline',
};

function TipTierRows({ tipStore }: { tipStore: TipStore }): ReactNode {
  const { tiers, purchasingTierId, reloadTiers, purchaseTip } = useTipJar(tipStore);
  const spinner = <ActivityIndicator color={usePalette().accent} />;

  if (tiers === 'loading') {
    return <GroupRow icon="heart-outline" title={t('tips.loading')} accessory={spinner} />;
  }
  if (tiers === 'failed') {
    return (
      <GroupRow
        icon="refresh"
        tone="warning"
        title={t('tips.loadFailed')}
        detail={t('common.retry')}
        action={{ label: `${t('tips.loadFailed')}. ${t('common.retry')}`, onPress: reloadTiers }}
      />
    );
  }
  return (
    <DividedList>
      {tiers.map(({ id, displayPrice }) => (
        <GroupRow
          key={id}
          icon={TIER_ICONS[id]}
          title={t(`tips.tier.${id}`)}
          detail={t(`tips.tierDetail.${id}`)}
          action={{
            label: `${t(`tips.tier.${id}`)}, ${displayPrice}`,
            isBusy: purchasingTierId === id,
            isDisabled: purchasingTierId !== null && purchasingTierId !== id,
            onPress: () => purchaseTip(id),
          }}
          accessory={
            purchasingTierId === id ? (
              spinner
            ) : (
              <AppText variant="label" color="accent" maxFontSizeMultiplier={1.5}>
                {displayPrice}
              </AppText>
            )
          }
        />
      ))}
    </DividedList>
  );
}

export function TipJarGroup(): ReactNode {
  const { tipStore } = useServices();
  return (
    <RowGroup title={t('tips.title')} footer={tipStore ? t('tips.detail') : undefined}>
      {tipStore ? (
        <TipTierRows tipStore={tipStore} />
      ) : (
        <GroupRow icon="heart-outline" tone="neutral" title={t('tips.unsupported')} />
      )}
    </RowGroup>
  );
}
