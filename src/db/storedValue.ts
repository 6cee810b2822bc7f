import { z } from 'zod/v3';

import { isJournalKey, type StorageKey, type StoredValues } from './keys';
import { FORMAT_VERSION, getMigration, type DataKind } from './migrations';

const envelopeSchema = z.object({ formatVersion: z.number().int().min(1), data: z.unknown() });
const objectSchema = z.record(z.unknown());

function migrateRecords(kind: DataKind, formatVersion: number, data: unknown): unknown[] {
  const migrateRecord = getMigration(kind, formatVersion);
  if (!Array.isArray(data))
    throw new TypeError(`data of kind "${kind}" has type ${typeof data}; expected an array`);
  return formatVersion === FORMAT_VERSION ? data : data.map(migrateRecord);
}

function migrateValue(key: StorageKey, formatVersion: number, data: unknown): unknown {
  if (key === 'colonies') return migrateRecords('colony', formatVersion, data);
  if (key === 'favorites') return migrateRecords('favorite', formatVersion, data);
  if (isJournalKey(key)) return migrateRecords('entry', formatVersion, data);
  const migrateObject = getMigration(key, formatVersion);
  return migrateObject(objectSchema.parse(data));
}

/**
 * Throws a `NewerFormatError` for a newer format, and another error for corrupt text. Records are
 * validated where they enter the app, not here.
 */
export function parseStoredValue<Key extends StorageKey>(
  key: Key,
  json: string,
): StoredValues[Key] {
  const { formatVersion, data } = envelopeSchema.parse(JSON.parse(json));
  return migrateValue(key, formatVersion, data) as StoredValues[Key];
}

export function serializeStoredValue(data: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}
