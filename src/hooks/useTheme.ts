import { createContext, use } from 'react';

import { PALETTES, type ColorScheme, type Palette } from '~/theme/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useActiveScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useActiveScheme()];
}
