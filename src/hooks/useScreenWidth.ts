import { useWindowDimensions } from 'react-native';

import { MAX_SCREEN_WIDTH } from '~/theme/layout';

/** The width of the app's column. */
export function useScreenWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_SCREEN_WIDTH);
}
