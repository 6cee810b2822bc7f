/** One family name per face: on Android, fontWeight does not select a face loaded at run time. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  serif: 'SourceSerif4_600SemiBold_Italic',
} as const;

export type FontFace = keyof typeof FONT_FAMILIES;

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
}

const { regular, semibold, bold, serif } = FONT_FAMILIES;

export const TYPE_STYLES = {
  screenTitle: { fontFamily: bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  value: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  title: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  article: { fontFamily: regular, fontSize: 16, lineHeight: 25 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  secondaryLabel: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  tick: { fontFamily: regular, fontSize: 11, lineHeight: 15 },
  badge: { fontFamily: semibold, fontSize: 11, lineHeight: 15 },
  caption: {
    fontFamily: semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.2,
    textTransform: 'uppercase',
  },
  speciesTitle: { fontFamily: serif, fontSize: 30, lineHeight: 36 },
  species: { fontFamily: serif, fontSize: 17, lineHeight: 22 },
  speciesSmall: { fontFamily: serif, fontSize: 15, lineHeight: 20 },
} satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof TYPE_STYLES;

/** Text grows with the system setting up to this size, at which a long word still fits 320 pt. */
export const MAX_SCALED_FONT_SIZE = 38;
