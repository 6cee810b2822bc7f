import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '~/hooks/useTheme';
import { TONES, type Tone } from '~/theme/tones';

import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone: Tone;
  isSmall?: boolean;
}

export function IconDisc({ icon, tone, isSmall = false }: IconDiscProps): ReactNode {
  const { foreground, background } = TONES[tone];
  const palette = usePalette();
  return (
    <View
      className={`items-center justify-center rounded-full ${isSmall ? 'size-8' : 'size-9'}`}
      style={{ backgroundColor: palette[background] }}
    >
      <Icon name={icon} color={foreground} size={isSmall ? 17 : 20} />
    </View>
  );
}
