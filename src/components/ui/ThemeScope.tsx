import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ColorSchemeContext } from '~/hooks/useTheme';
import { PALETTES, type ColorScheme, type Palette } from '~/theme/colors';

function toCssVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--${token}`, color])),
  );
}

const CSS_VARIABLES = {
  light: toCssVariables(PALETTES.light),
  dark: toCssVariables(PALETTES.dark),
};

interface ThemeScopeProps {
  scheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** Resolves the color tokens of its subtree, both in class names and through `usePalette`. */
export function ThemeScope({ scheme, className, children }: ThemeScopeProps): ReactNode {
  return (
    <ColorSchemeContext value={scheme}>
      <View className={className} style={CSS_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
