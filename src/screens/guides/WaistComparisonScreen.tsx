import type { ReactNode } from 'react';
import { View } from 'react-native';

import { WaistFigure } from '~/components/anatomy/WaistFigure';
import { CatalogRow } from '~/components/catalog/CatalogRow';
import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { Notice } from '~/components/ui/Notice';
import { RowGroup } from '~/components/ui/RowGroup';
import { StackScreen } from '~/components/ui/Screen';
import { ScrollBody } from '~/components/ui/ScrollBody';
import { StepList } from '~/components/ui/StepList';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { t } from '~/i18n';
import { getSpecies } from '~/lib/catalog/catalog';
import { WAIST_EXAMPLES } from '~/lib/guides/guides';
import type { StackScreenProps } from '~/navigation/routes';

const LENS_STEP_NUMBERS = [1, 2, 3, 4] as const;

export function WaistComparisonScreen({
  navigation,
}: StackScreenProps<'WaistComparison'>): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <StackScreen title={t('anatomy.waist.title')}>
      <ScrollBody>
        <View className={`gap-2.5 ${isLargeText ? '' : 'flex-row'}`}>
          {WAIST_EXAMPLES.map(({ subfamily }) => (
            <WaistFigure
              key={subfamily}
              subfamily={subfamily}
              className={isLargeText ? '' : 'flex-1'}
            />
          ))}
        </View>
        <AppText variant="article">{t('anatomy.waist.introduction')}</AppText>
        <Notice
          icon="bulb"
          tone="warning"
          title={t('anatomy.waist.caveatTitle')}
          detail={t('anatomy.waist.caveat')}
        />
        <Card title={t('anatomy.waist.lensTitle')}>
          <StepList>
            {LENS_STEP_NUMBERS.map((number) => (
              <AppText key={number}>{t(`anatomy.waist.lensSteps.step${number}`)}</AppText>
            ))}
          </StepList>
        </Card>
        {WAIST_EXAMPLES.map(({ subfamily, speciesIds }) => (
          <RowGroup key={subfamily} title={t('anatomy.waist.examples', { subfamily })}>
            {speciesIds.map((speciesId) => (
              <CatalogRow
                key={speciesId}
                species={getSpecies(speciesId)}
                onSelect={() => navigation.navigate('SpeciesSheet', { speciesId })}
              />
            ))}
          </RowGroup>
        ))}
      </ScrollBody>
    </StackScreen>
  );
}
