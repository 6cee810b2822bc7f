import type { ColorToken } from './colors';

/** The foreground and background tokens of buttons, badges and notices. */
export const TONES = {
  primary: { foreground: 'onAccent', background: 'accent' },
  plain: { foreground: 'text', background: 'surfaceSecondary' },
  neutral: { foreground: 'textSecondary', background: 'surfaceSecondary' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  blue: { foreground: 'blue', background: 'blueSoft' },
  violet: { foreground: 'violet', background: 'violetSoft' },
  pink: { foreground: 'pink', background: 'pinkSoft' },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof TONES;
