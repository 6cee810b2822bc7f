import { getJournalKey } from '~/db/keys';
import { serializeStoredValue } from '~/db/storedValue';
import { sortJournal } from '~/lib/journal/entries';
import { buildColony } from '~/lib/records/colonyFields';
import {
  type EntryType,
  type Colony,
  type ColonyRecord,
  type EntryRecord,
  type JournalEntry,
} from '~/types/records';

const TIMESTAMP = '2026-06-01T12:00:00.000Z';
const VERSION = { updatedAt: TIMESTAMP, revision: '00000000' };

const COLONY_VALUES = {
  name: 'Q1',
  speciesId: 'lasius-niger',
  speciesName: null,
  foundedOn: '2026-06-01',
  stage: 'Growing',
  coverPhotoPath: null,
} as const;

let idCount = 0;

/** A new UUID, from a counter. */
export function createSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function createColony(overrides: Partial<Colony> = {}): Colony {
  return {
    ...buildColony(createSequentialId(), COLONY_VALUES, { ...VERSION, isInferred: false }),
    ...overrides,
  };
}

/** A note, unless `overrides` has a `type`. */
export function createEntry(colonyId: string, overrides: Partial<JournalEntry> = {}): JournalEntry {
  const id = createSequentialId();
  const type = overrides.type ?? 'note';
  const fieldsByType: Record<EntryType, object> = {
    feeding: { food: 'Honey', amount: null },
    watering: {},
    count: { workers: null, eggs: null, larvae: null, pupae: null },
    photo: { photoPath: `photos/${colonyId}/${id}.jpg`, caption: null },
    move: { fromNest: null, toNest: 'Plaster nest' },
    note: { text: 'Eggs' },
  };
  const baseFields = { id, colonyId, type, at: TIMESTAMP, ...VERSION, deleted: false };
  return { ...baseFields, ...fieldsByType[type], ...overrides } as JournalEntry;
}

/** The AsyncStorage keys and values for `colonies` and `entries`. */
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
