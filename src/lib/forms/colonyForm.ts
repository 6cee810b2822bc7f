import { z } from 'zod/v3';

import { SPECIES_LIST } from '~/generated/speciesList';
import { t } from '~/i18n';
import { findSpecies } from '~/lib/catalog/catalog';
import { normalizeSearchText } from '~/lib/text/normalizeSearchText';
import { toCalendarDate } from '~/lib/time/dates';
import { STAGES, type Colony, type Stage } from '~/types/records';

import { listEditedFields } from './editedFields';
import {
  createRequiredTextSchema,
  createTextSchema,
  hasVisibleCharacter,
  optionalPhotoSchema,
} from './fieldSchemas';

const MAX_NAME_LENGTH = 40;
const MAX_SPECIES_NAME_LENGTH = 60;
const SPECIES_FIELDS = ['speciesId', 'speciesName'];

export const speciesNameSchema = createTextSchema(MAX_SPECIES_NAME_LENGTH);

/** A colony that starts by fission has workers from its first day. */
export function getDefaultStage(speciesId: string | null): Stage {
  return findSpecies(speciesId)?.foundingType === 'fission' ? 'Incipient' : 'Founding';
}

/** `foundedOn` and `stage` are null until the user sets them, and get their defaults on save. */
export const colonyFormSchema = z
  .object({
    name: createRequiredTextSchema(MAX_NAME_LENGTH, t('forms.nameRequired')),
    speciesId: z.string().nullable(),
    speciesName: speciesNameSchema.nullable(),
    foundedOn: z
      .string()
      .refine((date) => date <= toCalendarDate(new Date()), t('forms.futureFoundingDate'))
      .nullable(),
    stage: z.enum(STAGES).nullable(),
    photo: optionalPhotoSchema,
  })
  .transform((values) => ({
    ...values,
    foundedOn: values.foundedOn ?? toCalendarDate(new Date()),
    stage: values.stage ?? getDefaultStage(values.speciesId),
  }));

/** Plain JSON, so that it can be stored as a draft. */
export type ColonyFormValues = z.input<typeof colonyFormSchema>;
export type ColonyInput = z.output<typeof colonyFormSchema>;
/** At most one of the two is set. Neither is for an unknown species. */
export type SpeciesChoice = Pick<Colony, 'speciesId' | 'speciesName'>;

export function createColonyFormValues(speciesId: string | null): ColonyFormValues {
  return { name: '', speciesId, speciesName: null, foundedOn: null, stage: null, photo: null };
}

export function toColonyFormValues(colony: Colony): ColonyFormValues {
  const { name, speciesId, speciesName, foundedOn, stage, coverPhotoPath } = colony;
  return {
    name,
    speciesId,
    speciesName,
    foundedOn,
    stage,
    photo: coverPhotoPath === null ? null : { kind: 'stored', path: coverPhotoPath },
  };
}

/** The two species fields are one value, so an edit of either writes both. */
export function listEditedColonyFields(
  values: ColonyFormValues,
  initialValues: ColonyFormValues,
): string[] {
  return listEditedFields(values, initialValues).flatMap((name) =>
    SPECIES_FIELDS.includes(name) ? SPECIES_FIELDS : name,
  );
}

/** False for blank `text`, and for the whole scientific or common name of a catalog species. */
export function isCustomSpeciesName(text: string): boolean {
  const normalizedText = normalizeSearchText(text);
  const isCatalogName = SPECIES_LIST.some(({ scientificName, commonName }) =>
    [scientificName, commonName].map(normalizeSearchText).includes(normalizedText),
  );
  return hasVisibleCharacter(text) && !isCatalogName;
}
