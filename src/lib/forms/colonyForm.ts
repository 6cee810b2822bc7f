import { z } from 'zod/v3';

import { t } from '~/i18n';
import { toCalendarDate } from '~/lib/time/dates';
import { STAGES, type Colony } from '~/types/records';

import { createRequiredTextSchema, MAX_NAME_LENGTH, optionalPhotoSchema } from './fieldSchemas';

export const colonyFormSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, t('forms.nameRequired')),
  speciesId: z.string().nullable(),
  speciesName: z.string().nullable(),
  foundedOn: z
    .string()
    .refine((foundedOn) => foundedOn <= toCalendarDate(new Date()), t('forms.futureFoundingDate')),
  stage: z.enum(STAGES),
  photo: optionalPhotoSchema,
});

/** What the fields hold. It is plain JSON, so that it can be stored as a draft. */
export type ColonyFormValues = z.input<typeof colonyFormSchema>;
export type ColonyInput = z.output<typeof colonyFormSchema>;

export function createColonyFormValues(speciesId: string | null): ColonyFormValues {
  const foundedOn = toCalendarDate(new Date());
  return { name: '', speciesId, speciesName: null, foundedOn, stage: 'Founding', photo: null };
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
