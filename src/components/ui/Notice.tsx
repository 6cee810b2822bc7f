import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '~/hooks/useTheme';
import { TONES, type Tone } from '~/theme/tones';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  title: string;
  detail?: string;
  tone: Tone;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({
  title,
  detail,
  tone,
  icon = 'warning',
  children,
}: NoticeProps): ReactNode {
  const { foreground, background } = TONES[tone];
  const palette = usePalette();
  return (
    <View className="gap-2 rounded-xl p-3" style={{ backgroundColor: palette[background] }}>
      <View accessible className="flex-row gap-2">
        <Icon name={icon} color={foreground} size={17} />
        <View className="flex-1 gap-0.5">
          <AppText variant="secondaryLabel" color={foreground}>
            {title}
          </AppText>
          {detail !== undefined && <AppText variant="secondary">{detail}</AppText>}
        </View>
      </View>
      {children}
    </View>
  );
}
