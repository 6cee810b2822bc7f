import { getJournalKey } from '~/db/keys';
import { sortJournal } from '~/lib/journal/entries';
import {
  FORMAT_VERSION,
  type Colony,
  type ColonyRecord,
  type EntryRecord,
  type JournalEntry,
} from '~/types/records';

const TIMESTAMP = '2026-06-01T12:00:00.000Z';

let idCount = 0;

/** A new UUID, from a counter. */
export function createSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function createColony(overrides: Partial<Colony> = {}): Colony {
  return {
    id: createSequentialId(),
    name: 'Q1',
    speciesId: 'lasius-niger',
    foundedOn: '2026-06-01',
    stage: 'Growing',
    coverPhotoPath: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    revision: '00000000',
    deleted: false,
    ...overrides,
  };
}

export function createEntry(colonyId: string, overrides: Partial<JournalEntry> = {}): JournalEntry {
  return {
    id: createSequentialId(),
    colonyId,
    type: 'note',
    at: TIMESTAMP,
    food: null,
    amount: null,
    workers: null,
    eggs: null,
    larvae: null,
    pupae: null,
    photoPath: null,
    caption: null,
    fromNest: null,
    toNest: null,
    text: null,
    updatedAt: TIMESTAMP,
    revision: '00000000',
    deleted: false,
    ...overrides,
  };
}

export function serializeStoredValue(data: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** The AsyncStorage keys and values that hold the records. */
export function buildStoredValues(
  colonies: readonly ColonyRecord[],
  entries: readonly EntryRecord[],
): [key: string, value: string][] {
  const journals = new Map<string, EntryRecord[]>(entries.map(({ colonyId }) => [colonyId, []]));
  for (const entry of entries) journals.get(entry.colonyId)?.push(entry);
  return [
    ['colonies', serializeStoredValue(colonies)],
    ...[...journals].map(([colonyId, records]): [string, string] => [
      getJournalKey(colonyId),
      serializeStoredValue(sortJournal(records)),
    ]),
  ];
}
