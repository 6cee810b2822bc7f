import type { ReactNode } from 'react';
import { Pressable, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET } from '~/theme/layout';

export interface TouchTargetProps {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  role?: 'button' | 'link' | 'radio' | 'tab';
  isSelected?: boolean;
  isExpanded?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
  style?: ViewStyle;
  children: ReactNode;
}

const MIN_SIZE = { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET };

/** The base of every control: a required label, a role, a minimum size and a pressed state. */
export function TouchTarget({
  label,
  onPress,
  role = 'button',
  isSelected,
  isExpanded,
  isDisabled = false,
  isBusy = false,
  className = '',
  style,
  children,
}: TouchTargetProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      aria-selected={role === 'radio' ? undefined : isSelected}
      aria-expanded={isExpanded}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`active:opacity-60 ${isDisabled ? 'opacity-40' : ''} ${className}`}
      style={{ ...MIN_SIZE, ...style }}
    >
      {children}
    </Pressable>
  );
}
