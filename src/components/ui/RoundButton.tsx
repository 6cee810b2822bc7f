import type { ReactNode } from 'react';

import type { Tone } from '~/theme/tones';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { TouchTarget, type TouchTargetProps } from './TouchTarget';

interface RoundButtonProps extends Pick<TouchTargetProps, 'label' | 'onPress' | 'isDisabled'> {
  icon: IconName;
  tone?: Tone;
}

export function RoundButton({ icon, tone = 'plain', ...targetProps }: RoundButtonProps): ReactNode {
  return (
    <TouchTarget {...targetProps} className="items-center justify-center">
      <IconDisc icon={icon} tone={tone} />
    </TouchTarget>
  );
}
