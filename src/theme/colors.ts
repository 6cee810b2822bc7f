export type ColorScheme = 'light' | 'dark';

const LIGHT_PALETTE = {
  background: '#F9FAFB',
  surface: '#FFFFFF',
  surfaceSecondary: '#EFF1F4',
  border: '#E5E7EB',
  text: '#111827',
  textSecondary: '#596170',
  accent: '#00787B',
  onAccent: '#FFFFFF',
  accentSoft: '#E0F4F4',
  illustrationBackground: '#F5EBD9',
  onIllustration: '#4A3A24',
  success: '#166534',
  successSoft: '#DCFCE7',
  warning: '#B45309',
  warningSoft: '#FEF3C7',
  danger: '#B91C1C',
  dangerSoft: '#FEE2E2',
  blue: '#2458B3',
  blueSoft: '#E1ECFD',
  violet: '#6D3FC0',
  violetSoft: '#EEE8FD',
  pink: '#B0266B',
  pinkSoft: '#FCE7F1',
  diapause: '#3B6FC4',
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;

const DARK_PALETTE: Palette = {
  background: '#030712',
  surface: '#111827',
  surfaceSecondary: '#1F2937',
  border: '#2B3544',
  text: '#F3F4F6',
  textSecondary: '#9CA3AF',
  accent: '#2CC5C8',
  onAccent: '#04282A',
  accentSoft: '#0B3537',
  illustrationBackground: '#D9CBB0',
  onIllustration: '#3B2E1C',
  success: '#86EFAC',
  successSoft: '#0F2F1D',
  warning: '#FBBF24',
  warningSoft: '#3B2A0A',
  danger: '#FCA5A5',
  dangerSoft: '#401417',
  blue: '#8FB5F5',
  blueSoft: '#14284B',
  violet: '#C0A9F7',
  violetSoft: '#2A1F4D',
  pink: '#F5A3C9',
  pinkSoft: '#40172D',
  diapause: '#7FA8F0',
};

/** The color tokens that Tailwind, React Navigation, the SVG figures and the PDF read. */
export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
