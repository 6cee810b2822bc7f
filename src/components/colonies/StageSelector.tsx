import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SecondaryText } from '~/components/ui/SecondaryText';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { useScreenWidth } from '~/hooks/useScreenWidth';
import { t } from '~/i18n';
import { STAGES, type Stage } from '~/types/records';

/** The screen width at which the five stage names fit one row at their regular size. */
const MIN_REGULAR_WIDTH = 360;

interface StageSelectorProps {
  value: Stage;
  onChange(stage: Stage): void;
}

export function StageSelector({ value, onChange }: StageSelectorProps): ReactNode {
  const width = useScreenWidth();
  return (
    <View className="gap-1.5">
      <SegmentedControl
        label={t('colonies.stageLabel')}
        options={STAGES}
        value={value}
        isCompact={width < MIN_REGULAR_WIDTH}
        getOptionLabel={(stage) => t(`colonies.stage.${stage}`)}
        onChange={onChange}
      />
      <SecondaryText className="px-1">{t(`colonies.stageDetail.${value}`)}</SecondaryText>
    </View>
  );
}
