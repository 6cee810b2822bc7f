import type { Journal } from '~/lib/journal/entries';
import type { SyncState } from '~/types/cloud';
import type { FormDraft } from '~/types/formDraft';
import type { ColonyRecord, FavoriteRecord } from '~/types/records';
import type { Settings } from '~/types/settings';

/** One key per colony: Android cannot read back a value over about 2 MB. */
export const JOURNAL_KEY_PREFIX = 'journalEntries:';

type JournalKey = `${typeof JOURNAL_KEY_PREFIX}${string}`;

/** The type of the value under each storage key. */
export interface StoredValues {
  colonies: readonly ColonyRecord[];
  [key: JournalKey]: Journal;
  favorites: readonly FavoriteRecord[];
  settings: Settings;
  syncState: SyncState;
  usageCounts: Partial<Record<string, number>>;
  formDraft: FormDraft;
}

export type StorageKey = keyof StoredValues;

export function getJournalKey(colonyId: string): JournalKey {
  return `${JOURNAL_KEY_PREFIX}${colonyId}`;
}

export function isJournalKey(key: string): key is JournalKey {
  return key.startsWith(JOURNAL_KEY_PREFIX);
}
