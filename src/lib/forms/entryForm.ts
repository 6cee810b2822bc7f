import { z } from 'zod/v3';

import { t } from '~/i18n';
import { findLatestEntry, type Journal } from '~/lib/journal/entries';
import type { PhotoSelection } from '~/types/photos';
import type { EntryType, JournalEntry } from '~/types/records';

import {
  createRequiredTextSchema,
  MAX_NOTE_LENGTH,
  MAX_TEXT_LENGTH,
  optionalCountSchema,
  optionalPhotoSchema,
  optionalTextSchema,
} from './fieldSchemas';

const MAX_FUTURE_MS = 5 * 60_000;

/** The fields of every type, so that a change of type loses no input. It is plain JSON. */
export interface EntryFormValues {
  type: EntryType;
  at: string;
  food: string;
  amount: string;
  workers: string;
  eggs: string;
  larvae: string;
  pupae: string;
  photo: PhotoSelection | null;
  caption: string;
  fromNest: string;
  toNest: string;
  text: string;
}

const datedSchema = z.object({
  at: z
    .string()
    .refine((at) => Date.parse(at) <= Date.now() + MAX_FUTURE_MS, t('forms.futureEntryDate')),
});

/** Validates and keeps only the fields of the selected type. */
export const entryFormSchema = z.custom<EntryFormValues>().pipe(
  z.discriminatedUnion('type', [
    datedSchema.extend({
      type: z.literal('feeding'),
      food: createRequiredTextSchema(MAX_TEXT_LENGTH, t('forms.foodRequired')),
      amount: optionalTextSchema,
    }),
    datedSchema.extend({ type: z.literal('watering') }),
    datedSchema.extend({
      type: z.literal('count'),
      workers: optionalCountSchema.refine((count) => count !== null, t('forms.workersRequired')),
      eggs: optionalCountSchema,
      larvae: optionalCountSchema,
      pupae: optionalCountSchema,
    }),
    datedSchema.extend({
      type: z.literal('photo'),
      photo: optionalPhotoSchema.refine((photo) => photo !== null, t('forms.photoRequired')),
      caption: optionalTextSchema,
    }),
    datedSchema.extend({
      type: z.literal('move'),
      fromNest: optionalTextSchema,
      toNest: createRequiredTextSchema(MAX_TEXT_LENGTH, t('forms.toNestRequired')),
    }),
    datedSchema.extend({
      type: z.literal('note'),
      text: createRequiredTextSchema(MAX_NOTE_LENGTH, t('forms.noteRequired')),
    }),
  ]),
);

export type EntryInput = z.output<typeof entryFormSchema>;

const EMPTY_FIELDS = {
  food: '',
  amount: '',
  workers: '',
  eggs: '',
  larvae: '',
  pupae: '',
  photo: null,
  caption: '',
  fromNest: '',
  toNest: '',
  text: '',
};

function toFieldValues(entry: JournalEntry): Partial<EntryFormValues> {
  switch (entry.type) {
    case 'feeding':
      return { food: entry.food, amount: entry.amount ?? '' };
    case 'watering':
      return {};
    case 'count':
      return {
        workers: String(entry.workers ?? ''),
        eggs: String(entry.eggs ?? ''),
        larvae: String(entry.larvae ?? ''),
        pupae: String(entry.pupae ?? ''),
      };
    case 'photo':
      return { photo: { kind: 'stored', path: entry.photoPath }, caption: entry.caption ?? '' };
    case 'move':
      return { fromNest: entry.fromNest ?? '', toNest: entry.toNest };
    case 'note':
      return { text: entry.text };
  }
}

export function toEntryFormValues(entry: JournalEntry): EntryFormValues {
  // An entry type that `entryFormSchema` lacks fails to compile here.
  const type: EntryInput['type'] = entry.type;
  return { ...EMPTY_FIELDS, ...toFieldValues(entry), type, at: entry.at };
}

/** A new feeding repeats the last one, and a new move starts from the last nest. */
export function createEntryFormValues(type: EntryType, journal: Journal): EntryFormValues {
  const lastFeeding = findLatestEntry(journal, 'feeding');
  return {
    ...EMPTY_FIELDS,
    type,
    at: new Date().toISOString(),
    food: lastFeeding?.food ?? '',
    amount: lastFeeding?.amount ?? '',
    fromNest: findLatestEntry(journal, 'move')?.toNest ?? '',
  };
}

/** Leaves out `type`, since a change of type alone is nothing that the user could lose. */
export function listEditedFields(
  values: EntryFormValues,
  initialValues: EntryFormValues,
): string[] {
  const names = Object.keys(values) as (keyof EntryFormValues)[];
  return names.filter(
    (name) =>
      name !== 'type' && JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]),
  );
}
