/** An inclusive range. `last` is less than `first` when the range wraps around. */
interface CyclicRange {
  first: number;
  last: number;
}

/** Groups integers into runs of consecutive values, in ascending order. */
export function groupConsecutiveValues(values: readonly number[]): CyclicRange[] {
  const ranges: CyclicRange[] = [];
  for (const value of [...values].sort((a, b) => a - b)) {
    const currentRange = ranges.at(-1);
    if (currentRange?.last === value - 1) currentRange.last = value;
    else ranges.push({ first: value, last: value });
  }
  return ranges;
}

/** Groups hours or months into runs, where `minValue` follows `maxValue`. */
export function groupCyclicValues(
  values: readonly number[],
  minValue: number,
  maxValue: number,
): CyclicRange[] {
  const ranges = groupConsecutiveValues(values);
  if (ranges.length < 2) return ranges;
  const firstRange = ranges[0];
  const lastRange = ranges[ranges.length - 1];
  if (firstRange.first !== minValue || lastRange.last !== maxValue) return ranges;
  return [...ranges.slice(1, -1), { first: lastRange.first, last: firstRange.last }];
}
