import { z } from 'zod/v3';

import { t } from '~/i18n';
import { optionalTextSchema } from '~/lib/forms/fieldSchemas';

import type { SheetModel } from './sheetModel';

/** Parses the typed note to one paragraph, or to null when it is blank. */
export const sheetNoteSchema = z
  .string()
  .transform((text) => text.replace(/\s+/g, ' '))
  .pipe(optionalTextSchema);

/** `note` is the output of `sheetNoteSchema`. */
export function addSheetNote(model: SheetModel, note: string | null): SheetModel {
  return note === null ? model : { ...model, note: { title: t('sheet.section.note'), text: note } };
}
