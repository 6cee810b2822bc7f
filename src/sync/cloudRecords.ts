import { z } from 'zod/v3';

import { FORMAT_VERSION, getMigration } from '~/db/migrations';
import { colonyRecordSchema, entryRecordSchema, favoriteRecordSchema } from '~/types/records';

const syncItemSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('colony'), record: colonyRecordSchema }),
  z.object({ kind: z.literal('entry'), record: entryRecordSchema }),
  z.object({ kind: z.literal('favorite'), record: favoriteRecordSchema }),
]);

export type SyncItem = z.infer<typeof syncItemSchema>;

/** In string order, colonies precede entries and the entries of one colony are adjacent. */
export function getCloudId({ kind, record }: SyncItem): string {
  switch (kind) {
    case 'colony':
      return `colony.${record.id}`;
    case 'entry':
      return `entry.${record.colonyId}.${record.id}`;
    case 'favorite':
      return `favorite.${record.speciesId}`;
  }
}

export function serializeCloudRecord(item: SyncItem): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...item });
}

/** Returns null when `json` is invalid, has another formatVersion or belongs to another id. */
export function parseCloudRecord(cloudId: string, json: string): SyncItem | null {
  try {
    const { formatVersion, kind, record } = JSON.parse(json);
    const item = syncItemSchema.parse({ kind, record: getMigration(kind, formatVersion)(record) });
    return getCloudId(item) === cloudId ? item : null;
  } catch {
    return null;
  }
}

// A photo's cloud id is "photo.<cloud id of its record>.<UUID of its file>".
const PHOTO_ID_PREFIX = 'photo.';

export function getCloudPhotoId(ownerId: string, photoPath: string): string {
  const fileId = photoPath.slice(photoPath.lastIndexOf('/') + 1, photoPath.lastIndexOf('.'));
  return `${PHOTO_ID_PREFIX}${ownerId}.${fileId}`;
}

export function isCloudPhotoId(cloudId: string): boolean {
  return cloudId.startsWith(PHOTO_ID_PREFIX);
}

export function getPhotoOwnerId(photoId: string): string {
  return photoId.slice(PHOTO_ID_PREFIX.length, photoId.lastIndexOf('.'));
}
