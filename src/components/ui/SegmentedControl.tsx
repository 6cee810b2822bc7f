import type { ReactNode } from 'react';
import { View } from 'react-native';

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
            className={`grow py-1 ${options.length === 2 ? 'basis-1/2' : ''}`}
          >
            <View
              className={`grow items-center justify-center rounded-3xl px-1 py-2 ${isSelected ? 'bg-accent' : 'bg-surfaceSecondary'}`}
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
