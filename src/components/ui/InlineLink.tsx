import type { ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';

import { usePalette } from '~/hooks/useTheme';

interface InlineLinkProps {
  label: string;
  style?: TextStyle;
  onPress(): void;
}

/** A link inside running text. It inherits its size from the enclosing Text. */
export function InlineLink({ label, style, onPress }: InlineLinkProps): ReactNode {
  const { accent } = usePalette();
  return (
    <Text
      role="link"
      aria-label={label}
      onPress={onPress}
      style={[style, { color: accent, textDecorationLine: 'underline' }]}
    >
      {label}
    </Text>
  );
}
