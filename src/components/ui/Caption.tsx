import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from './AppText';

/** The uppercase heading of a card or a group. */
export function Caption(props: AppTextProps): ReactNode {
  return <AppText role="heading" variant="caption" color="textSecondary" {...props} />;
}
