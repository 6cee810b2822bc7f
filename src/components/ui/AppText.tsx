import { createContext, use, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  Text,
  useWindowDimensions,
  type StyleProp,
  type TextProps,
  type TextStyle,
} from 'react-native';

import { usePalette } from '~/hooks/useTheme';
import type { ColorToken } from '~/theme/colors';
import { MAX_SCALED_FONT_SIZE, TYPE_STYLES, type TypeVariant } from '~/theme/typography';

/** False inside an exported sheet, whose layout must not depend on the system text size. */
export const FontScalingContext = createContext(true);

export interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  color?: ColorToken;
}

function scaleTextStyle(style: StyleProp<TextStyle>, multiplier: number): StyleProp<TextStyle> {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    {
      fontSize: fontSize && fontSize * multiplier,
      lineHeight: lineHeight && lineHeight * multiplier,
    },
  ];
}

export function AppText({
  variant = 'body',
  color = 'text',
  maxFontSizeMultiplier,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  const isScalable = use(FontScalingContext);
  const { fontScale } = useWindowDimensions();
  const typeStyle = TYPE_STYLES[variant];
  const textStyle = [typeStyle, { color: palette[color] }, style];
  const maxFontScale = maxFontSizeMultiplier ?? MAX_SCALED_FONT_SIZE / typeStyle.fontSize;
  // Android applies maxFontSizeMultiplier to fontSize but not to lineHeight (TextAttributeProps.kt).
  // Its scaling is nonlinear, so past the limit both get fixed values rather than a correction.
  const hasFixedSize = Platform.OS === 'android' && isScalable && fontScale > maxFontScale;

  return (
    <Text
      allowFontScaling={isScalable && !hasFixedSize}
      maxFontSizeMultiplier={maxFontScale}
      style={hasFixedSize ? scaleTextStyle(textStyle, maxFontScale) : textStyle}
      {...textProps}
    />
  );
}
