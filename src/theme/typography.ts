/** One family name per face: on Android, fontWeight does not select a face loaded at run time. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  serif: 'SourceSerif4_600SemiBold_Italic',
} as const;

export type FontFace = keyof typeof FONT_FAMILIES;
