import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useActiveScheme, usePalette } from '~/hooks/useTheme';
import { FONT_FAMILIES, MAX_SCALED_FONT_SIZE } from '~/theme/typography';

const FONT_SIZE = 16;

export interface BaseInputProps extends Omit<TextInputProps, 'style'> {
  /** The accessibility label. */
  label: string;
  ref?: Ref<TextInput>;
}

export function BaseInput({ label, ...inputProps }: BaseInputProps): ReactNode {
  const palette = usePalette();
  const scheme = useActiveScheme();
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / FONT_SIZE}
      placeholderTextColor={palette.textSecondary}
      cursorColor={palette.accent}
      style={{ color: palette.text, fontFamily: FONT_FAMILIES.regular, fontSize: FONT_SIZE }}
      {...inputProps}
    />
  );
}
