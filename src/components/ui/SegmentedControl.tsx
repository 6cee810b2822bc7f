import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '~/hooks/useIsLargeText';

import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

interface SegmentedControlProps<T extends string> {
  /** The name of the group, for screen readers. */
  label: string;
  options: readonly T[];
  value: T;
  /** Smaller labels, for options that would otherwise not fit one row. */
  isCompact?: boolean;
  getOptionLabel(option: T): string;
  onChange(option: T): void;
}

export function SegmentedControl<T extends string>({
  label,
  options,
  value,
  isCompact = false,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<T>): ReactNode {
  const isLargeText = useIsLargeText();
  const hasEqualHalves = options.length === 2 && !isLargeText;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-3xl bg-surfaceSecondary px-1"
    >
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <TouchTarget
            key={option}
            role="radio"
            label={getOptionLabel(option)}
            isSelected={isSelected}
            onPress={() => onChange(option)}
            className={`grow py-1 ${hasEqualHalves ? 'basis-1/2' : ''}`}
          >
            <View
              className={`grow items-center justify-center rounded-3xl py-2 ${isLargeText ? 'px-2.5' : 'px-1'} ${isSelected ? 'bg-accent' : 'bg-surfaceSecondary'}`}
            >
              <AppText
                variant={isCompact ? 'badge' : 'secondaryLabel'}
                color={isSelected ? 'onAccent' : 'text'}
              >
                {getOptionLabel(option)}
              </AppText>
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}
