import { scaleLinear, scaleTime, type ScaleTime } from 'd3-scale';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';

import { formatInteger } from '~/i18n/formatInteger';
import { roundCoordinate } from '~/lib/figures/figure';
import { TYPE_STYLES } from '~/theme/typography';
import type { Point, Size } from '~/types/geometry';

import type { WorkerCount } from './workerCounts';

/** Prevents the clipping of a dot at the plot's edge. */
const PLOT_PADDING = 8;
const WORKER_TICK_COUNT = 3;
const TIME_TICK_COUNT = 5;
/** In days. Over a longer span, labels name the year instead of the day. */
const MAX_DAY_LABEL_SPAN = 120;
// Upper bounds for axis labels, in points at font scale 1.
const CHARACTER_WIDTH = 7.5;
const TIME_LABEL_SPACING = 72;

interface ChartTick {
  /** Along the tick's axis. */
  position: number;
  label: string;
  frame: { left: number; top: number; width: number };
}

export interface ChartLayout {
  /** One for each count. */
  points: Point[];
  linePath: string;
  areaPath: string;
  timeTicks: ChartTick[];
  workerTicks: ChartTick[];
  plotLeft: number;
  /** The plot and the time labels. */
  totalHeight: number;
}

interface ChartSize extends Size {
  fontScale: number;
}

/** Round dates where the span has at least two; otherwise the span's own days. */
function selectTickDates(scale: ScaleTime<number, number>, minSpacing: number): Date[] {
  const [start, end] = scale.domain();
  if (isSameDay(start, end)) return [new Date((start.getTime() + end.getTime()) / 2)];

  const dates: Date[] = [];
  for (const date of scale.ticks(TIME_TICK_COUNT)) {
    const previousDate = dates.at(-1);
    const hasMinSpacing = !previousDate || scale(date) - scale(previousDate) >= minSpacing;
    if (hasMinSpacing && date.getTime() === startOfDay(date).getTime()) dates.push(date);
  }
  return dates.length < 2 ? [start, end] : dates;
}

function getTickPattern(dates: Date[]): string {
  const isMonthly = dates.length > 1 && dates.every((date) => date.getDate() === 1);
  if (isMonthly && dates.every((date) => date.getMonth() === 0)) return 'yyyy';
  const isLongSpan =
    differenceInCalendarDays(dates[dates.length - 1], dates[0]) > MAX_DAY_LABEL_SPAN;
  return isMonthly || isLongSpan ? 'MMM ’yy' : 'MMM d';
}

function buildTimeTicks(scale: ScaleTime<number, number>, size: ChartSize): ChartTick[] {
  const dates = selectTickDates(scale, TIME_LABEL_SPACING * size.fontScale);
  const pattern = getTickPattern(dates);
  return dates.map((date) => {
    const label = format(date, pattern);
    const width = label.length * CHARACTER_WIDTH * size.fontScale;
    const left = Math.min(scale(date) - width / 2, size.width - width);
    return { position: scale(date), label, frame: { left, top: size.height, width } };
  });
}

/** `counts` is in ascending time order and is not empty. */
export function buildChartLayout(counts: readonly WorkerCount[], size: ChartSize): ChartLayout {
  const labelHeight = TYPE_STYLES.tick.lineHeight * size.fontScale;
  const maxWorkers = counts.reduce((maximum, count) => Math.max(maximum, count.workers), 1);
  // A single count is drawn between two grid lines, near the middle.
  const isSingleCount = counts.length === 1;
  const workerScale = scaleLinear()
    .domain([0, isSingleCount ? 2 * maxWorkers : maxWorkers])
    .nice(WORKER_TICK_COUNT)
    .range([size.height - PLOT_PADDING, PLOT_PADDING]);
  const labelWidth =
    formatInteger(workerScale.domain()[1]).length * CHARACTER_WIDTH * size.fontScale;
  const plotLeft = labelWidth + PLOT_PADDING;
  const timeScale = scaleTime()
    .domain([counts[0].time, counts[counts.length - 1].time])
    .range([plotLeft + PLOT_PADDING, size.width - PLOT_PADDING]);

  const points = counts.map(({ time, workers }) => ({
    x: timeScale(time),
    y: workerScale(workers),
  }));
  const linePath = `M${points.map(({ x, y }) => `${roundCoordinate(x)} ${roundCoordinate(y)}`).join('L')}`;
  const tickValues = isSingleCount ? workerScale.domain() : workerScale.ticks(WORKER_TICK_COUNT);
  const workerTicks = tickValues.filter(Number.isInteger).map((workers) => ({
    position: workerScale(workers),
    label: formatInteger(workers),
    frame: { left: 0, top: workerScale(workers) - labelHeight / 2, width: labelWidth },
  }));

  return {
    points,
    linePath,
    areaPath: `${linePath}V${workerScale(0)}H${points[0].x}Z`,
    timeTicks: buildTimeTicks(timeScale, size),
    workerTicks,
    plotLeft,
    totalHeight: size.height + labelHeight,
  };
}

export function findNearestIndex(points: readonly Point[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.lastIndexOf(distances.reduce((a, b) => Math.min(a, b)));
}
