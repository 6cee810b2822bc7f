import { z } from 'zod/v3';

export const STAGES = ['Founding', 'Incipient', 'Growing', 'Mature', 'Archived'] as const;
export const ENTRY_TYPES = ['feeding', 'count', 'photo', 'move', 'note'] as const;
export const MAX_COUNT = 1_000_000;

/** The version of stored values and cloud records. A change to their shape needs a migration. */
export const FORMAT_VERSION = 1;

// UTC with a fixed precision, so that string order equals time order.
const timestampSchema = z.string().datetime({ precision: 3 });
const idSchema = z.string().uuid();
const countSchema = z.number().int().min(0).max(MAX_COUNT).nullable();
const textSchema = z.string().nullable();
// The pattern keeps a path from the cloud inside the photo directory.
const photoPathSchema = z
  .string()
  .regex(/^photos\/[0-9a-f-]{36}\/[0-9a-f-]{36}\.jpg$/)
  .nullable();

const versionSchema = z
  .object({
    updatedAt: timestampSchema,
    /** A random string, new for each change, that orders two versions with equal `updatedAt`. */
    revision: z.string(),
  })
  .strict();

const colonySchema = versionSchema.extend({
  id: idSchema,
  name: z.string().min(1),
  speciesId: z.string().nullable(),
  /** A calendar date (yyyy-MM-dd), never an instant. */
  foundedOn: z.string().date(),
  stage: z.enum(STAGES),
  coverPhotoPath: photoPathSchema,
  createdAt: timestampSchema,
  deleted: z.literal(false),
});

const journalEntrySchema = versionSchema.extend({
  id: idSchema,
  colonyId: idSchema,
  type: z.enum(ENTRY_TYPES),
  at: timestampSchema,
  food: textSchema,
  amount: textSchema,
  workers: countSchema,
  eggs: countSchema,
  larvae: countSchema,
  pupae: countSchema,
  photoPath: photoPathSchema,
  caption: textSchema,
  fromNest: textSchema,
  toNest: textSchema,
  text: textSchema,
  deleted: z.literal(false),
});

const tombstoneSchema = versionSchema.extend({ id: idSchema, deleted: z.literal(true) });

export const colonyRecordSchema = z.discriminatedUnion('deleted', [colonySchema, tombstoneSchema]);

export const entryRecordSchema = z.discriminatedUnion('deleted', [
  journalEntrySchema,
  tombstoneSchema.extend({ colonyId: idSchema }),
]);

export const favoriteRecordSchema = z.discriminatedUnion('deleted', [
  versionSchema.extend({
    speciesId: z.string(),
    addedAt: timestampSchema,
    deleted: z.literal(false),
  }),
  versionSchema.extend({ speciesId: z.string(), deleted: z.literal(true) }),
]);

export type Stage = (typeof STAGES)[number];
export type EntryType = (typeof ENTRY_TYPES)[number];
export type RecordVersion = z.infer<typeof versionSchema>;
export type Colony = z.infer<typeof colonySchema>;
export type JournalEntry = z.infer<typeof journalEntrySchema>;

// A record is a live value or its tombstone.
export type ColonyRecord = z.infer<typeof colonyRecordSchema>;
export type EntryRecord = z.infer<typeof entryRecordSchema>;
export type FavoriteRecord = z.infer<typeof favoriteRecordSchema>;
