import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from './AppText';

export function SecondaryText(props: AppTextProps): ReactNode {
  return <AppText variant="secondary" color="textSecondary" {...props} />;
}
