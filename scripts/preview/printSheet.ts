import type { Page } from '@playwright/test';

import { buildSheetModel } from '~/lib/sheet/buildSheetModel';
import type { SheetModel } from '~/lib/sheet/sheetModel';
import { PALETTES } from '~/theme/colors';
import type { Species } from '~/types/species';

export function buildPdfModel(species: Species): SheetModel {
  return buildSheetModel(species, {
    medium: 'pdf',
    hemisphere: 'north',
    temperatureUnit: 'celsius',
    palette: PALETTES.light,
  });
}

/** Like expo-print, it prints as soon as the page has loaded. */
export async function printHtml(page: Page, html: string): Promise<Buffer> {
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true });
}
