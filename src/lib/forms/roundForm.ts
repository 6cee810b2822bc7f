import { z } from 'zod/v3';

import type { RoundChoices } from '~/lib/journal/round';
import { ROUND_CARES, type Settings } from '~/types/settings';

import { entryTimeSchema, optionalTextSchema } from './fieldSchemas';

const roundChoicesSchema = z.object({
  care: z.enum(ROUND_CARES),
  at: entryTimeSchema,
  food: optionalTextSchema,
  excludedColonyIds: z.record(z.enum(ROUND_CARES), z.array(z.string())),
  addedColonyIds: z.array(z.string()),
  typedFoods: z.record(optionalTextSchema).default({}),
});

/** Plain JSON, so that it can be stored as a draft. */
export type RoundFormValues = z.input<typeof roundChoicesSchema>;

/** A watering hides the food field, so its text is not validated. */
export const roundFormSchema = z
  .custom<RoundFormValues>()
  .transform((values) => (values.care === 'watering' ? { ...values, food: '' } : values))
  .pipe(roundChoicesSchema);

export function createRoundFormValues(settings: Settings): RoundFormValues {
  return {
    care: settings.roundCare,
    at: null,
    food: '',
    excludedColonyIds: settings.roundExcludedColonyIds,
    addedColonyIds: [],
    typedFoods: {},
  };
}

/** The choices that the rows preview, although `values` may be invalid. */
export function toPreviewChoices(values: RoundFormValues, today: Date): RoundChoices {
  const { at, food, typedFoods = {} } = values;
  return { ...values, at: at ?? today.toISOString(), food: food.trim() || null, typedFoods };
}

/** Whether `values` has input that is not kept in the settings. */
export function hasRoundInput({ at, food, addedColonyIds }: RoundFormValues): boolean {
  return at !== null || food !== '' || addedColonyIds.length > 0;
}
