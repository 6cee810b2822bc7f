import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { NumberDisc } from './NumberDisc';

/** Numbers its children from 1. */
export function StepList({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="gap-2.5">
      {Children.map(children, (step, index) => (
        <View className="flex-row items-start gap-2.5">
          <NumberDisc number={index + 1} tone="accent" />
          <View className="flex-1 pt-px">{step}</View>
        </View>
      ))}
    </View>
  );
}
