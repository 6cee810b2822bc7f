import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '~/hooks/useTheme';
import { TONES, type Tone } from '~/theme/tones';

import { Icon, type IconName } from './Icon';

export function IconDisc({ icon, tone }: { icon: IconName; tone: Tone }): ReactNode {
  const { foreground, background } = TONES[tone];
  const palette = usePalette();
  return (
    <View
      className="size-9 items-center justify-center rounded-full"
      style={{ backgroundColor: palette[background] }}
    >
      <Icon name={icon} color={foreground} />
    </View>
  );
}
