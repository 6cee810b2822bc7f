import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LabeledTextField } from '~/components/forms/TextField';
import { AppText } from '~/components/ui/AppText';
import { ChipButton } from '~/components/ui/ChipButton';
import { Icon } from '~/components/ui/Icon';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { t } from '~/i18n';
import type { ColonyPlan } from '~/lib/journal/round';

interface RoundColonyRowProps {
  plan: ColonyPlan;
  hasWatering: boolean;
  isBackdated: boolean;
  onToggleColony(): void;
  onToggleFeeding(): void;
}

function describePlan(
  { skipReason, feeding, isSelected, isFeedingAdded }: ColonyPlan,
  isBackdated: boolean,
): string {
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
  const { colony, isSelected, skipReason, isFeedingAdded, needsTypedFood } = plan;
  const { name } = colony;
  const isLargeText = useIsLargeText();
  const detail = describePlan(plan, isBackdated);

  return (
    <View className="px-3">
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <TouchTarget
          role="checkbox"
          label={detail ? `${name}, ${detail}` : name}
          isSelected={isSelected}
          onPress={skipReason && !hasWatering ? onToggleFeeding : onToggleColony}
          className={`flex-row items-center gap-2.5 py-2 ${isLargeText ? 'w-full' : 'flex-1'}`}
        >
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            color={isSelected ? 'accent' : 'textSecondary'}
            size={26}
          />
          <View className="flex-1">
            <AppText variant="label" color={isSelected ? 'text' : 'textSecondary'}>
              {name}
            </AppText>
            {detail !== '' && <SecondaryText numberOfLines={3}>{detail}</SecondaryText>}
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
