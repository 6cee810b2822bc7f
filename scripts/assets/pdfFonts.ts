import { readFileSync } from 'node:fs';

import subsetFont from 'subset-font';

import type { FontFace } from '~/theme/typography';

import { GENERATED_HEADER } from './contentModules';
import { PDF_FONT_CHARACTERS } from './pdfFontCharacters';

const FONT_FILES: Record<FontFace, string> = {
  regular: 'inter/400Regular/Inter_400Regular.ttf',
  semibold: 'inter/600SemiBold/Inter_600SemiBold.ttf',
  bold: 'inter/700Bold/Inter_700Bold.ttf',
  serif: 'source-serif-4/600SemiBold_Italic/SourceSerif4_600SemiBold_Italic.ttf',
};

/** Bundled assets may be unreadable as files on Android, so the PDF imports its fonts as base64. */
export async function buildPdfFontsModule(): Promise<string> {
  const properties: string[] = [];
  for (const [face, filePath] of Object.entries(FONT_FILES)) {
    const font = readFileSync(require.resolve(`@expo-google-fonts/${filePath}`));
    // Without ligatures and alternate glyphs, text that is copied from the PDF stays exact.
    const subset = await subsetFont(font, PDF_FONT_CHARACTERS, {
      targetFormat: 'woff2',
      noLayoutClosure: true,
    });
    properties.push(`  ${face}: '${subset.toString('base64')}',`);
  }
  return [GENERATED_HEADER, 'export const PDF_FONTS = {', ...properties, '};\n'].join('\n');
}
