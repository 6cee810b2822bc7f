import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '~/hooks/useTheme';
import { TONES, type Tone } from '~/theme/tones';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const { foreground, background } = TONES[tone];
  const palette = usePalette();
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-[10px] px-2 py-[3px]"
      style={{ backgroundColor: palette[background] }}
    >
      {icon && <Icon name={icon} color={foreground} size={12} />}
      <AppText variant="badge" color={foreground} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
