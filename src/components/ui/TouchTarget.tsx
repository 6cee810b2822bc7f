import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

import { hideToast } from '~/services/feedback';
import { MIN_TOUCH_TARGET } from '~/theme/layout';

export interface TouchTargetProps extends Pick<
  PressableProps,
  'cancelable' | 'pressRetentionOffset'
> {
  /** The accessibility label. */
  label: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'link' | 'radio' | 'tab';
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
  ...pressableProps
}: TouchTargetProps): ReactNode {
  const isCheckable = role === 'radio' || role === 'checkbox';

  function handlePress(): void {
    // Every retry starts with a press, which makes the previous attempt's error stale.
    hideToast('error');
    onPress();
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      aria-expanded={isExpanded}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      className={`active:opacity-60 ${isDisabled ? 'opacity-40' : ''} ${className}`}
      style={{ ...MIN_SIZE, ...style }}
    >
      {children}
    </Pressable>
  );
}
