import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '~/hooks/useTheme';
import { TONES, type Tone } from '~/theme/tones';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TouchTarget, type TouchTargetProps } from './TouchTarget';

interface ButtonProps extends Pick<
  TouchTargetProps,
  'label' | 'onPress' | 'isDisabled' | 'isBusy' | 'className'
> {
  icon?: IconName;
  tone?: Tone;
}

export function Button({
  icon,
  tone = 'primary',
  className = '',
  ...targetProps
}: ButtonProps): ReactNode {
  const { foreground, background } = TONES[tone];
  const palette = usePalette();
  return (
    <TouchTarget
      {...targetProps}
      className={`flex-row items-center justify-center gap-2 rounded-3xl px-4 py-3.5 ${className}`}
      style={{ backgroundColor: palette[background] }}
    >
      {targetProps.isBusy ? (
        <ActivityIndicator color={palette[foreground]} />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <AppText variant="label" color={foreground} className="shrink text-center">
        {targetProps.label}
      </AppText>
    </TouchTarget>
  );
}
