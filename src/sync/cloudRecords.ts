import { z } from 'zod/v3';

import { FORMAT_VERSION, getMigration } from '~/db/migrations';
import { colonyRecordSchema, entryRecordSchema, favoriteRecordSchema } from '~/types/records';

const cloudRecordSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('colony'), record: colonyRecordSchema }),
  z.object({ kind: z.literal('entry'), record: entryRecordSchema }),
  z.object({ kind: z.literal('favorite'), record: favoriteRecordSchema }),
]);

export type CloudRecord = z.infer<typeof cloudRecordSchema>;

export function serializeCloudRecord({ kind, record }: CloudRecord): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, kind, record });
}

/** Throws when `json` is invalid or has a newer format. */
export function parseCloudRecord(json: string): CloudRecord {
  const { formatVersion, kind, record } = JSON.parse(json);
  const migrateRecord = getMigration(kind, formatVersion);
  return cloudRecordSchema.parse({ kind, record: migrateRecord(record) });
}
