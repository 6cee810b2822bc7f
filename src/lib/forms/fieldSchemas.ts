import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod/v3';

import { t } from '~/i18n';
import type { PhotoSelection } from '~/types/photos';
import { MAX_COUNT } from '~/types/records';

export const MAX_TEXT_LENGTH = 200;
export const MAX_NOTE_LENGTH = 5000;
const MAX_FUTURE_MS = 5 * 60_000;

// Digits, optionally grouped by one kind of separator: 1200, 1,200, 1 200, 1.200 or 1,20,000.
const COUNT_PATTERN = /^(\d+|[1-9]\d{0,2}([,. '’٬])\d{3}(\2\d{3})*|[1-9]\d?,\d\d,\d{3})$/;
const DIGIT_PATTERN = /\p{Nd}/u;

/** Unicode encodes each script's digits as ten consecutive code points, from zero to nine. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0)!;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** NFKC also turns full-width separators and no-break spaces into their ASCII forms. */
function toAsciiDigits(text: string): string {
  return [...text.normalize('NFKC')]
    .map((character) => (DIGIT_PATTERN.test(character) ? getDigitValue(character) : character))
    .join('');
}

export function hasVisibleCharacter(text: string): boolean {
  return /[^\s\u200b-\u200f\u2060]/.test(text);
}

/** Trims the text. `maxLength` counts grapheme clusters, so an emoji is one. */
export function createTextSchema(maxLength: number): z.ZodType<string, z.ZodTypeDef, string> {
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
  return createTextSchema(maxLength).refine(hasVisibleCharacter, emptyMessage);
}

export const optionalTextSchema = createTextSchema(MAX_TEXT_LENGTH).transform((text) =>
  hasVisibleCharacter(text) ? text : null,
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

/** Null, for a time that the user has not set, becomes the time of the save. */
export const entryTimeSchema = z
  .string()
  .refine((at) => Date.parse(at) <= Date.now() + MAX_FUTURE_MS, t('forms.futureEntryDate'))
  .nullable()
  .transform((at) => at ?? new Date().toISOString());

export const optionalPhotoSchema = z.custom<PhotoSelection | null>();
