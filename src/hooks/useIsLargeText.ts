import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Whether `fontScale` requires a column layout instead of a row layout. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
