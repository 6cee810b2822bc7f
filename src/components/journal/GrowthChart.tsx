import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AxisLabel, MAX_AXIS_FONT_SCALE } from '~/components/ui/AxisLabel';
import { useScreenWidth } from '~/hooks/useScreenWidth';
import { buildChartLayout, findNearestIndex } from '~/lib/journal/growthChart';
import type { WorkerCount } from '~/lib/journal/workerCounts';
import { CARD_INSET, SCREEN_GUTTER } from '~/theme/layout';

import { GrowthPlot } from './GrowthPlot';

const PLOT_HEIGHT = 140;
const SINGLE_COUNT_PLOT_HEIGHT = 60;
/** In points. A touch that first moves this far sideways selects; vertically, it scrolls. */
const DRAG_THRESHOLD = 8;

interface GrowthChartProps {
  counts: WorkerCount[];
  /** The accessibility label. */
  summary: string;
  highlightedIndex: number;
  /** `isHeld` is true while the touch continues. */
  onSelectCount(count: WorkerCount, isHeld: boolean): void;
}

export function GrowthChart({
  counts,
  summary,
  highlightedIndex,
  onSelectCount,
}: GrowthChartProps): ReactNode {
  const width = useScreenWidth() - 2 * (SCREEN_GUTTER + CARD_INSET);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_AXIS_FONT_SCALE);
  const height = counts.length === 1 ? SINGLE_COUNT_PLOT_HEIGHT : PLOT_HEIGHT;
  const layout = useMemo(
    () => buildChartLayout(counts, { width, height, fontScale }),
    [counts, width, height, fontScale],
  );

  function selectNearestCount(x: number, isHeld: boolean): void {
    onSelectCount(counts[findNearestIndex(layout.points, x)], isHeld);
  }

  const drag = Gesture.Pan()
    .withTestId('chart-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => selectNearestCount(x, true))
    .onEnd(({ x }) => selectNearestCount(x, false));
  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => selectNearestCount(x, false));

  return (
    <View accessible role="img" aria-label={summary}>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          testID="growth-chart"
          collapsable={false}
          style={{ height: layout.totalHeight, pointerEvents: 'box-only' }}
        >
          <GrowthPlot layout={layout} width={width} highlightedIndex={highlightedIndex} />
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
      </GestureDetector>
    </View>
  );
}
