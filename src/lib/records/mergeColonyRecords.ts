import type { Journal } from '~/lib/journal/entries';
import type { ColonyRecord } from '~/types/records';

import { mergeColonyFields } from './colonyFields';
import { createSuccessorVersion, isNewerVersion } from './versions';

/** Whether `record` is a tombstone that is newer than every live entry of its `journal`. */
export function isWinningTombstone(record: ColonyRecord, journal: Journal): boolean {
  return record.deleted && journal.every((entry) => entry.deleted || isNewerVersion(record, entry));
}

/** Merges two records of one colony. Returns `localRecord` itself if nothing changes. */
export function mergeColonyRecords(
  localRecord: ColonyRecord | undefined,
  cloudRecord: ColonyRecord,
  journal: Journal,
): ColonyRecord {
  if (!localRecord) return cloudRecord;
  const [newerRecord, olderRecord] = isNewerVersion(cloudRecord, localRecord)
    ? [cloudRecord, localRecord]
    : [localRecord, cloudRecord];

  if (olderRecord.deleted) return newerRecord;
  if (!newerRecord.deleted) return mergeColonyFields(newerRecord, olderRecord);
  if (isWinningTombstone(newerRecord, journal)) return newerRecord;
  return { ...olderRecord, ...createSuccessorVersion(newerRecord) };
}
