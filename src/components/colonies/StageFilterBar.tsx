import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipButton } from '~/components/ui/ChipButton';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { t } from '~/i18n';
import type { Stage } from '~/types/records';

interface StageFilterBarProps {
  stage: Stage | null;
  shownCount: number;
  totalCount: number;
  onClear(): void;
}

export function StageFilterBar({
  stage,
  shownCount,
  totalCount,
  onClear,
}: StageFilterBarProps): ReactNode {
  if (stage === null) return null;
  const stageName = t(`colonies.stage.${stage}`);
  const total = t('colonies.total', { count: totalCount });
  return (
    <View className="-mb-1 mt-1.5 flex-row flex-wrap items-center justify-between gap-x-3">
      <ChipButton
        label={t('colonies.clearFilter', { stage: stageName })}
        text={stageName}
        icon="close"
        tone="accent"
        onPress={onClear}
      />
      {totalCount > 0 && (
        <SecondaryText>{t('colonies.filteredCount', { shown: shownCount, total })}</SecondaryText>
      )}
    </View>
  );
}
