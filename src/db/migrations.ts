/** A record of a stored list or of the cloud, or a stored object. */
export type DataKind =
  'colony' | 'entry' | 'favorite' | 'settings' | 'syncState' | 'usageCounts' | 'formDraft';

type UntypedData = Record<string, unknown>;

/** A kind that a step omits is the same in both formats. */
type MigrationStep = Partial<Record<DataKind, (data: UntypedData) => UntypedData>>;

const FORMAT_1_ENTRY_FIELDS: Record<string, string[]> = {
  feeding: ['food', 'amount'],
  count: ['workers', 'eggs', 'larvae', 'pupae'],
  photo: ['photoPath', 'caption'],
  move: ['fromNest', 'toNest'],
  note: ['text'],
};

const FORMAT_1_TO_2: MigrationStep = {
  colony(colony) {
    if (colony.deleted) return colony;
    const version = { updatedAt: colony.updatedAt, revision: colony.revision, isInferred: true };
    const fieldVersions = {
      name: version,
      species: version,
      foundedOn: version,
      stage: version,
      cover: version,
    };
    return { ...colony, speciesName: null, fieldVersions };
  },

  // In format 1, an entry also had the fields of every other type, set to null.
  entry(entry) {
    if (entry.deleted) return entry;
    const { id, colonyId, type, at, updatedAt, revision, deleted } = entry;
    const migratedEntry: UntypedData = { id, colonyId, type, at, updatedAt, revision, deleted };
    for (const name of FORMAT_1_ENTRY_FIELDS[String(type)]) migratedEntry[name] = entry[name];
    return migratedEntry;
  },

  // Format 1 set appVersion once a run had downloaded every record.
  syncState: (state) => ({
    ...state,
    hasBackupExisted: state.appVersion !== null,
    firstRestore: state.appVersion === null ? 'pending' : 'finished',
  }),
};

/**
 * The step at index i upgrades format i + 1. A step is pure and keeps `updatedAt` and `revision`,
 * so that all devices get the same result. A released step never changes.
 */
const MIGRATION_STEPS = [FORMAT_1_TO_2];

export const FORMAT_VERSION = MIGRATION_STEPS.length + 1;

export class NewerFormatError extends Error {}

/** Returns the function that upgrades data of `kind` from `formatVersion` to FORMAT_VERSION. */
export function getMigration(
  kind: DataKind,
  formatVersion: number,
): (data: UntypedData) => UntypedData {
  if (formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(`formatVersion (${formatVersion}) exceeds ${FORMAT_VERSION}`);
  }
  const upgrades = MIGRATION_STEPS.slice(formatVersion - 1).flatMap((step) => step[kind] ?? []);
  return (data) => upgrades.reduce((olderData, upgrade) => upgrade(olderData), data);
}
