import { t } from '~/i18n';
import { toCalendarDate } from '~/lib/time/dates';
import type { Colony, JournalEntry, RecordVersion } from '~/types/records';

import { buildColony } from './colonyFields';
import { createSuccessorVersion } from './versions';

const LOWEST_VERSION = { updatedAt: new Date(0).toISOString(), revision: '' };

/**
 * A colony for a journal whose own colony is lost, or whose `tombstone` is older than an entry. Each
 * field ranks below that of the real colony, which a later merge therefore restores.
 */
export function buildRecoveredColony(oldestEntry: JournalEntry, tombstone?: RecordVersion): Colony {
  const values = {
    name: t('backup.recoveredName'),
    speciesId: null,
    speciesName: null,
    foundedOn: toCalendarDate(new Date(oldestEntry.at)),
    stage: 'Growing',
    coverPhotoPath: null,
  } as const;
  const version = { ...createSuccessorVersion(LOWEST_VERSION), isInferred: true };
  const colony = buildColony(oldestEntry.colonyId, values, version);
  return tombstone ? { ...colony, ...createSuccessorVersion(tombstone) } : colony;
}
