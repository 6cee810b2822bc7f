import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod/v3';

import { t } from '~/i18n';
import type { PhotoSelection } from '~/types/photos';
import { MAX_COUNT } from '~/types/records';

export const MAX_NAME_LENGTH = 40;
export const MAX_TEXT_LENGTH = 200;
export const MAX_NOTE_LENGTH = 5000;

// Digits, optionally grouped in threes by one kind of separator: 1200, 1,200, 1 200 or 1.200.
const COUNT_PATTERN = /^(\d+|[1-9]\d{0,2}([,. '’])\d{3}(\2\d{3})*)$/;
const VISIBLE_CHARACTER_PATTERN = /[^\s\u200b-\u200f\u2060]/;
/** Zero to nine as Arabic, Persian and Devanagari number pads type them. */
const NATIVE_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९';

/** NFKC also turns full-width digits and no-break spaces into their ASCII forms. */
function toAsciiDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, (character) => {
    const index = NATIVE_DIGITS.indexOf(character);
    return index === -1 ? character : String(index % 10);
  });
}

/** Trims the text. `maxLength` counts characters as people see them, so an emoji is one. */
function createTextSchema(maxLength: number): z.ZodType<string, z.ZodTypeDef, string> {
  return z
    .string()
    .trim()
    .refine(
      (text) => text.length <= maxLength || countGraphemes(text) <= maxLength,
      t('forms.tooLong', { maxLength }),
    );
}

export function createRequiredTextSchema(
  maxLength: number,
  emptyMessage: string,
): z.ZodType<string, z.ZodTypeDef, string> {
  return createTextSchema(maxLength).refine(
    (text) => VISIBLE_CHARACTER_PATTERN.test(text),
    emptyMessage,
  );
}

export const optionalTextSchema = createTextSchema(MAX_TEXT_LENGTH).transform(
  (text) => text || null,
);

export const optionalCountSchema = z
  .string()
  .transform((text) => toAsciiDigits(text).trim())
  .refine((text) => text === '' || COUNT_PATTERN.test(text), t('forms.invalidCount'))
  .transform((text) => (text === '' ? null : Number(text.replace(/\D/g, ''))))
  .pipe(
    z
      .number()
      .max(MAX_COUNT, t('forms.countTooLarge', { maxCount: MAX_COUNT }))
      .nullable(),
  );

export const optionalPhotoSchema = z.custom<PhotoSelection | null>();
