import { createContext, use, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { usePalette } from '~/hooks/useTheme';
import type { ColorToken } from '~/theme/colors';
import { MAX_SCALED_FONT_SIZE, TYPE_STYLES, type TypeVariant } from '~/theme/typography';

/** False inside an exported sheet, whose layout must not depend on the system text size. */
export const FontScalingContext = createContext(true);

export interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  color?: ColorToken;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const typeStyle = TYPE_STYLES[variant];
  const palette = usePalette();
  return (
    <Text
      allowFontScaling={use(FontScalingContext)}
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / typeStyle.fontSize}
      style={[typeStyle, { color: palette[color] }, style]}
      {...textProps}
    />
  );
}
