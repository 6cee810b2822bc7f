import { z } from 'zod/v3';

import { t } from '~/i18n';
import { findLatestEntry, omitFutureEntries, type Journal } from '~/lib/journal/entries';
import type { PhotoSelection } from '~/types/photos';
import type { EntryType, JournalEntry } from '~/types/records';

import { listEditedFields } from './editedFields';
import {
  createRequiredTextSchema,
  entryTimeSchema,
  MAX_NOTE_LENGTH,
  MAX_TEXT_LENGTH,
  optionalCountSchema,
  optionalPhotoSchema,
  optionalTextSchema,
} from './fieldSchemas';

export const COUNT_FIELDS = ['workers', 'eggs', 'larvae', 'pupae'] as const;

/** The fields of every type, so that a change of type loses no input. It is plain JSON. */
export interface EntryFormValues {
  type: EntryType;
  /** Null until the user sets it. */
  at: string | null;
  food: string;
  amount: string;
  /** True until the user edits the food. The first chip replaces a prefilled food. */
  isFoodPrefilled: boolean;
  /** True until the user edits the amount. A prefilled amount changes with the food. */
  isAmountPrefilled: boolean;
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

const datedSchema = z.object({ at: entryTimeSchema });

const entryInputSchema = z.discriminatedUnion('type', [
  datedSchema.extend({
    type: z.literal('feeding'),
    food: createRequiredTextSchema(MAX_TEXT_LENGTH, t('forms.foodRequired')),
    amount: optionalTextSchema,
  }),
  datedSchema.extend({ type: z.literal('watering') }),
  datedSchema.extend({
    type: z.literal('count'),
    workers: optionalCountSchema,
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
]);

/** The capture time of a photo entry's library photo, which is the default for `at`. */
export function getPhotoTime({ type, photo }: EntryFormValues): string | undefined {
  return type === 'photo' && photo?.kind === 'picked' ? photo.takenAt : undefined;
}

/** Validates and keeps only the fields of the selected type. */
export const entryFormSchema = z
  .custom<EntryFormValues>()
  .transform((values) => ({ ...values, at: values.at ?? getPhotoTime(values) ?? null }))
  .pipe(entryInputSchema)
  .refine((input) => input.type !== 'count' || COUNT_FIELDS.some((name) => input[name] !== null), {
    path: ['workers'],
    message: t('forms.countRequired'),
  });

export type EntryInput = z.output<typeof entryFormSchema>;

const EMPTY_FIELDS = {
  food: '',
  amount: '',
  isFoodPrefilled: false,
  isAmountPrefilled: false,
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
  const pastJournal = omitFutureEntries(journal, new Date());
  const lastFeeding = findLatestEntry(pastJournal, 'feeding');
  return {
    ...EMPTY_FIELDS,
    type,
    at: null,
    food: lastFeeding?.food ?? '',
    amount: lastFeeding?.amount ?? '',
    isFoodPrefilled: true,
    isAmountPrefilled: true,
    fromNest: findLatestEntry(pastJournal, 'move')?.toNest ?? '',
  };
}

/** UI state, which does not count as an edit. */
const STATE_FIELDS = ['type', 'isFoodPrefilled', 'isAmountPrefilled'];

export function listEditedEntryFields(
  values: EntryFormValues,
  initialValues: EntryFormValues,
): string[] {
  return listEditedFields(values, initialValues).filter((name) => !STATE_FIELDS.includes(name));
}
