import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View, type GestureResponderEvent } from 'react-native';

import { AxisLabel, MAX_AXIS_FONT_SCALE } from '~/components/ui/AxisLabel';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { useScreenWidth } from '~/hooks/useScreenWidth';
import { buildChartLayout, findNearestIndex } from '~/lib/journal/growthChart';
import type { WorkerCount } from '~/lib/journal/workerCounts';
import { CARD_INSET, SCREEN_GUTTER } from '~/theme/layout';

import { GrowthPlot } from './GrowthPlot';

const PLOT_HEIGHT = 140;

interface GrowthChartProps {
  counts: WorkerCount[];
  summary: string;
  /** -1 without a selection. */
  selectedIndex: number;
  onSelectIndex(index: number): void;
}

export function GrowthChart({
  counts,
  summary,
  selectedIndex,
  onSelectIndex,
}: GrowthChartProps): ReactNode {
  const width = useScreenWidth() - 2 * (SCREEN_GUTTER + CARD_INSET);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_AXIS_FONT_SCALE);
  const layout = useMemo(
    () => buildChartLayout(counts, { width, height: PLOT_HEIGHT, fontScale }),
    [counts, width, fontScale],
  );

  function selectNearestPoint(event: GestureResponderEvent): void {
    onSelectIndex(findNearestIndex(layout.points, event.nativeEvent.locationX));
  }

  return (
    <View accessible role="img" aria-label={summary} className="gap-2">
      <View
        testID="growth-chart"
        // With box-only, locationX is relative to this view and not to a child under the finger.
        style={{ height: layout.totalHeight, pointerEvents: 'box-only' }}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectNearestPoint}
        onResponderMove={selectNearestPoint}
      >
        <GrowthPlot layout={layout} width={width} selectedIndex={selectedIndex} />
        {layout.workerTicks.map(({ label, frame }) => (
          <AxisLabel key={label} className="absolute text-right" style={frame}>
            {label}
          </AxisLabel>
        ))}
        {layout.timeTicks.map(({ label, frame, position }) => (
          <AxisLabel key={position} className="absolute text-center" style={frame}>
            {label}
          </AxisLabel>
        ))}
      </View>
      <SecondaryText>{summary}</SecondaryText>
    </View>
  );
}
