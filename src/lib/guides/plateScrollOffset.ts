interface AnatomyLayout {
  /** The height that the part panel leaves to the scroll view. */
  viewportHeight: number;
  /** The plate picker, at the top of the scroll content. */
  pickerHeight: number;
  /** The plate and the zoom buttons under it. */
  viewerHeight: number;
  plateSize: number;
}

/**
 * The scroll offset that shows the part at `partY` (0 to 1), with the zoom buttons either fully
 * inside the viewport or fully outside it.
 */
export function getPlateScrollOffset(
  { viewportHeight, pickerHeight, viewerHeight, plateSize }: AnatomyLayout,
  partY: number,
): number {
  if (viewportHeight >= pickerHeight + viewerHeight) return 0;
  if (viewportHeight >= viewerHeight) return pickerHeight;
  const overflow = plateSize - viewportHeight;
  return pickerHeight + (overflow > 0 ? overflow * partY : overflow);
}
