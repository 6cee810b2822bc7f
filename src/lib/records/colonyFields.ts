import type { Colony, FieldVersion } from '~/types/records';

import { createSuccessorVersion, createVersion, isNewerVersion } from './versions';

type FieldName = keyof Colony['fieldVersions'];

/** The properties that each field version covers. */
const FIELD_PROPERTIES = {
  name: ['name'],
  species: ['speciesId', 'speciesName'],
  foundedOn: ['foundedOn'],
  stage: ['stage'],
  cover: ['coverPhotoPath'],
} as const satisfies Record<FieldName, (keyof Colony)[]>;

const FIELD_NAMES = Object.keys(FIELD_PROPERTIES) as FieldName[];

type ColonyValues = Pick<Colony, (typeof FIELD_PROPERTIES)[FieldName][number]>;

function setField(
  colony: Colony,
  field: FieldName,
  values: ColonyValues,
  version: FieldVersion,
): Colony {
  return {
    ...colony,
    ...Object.fromEntries(FIELD_PROPERTIES[field].map((name) => [name, values[name]])),
    fieldVersions: { ...colony.fieldVersions, [field]: version },
  };
}

function isNewerField(version: FieldVersion, otherVersion: FieldVersion): boolean {
  if (version.isInferred !== otherVersion.isInferred) return otherVersion.isInferred;
  return isNewerVersion(version, otherVersion);
}

export function buildColony(
  id: string,
  values: ColonyValues,
  fieldVersion: FieldVersion = { ...createVersion(), isInferred: false },
): Colony {
  const { updatedAt, revision } = fieldVersion;
  const fieldVersions = Object.fromEntries(
    FIELD_NAMES.map((field) => [field, fieldVersion]),
  ) as Colony['fieldVersions'];
  return {
    id,
    ...values,
    createdAt: updatedAt,
    updatedAt,
    revision,
    fieldVersions,
    deleted: false,
  };
}

/** Gives a new version to each field that `changes` alters. Returns `colony` if there is none. */
export function editColonyFields(colony: Colony, changes: Partial<ColonyValues>): Colony {
  const values = { ...colony, ...changes };
  const version = createVersion(colony);
  let editedColony = colony;
  for (const field of FIELD_NAMES) {
    if (FIELD_PROPERTIES[field].every((name) => values[name] === colony[name])) continue;
    editedColony = setField(editedColony, field, values, { ...version, isInferred: false });
  }
  return editedColony === colony ? colony : { ...editedColony, ...version };
}

/** Takes the newest version of each field. Returns `newerColony` if it has them all. */
export function mergeColonyFields(newerColony: Colony, olderColony: Colony): Colony {
  let mergedColony = newerColony;
  for (const field of FIELD_NAMES) {
    const version = olderColony.fieldVersions[field];
    if (!isNewerField(version, newerColony.fieldVersions[field])) continue;
    mergedColony = setField(mergedColony, field, olderColony, version);
  }
  if (mergedColony === newerColony) return newerColony;
  return { ...mergedColony, ...createSuccessorVersion(newerColony) };
}
