import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '~/hooks/useTheme';
import type { ChartLayout } from '~/lib/journal/growthChart';

/** With more counts than this, the dots would merge, so only the line is drawn. */
const MAX_DOT_COUNT = 30;

interface GrowthPlotProps {
  layout: ChartLayout;
  width: number;
  highlightedIndex: number;
}

export function GrowthPlot({ layout, width, highlightedIndex }: GrowthPlotProps): ReactNode {
  const { accent, border, surface } = usePalette();
  const { points, workerTicks, timeTicks, plotLeft } = layout;
  const baseline = workerTicks[0].position;
  const gridLines = workerTicks.map(({ position }) => `M${plotLeft} ${position}H${width}`);
  const tickMarks = timeTicks.map(({ position }) => `M${position} ${baseline}v5`);
  const highlightedPoint = points[highlightedIndex];

  return (
    <Svg width={width} height={layout.totalHeight}>
      <Path d={[...gridLines, ...tickMarks].join('')} stroke={border} />
      <Path d={layout.areaPath} fill={accent} fillOpacity={0.14} />
      <Path
        d={layout.linePath}
        fill="none"
        stroke={accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {points.length <= MAX_DOT_COUNT &&
        points.map(({ x, y }, index) => (
          <Circle
            key={index}
            testID="growth-point"
            cx={x}
            cy={y}
            r={3.25}
            fill={surface}
            stroke={accent}
            strokeWidth={2}
          />
        ))}
      <Circle
        cx={highlightedPoint.x}
        cy={highlightedPoint.y}
        r={6}
        fill={accent}
        stroke={surface}
        strokeWidth={2}
      />
    </Svg>
  );
}
