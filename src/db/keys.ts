export const COLONIES_KEY = 'colonies';
export const FAVORITES_KEY = 'favorites';
export const SETTINGS_KEY = 'settings';
export const SYNC_STATE_KEY = 'syncState';
export const USAGE_COUNTS_KEY = 'usageCounts';
export const FORM_DRAFT_KEY = 'formDraft';

/** One key per colony: Android cannot read back a value over about 2 MB. */
export const JOURNAL_KEY_PREFIX = 'journalEntries:';

export function getJournalKey(colonyId: string): string {
  return JOURNAL_KEY_PREFIX + colonyId;
}
