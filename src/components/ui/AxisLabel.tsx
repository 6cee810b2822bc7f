import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from './AppText';

/** Larger labels would collide. The sentence under each figure scales in full. */
export const MAX_AXIS_FONT_SCALE = 1.3;

export function AxisLabel(props: AppTextProps): ReactNode {
  return (
    <AppText
      variant="tick"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      {...props}
    />
  );
}
