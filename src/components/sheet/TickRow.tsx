import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AxisLabel } from '~/components/ui/AxisLabel';

/** Evenly spaced labels: the outer two align with the ends, and the rest are centered. */
export function TickRow({ ticks }: { ticks: string[] }): ReactNode {
  const lastIndex = ticks.length - 1;
  return (
    <View aria-hidden className="flex-row justify-between">
      <AxisLabel>{ticks[0]}</AxisLabel>
      {ticks.slice(1, -1).map((tick, index) => (
        <AxisLabel
          key={tick}
          className="absolute w-1/2 text-center"
          style={{ left: `${(100 * (index + 1)) / lastIndex - 25}%` }}
        >
          {tick}
        </AxisLabel>
      ))}
      <AxisLabel>{ticks[lastIndex]}</AxisLabel>
    </View>
  );
}
