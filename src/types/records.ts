import { z } from 'zod/v3';

export const STAGES = ['Founding', 'Incipient', 'Growing', 'Mature', 'Archived'] as const;
export const MAX_COUNT = 1_000_000;

// UTC with a fixed precision, so that string order equals time order.
const timestampSchema = z.string().datetime({ precision: 3 });
const idSchema = z.string().uuid();
const countSchema = z.number().int().min(0).max(MAX_COUNT).nullable();
const optionalTextSchema = z.string().nullable();
// The pattern keeps a path from the cloud inside the photo directory.
const photoPathSchema = z.string().regex(/^photos\/[0-9a-f-]{36}\/[0-9a-f-]{36}\.jpg$/);

const versionSchema = z
  .object({
    updatedAt: timestampSchema,
    /** A random string, new for each change, that orders two versions with equal `updatedAt`. */
    revision: z.string(),
  })
  .strict();

const fieldVersionSchema = versionSchema.extend({
  /** True when a migration copied the version from the record. It then ranks below every edit. */
  isInferred: z.boolean(),
});

const colonySchema = versionSchema.extend({
  id: idSchema,
  name: z.string().min(1),
  speciesId: z.string().nullable(),
  /** The name that the user typed for a species outside the catalog. */
  speciesName: optionalTextSchema,
  /** A calendar date (yyyy-MM-dd), never an instant. */
  foundedOn: z.string().date(),
  stage: z.enum(STAGES),
  coverPhotoPath: photoPathSchema.nullable(),
  createdAt: timestampSchema,
  fieldVersions: z.object({
    name: fieldVersionSchema,
    species: fieldVersionSchema,
    foundedOn: fieldVersionSchema,
    stage: fieldVersionSchema,
    cover: fieldVersionSchema,
  }),
  deleted: z.literal(false),
});

const entryBaseSchema = versionSchema.extend({
  id: idSchema,
  colonyId: idSchema,
  at: timestampSchema,
  deleted: z.literal(false),
});

const journalEntrySchema = z.discriminatedUnion('type', [
  entryBaseSchema.extend({
    type: z.literal('feeding'),
    food: z.string(),
    amount: optionalTextSchema,
  }),
  entryBaseSchema.extend({ type: z.literal('watering') }),
  entryBaseSchema.extend({
    type: z.literal('count'),
    workers: countSchema,
    eggs: countSchema,
    larvae: countSchema,
    pupae: countSchema,
  }),
  entryBaseSchema.extend({
    type: z.literal('photo'),
    photoPath: photoPathSchema,
    caption: optionalTextSchema,
  }),
  entryBaseSchema.extend({
    type: z.literal('move'),
    fromNest: optionalTextSchema,
    toNest: z.string(),
  }),
  entryBaseSchema.extend({ type: z.literal('note'), text: z.string() }),
]);

/** In display order. */
export const ENTRY_TYPES = journalEntrySchema.options.map(({ shape }) => shape.type.value);

const tombstoneSchema = versionSchema.extend({ id: idSchema, deleted: z.literal(true) });

export const colonyRecordSchema = colonySchema.or(tombstoneSchema);

export const entryRecordSchema = journalEntrySchema.or(
  tombstoneSchema.extend({ colonyId: idSchema }),
);

export const favoriteRecordSchema = z.discriminatedUnion('deleted', [
  versionSchema.extend({
    speciesId: z.string(),
    addedAt: timestampSchema,
    deleted: z.literal(false),
  }),
  versionSchema.extend({ speciesId: z.string(), deleted: z.literal(true) }),
]);

export type Stage = (typeof STAGES)[number];
export type RecordVersion = z.infer<typeof versionSchema>;
export type FieldVersion = z.infer<typeof fieldVersionSchema>;
export type Colony = z.infer<typeof colonySchema>;
export type JournalEntry = z.infer<typeof journalEntrySchema>;
export type EntryType = JournalEntry['type'];
export type EntryOfType<Type extends EntryType> = Extract<JournalEntry, { type: Type }>;

// A record is a live value or its tombstone.
export type ColonyRecord = z.infer<typeof colonyRecordSchema>;
export type EntryRecord = z.infer<typeof entryRecordSchema>;
export type FavoriteRecord = z.infer<typeof favoriteRecordSchema>;
