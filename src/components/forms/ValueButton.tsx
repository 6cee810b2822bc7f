import type { ReactNode } from 'react';

import { AppText } from '~/components/ui/AppText';
import { Icon, type IconName } from '~/components/ui/Icon';
import { TouchTarget } from '~/components/ui/TouchTarget';

import { INPUT_CLASSES } from './FieldFrame';

interface ValueButtonProps {
  label: string;
  icon: IconName;
  value: string;
  onPress(): void;
}

/** Looks like a text input, and opens a picker. */
export function ValueButton({ label, icon, value, onPress }: ValueButtonProps): ReactNode {
  return (
    <TouchTarget
      label={label}
      onPress={onPress}
      className={`grow flex-row items-center gap-2 border-border ${INPUT_CLASSES}`}
    >
      <Icon name={icon} color="accent" />
      <AppText>{value}</AppText>
    </TouchTarget>
  );
}
