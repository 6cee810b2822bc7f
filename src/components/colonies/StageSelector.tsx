import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SecondaryText } from '~/components/ui/SecondaryText';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { t } from '~/i18n';
import { STAGES, type Stage } from '~/types/records';

interface StageSelectorProps {
  value: Stage;
  onChange(stage: Stage): void;
}

export function StageSelector({ value, onChange }: StageSelectorProps): ReactNode {
  return (
    <View className="gap-1.5">
      <SegmentedControl
        label={t('colonies.stageLabel')}
        options={STAGES}
        value={value}
        getOptionLabel={(stage) => t(`colonies.stage.${stage}`)}
        onChange={onChange}
      />
      <SecondaryText className="px-1">{t(`colonies.stageDetail.${value}`)}</SecondaryText>
    </View>
  );
}
