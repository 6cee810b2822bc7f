import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '~/hooks/useTheme';
import { TONES, type Tone } from '~/theme/tones';

import { AppText } from './AppText';

export function NumberDisc({ number, tone }: { number: number; tone: Tone }): ReactNode {
  const { foreground, background } = TONES[tone];
  const palette = usePalette();
  return (
    <View
      className="min-w-[26px] items-center rounded-[13px] p-1"
      style={{ backgroundColor: palette[background] }}
    >
      <AppText variant="secondaryLabel" color={foreground}>
        {number}
      </AppText>
    </View>
  );
}
