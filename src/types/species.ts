import { z } from 'zod/v3';

import { portraitSchema } from './portrait';

export const REGIONS = ['Europe', 'Asia', 'NorthAmerica', 'SouthAmerica'] as const;
export const DIFFICULTIES = [1, 2, 3] as const;
export const CASTES = ['queen', 'worker', 'male'] as const;

// The text limits keep every sheet on two A4 pages.
const paragraphSchema = z.string().min(60).max(380);
const foundingStepSchema = z.string().min(20).max(150);

const monthListSchema = z.array(z.number().int().min(1).max(12));
const nestTemperatureSchema = z.number().min(10).max(40);
const humiditySchema = z.number().int().min(0).max(100);
const bodyLengthSchema = z.number().min(1).max(35);

export const speciesSchema = z
  .object({
    id: z.string(),
    scientificName: z.string().regex(/^[A-Z][a-z]+ [a-z]+$/),
    commonName: z.string().min(1).max(36),
    /** Outdated scientific names, trade names and other common names. */
    synonyms: z.array(z.string().min(1)),
    genus: z.string(),
    subfamily: z.string().regex(/inae$/),
    taxonKey: z.number().int().positive().nullable(),
    /** Native and introduced regions together. */
    regions: z.array(z.enum(REGIONS)).min(1),
    /** The subset of `regions` where the species is widely established but not native. */
    introducedRegions: z.array(z.enum(REGIONS)),
    difficulty: z.union([z.literal(1), z.literal(2), z.literal(3)]),
    /** Nest temperature in the active season. */
    tempMinC: nestTemperatureSchema,
    tempMaxC: nestTemperatureSchema,
    humidityMinPct: humiditySchema,
    humidityMaxPct: humiditySchema,
    maxColonySize: z.number().int().positive(),
    /** For a queenless species, this field and the `queen` caste describe the gamergate. */
    queenLifespanYears: z.number().positive(),
    queenNumber: z.enum(['single', 'variable', 'multiple', 'queenless']),
    foundingType: z.enum(['claustral', 'semiClaustral', 'parasitic', 'fission']),
    /** Whether `foundingSteps` tell the keeper to feed before the first workers emerge. */
    isFedWhileFounding: z.boolean(),
    growsFungus: z.boolean(),
    /** `severe` is a medically significant sting. */
    stingSeverity: z.enum(['none', 'mild', 'painful', 'severe']),
    legalNote: z.string().min(20).max(170).nullable(),
    /** Hour h covers h:00 to h:59. */
    activeHours: z.array(z.number().int().min(0).max(23)).min(1),
    diapauseRequirement: z.enum(['required', 'optional', 'none']),
    /** Months in the northern hemisphere, also for a species native to the southern one. */
    diapauseMonths: monthListSchema,
    diapauseTempC: z.object({ min: z.number().min(0), max: z.number().max(24) }).nullable(),
    /** Months in the native range; never shifted by hemisphere. Empty when there is no season. */
    nuptialFlightMonths: monthListSchema,
    sizesMm: z.object({
      queen: bodyLengthSchema,
      worker: bodyLengthSchema,
      male: bodyLengthSchema,
    }),
    workerSizeRangeMm: z.object({ min: bodyLengthSchema, max: bodyLengthSchema }),
    casteLifespans: z
      .array(z.object({ caste: z.enum(CASTES), value: z.string().min(1).max(22) }))
      .length(CASTES.length),
    behavior: paragraphSchema,
    defenses: paragraphSchema,
    foraging: paragraphSchema,
    feeding: paragraphSchema,
    foundingSteps: z.array(foundingStepSchema).min(4).max(6),
    portrait: portraitSchema,
  })
  .strict();

export type Species = z.infer<typeof speciesSchema>;
export type Region = (typeof REGIONS)[number];
export type Difficulty = (typeof DIFFICULTIES)[number];
export type Caste = (typeof CASTES)[number];
