import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '~/hooks/useTheme';
import { TONES, type Tone } from '~/theme/tones';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TouchTarget, type TouchTargetProps } from './TouchTarget';

interface ChipButtonProps extends Pick<
  TouchTargetProps,
  'label' | 'onPress' | 'role' | 'isSelected' | 'pressRetentionOffset'
> {
  /** The visible text, where it differs from `label`. */
  text?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** The tone while the chip is not selected. */
  tone?: Tone;
}

export function ChipButton({
  text,
  icon,
  trailingIcon,
  tone = 'plain',
  ...targetProps
}: ChipButtonProps): ReactNode {
  const { foreground, background } = TONES[targetProps.isSelected ? 'primary' : tone];
  const palette = usePalette();
  return (
    <TouchTarget {...targetProps} className="max-w-full justify-center py-1">
      <View
        className="flex-row items-center justify-center gap-1 rounded-3xl px-2.5 py-2"
        style={{ backgroundColor: palette[background] }}
      >
        {icon && <Icon name={icon} color={foreground} size={14} />}
        <AppText variant="secondaryLabel" color={foreground} className="shrink" numberOfLines={2}>
          {text ?? targetProps.label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} color={foreground} size={14} />}
      </View>
    </TouchTarget>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-x-[5px]">{children}</View>;
}
