import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatusLine } from '~/components/colonies/StatusLine';
import { LabeledTextField } from '~/components/forms/TextField';
import { AppText } from '~/components/ui/AppText';
import { ChipButton } from '~/components/ui/ChipButton';
import { Icon } from '~/components/ui/Icon';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { useToday } from '~/hooks/useClock';
import { useColonyStatus } from '~/hooks/useColonyStatus';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { useSettingsStore } from '~/hooks/useStores';
import { t } from '~/i18n';
import { findDiapauseHint } from '~/lib/journal/colonyHints';
import type { ColonyPlan } from '~/lib/journal/round';

interface RoundColonyRowProps {
  plan: ColonyPlan;
  hasWatering: boolean;
  isBackdated: boolean;
  onToggleColony(): void;
  onToggleFeeding(): void;
}

function describePlan(
  { isFounded, skipReason, feeding, isSelected, isFeedingAdded }: ColonyPlan,
  isBackdated: boolean,
): string {
  if (!isFounded) return t('round.notFounded');
  const reasonText =
    skipReason === 'alreadyFed' && isBackdated
      ? t('round.fedThatDay')
      : skipReason && t(`round.skipReason.${skipReason}`);
  const isWaterOnly = isSelected && skipReason !== null && !isFeedingAdded;
  return [reasonText, isWaterOnly && t('round.waterOnly'), feeding?.food, feeding?.amount]
    .filter(Boolean)
    .join(' · ');
}

export function RoundColonyRow({
  plan,
  hasWatering,
  isBackdated,
  onToggleColony,
  onToggleFeeding,
}: RoundColonyRowProps): ReactNode {
  const { colony, isFounded, isSelected, skipReason, isFeedingAdded, needsTypedFood } = plan;
  const { name } = colony;
  const isLargeText = useIsLargeText();
  const detail = describePlan(plan, isBackdated);
  const status = useColonyStatus(colony);
  const hemisphere = useSettingsStore((settings) => settings.hemisphere);
  const isDiapauseSeason = findDiapauseHint(colony, hemisphere, useToday()) === 'diapauseSeason';
  const wateringText = isFounded && hasWatering && status?.wateringText;
  const diapauseText = isFounded && isDiapauseSeason && t('colonies.diapauseSeason');
  const unselectedIcon = isFounded ? 'ellipse-outline' : 'remove';

  return (
    <View className="px-3">
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <TouchTarget
          role="checkbox"
          label={[name, detail, wateringText, diapauseText].filter(Boolean).join(', ')}
          isSelected={isSelected}
          isDisabled={!isFounded}
          // A disabled row keeps its contrast, because its text gives the reason.
          style={{ opacity: 1 }}
          onPress={skipReason && !hasWatering ? onToggleFeeding : onToggleColony}
          className={`flex-row items-center gap-2.5 py-2 ${isLargeText ? 'w-full' : 'flex-1'}`}
        >
          <Icon
            name={isSelected ? 'checkmark-circle' : unselectedIcon}
            color={isSelected ? 'accent' : 'textSecondary'}
            size={26}
          />
          <View className="flex-1">
            <AppText variant="label" color={isSelected ? 'text' : 'textSecondary'}>
              {name}
            </AppText>
            {detail !== '' && <SecondaryText numberOfLines={3}>{detail}</SecondaryText>}
            <View className="flex-row flex-wrap gap-x-2">
              {wateringText && <StatusLine topic="watering" text={wateringText} />}
              {diapauseText && <StatusLine topic="diapause" text={diapauseText} />}
            </View>
          </View>
        </TouchTarget>
        {skipReason && hasWatering && isSelected && (
          <ChipButton
            role="checkbox"
            label={t('round.addFeeding', { name })}
            text={t('round.feed')}
            icon={isFeedingAdded ? 'checkmark' : 'add'}
            tone="accent"
            isSelected={isFeedingAdded}
            onPress={onToggleFeeding}
          />
        )}
      </View>
      {needsTypedFood && (
        <View className="pb-3">
          <LabeledTextField
            name={`typedFoods.${colony.id}`}
            label={t('round.typedFood', { name })}
            placeholder={t('forms.placeholder.food')}
            shouldUnregister
          />
        </View>
      )}
    </View>
  );
}
