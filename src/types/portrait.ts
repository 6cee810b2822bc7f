import { z } from 'zod/v3';

const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/);
const fractionSchema = z.number().min(0).max(1);

const headSchema = z
  .object({
    /** Midtone of the cuticle. Light and shade are derived from it, as for every other color. */
    color: colorSchema,
    /** Outline in dorsal view. */
    shape: z.enum([
      'oval', // Formica, Myrmica
      'round', // Crematogaster, Lasius
      'elongate', // Aphaenogaster, Diacamma
      'rectangular', // Neoponera, Tetramorium
      'trapezoid', // Camponotus major
      'triangular', // Oecophylla
      'square', // Messor, Pogonomyrmex
      'bilobed', // Pheidole and Carebara majors
      'heart', // Atta, Acromyrmex
      'pear', // Odontomachus, Anochetus
      'shield', // Cephalotes
      'truncate', // Colobopsis major
    ]),
    /** Scale factor; 1 is a monomorphic worker's head. */
    size: z.number().min(0.7).max(1.8),
    /** Scale factor of the compound eyes; 1 is Formica. */
    eyeSize: z.number().min(0.2).max(3),
  })
  .strict();

const mandiblesSchema = z
  .object({
    /** Midtone of the mandibles. */
    color: colorSchema,
    /** Outline and dentition. */
    shape: z.enum([
      'short', // Cephalotes, Colobopsis
      'triangular', // most ants
      'heavy', // seed harvesters and majors
      'blade', // leafcutters and ponerines
      'trapJaw', // Odontomachus, Anochetus
      'forceps', // Harpegnathos
    ]),
  })
  .strict();

const mesosomaSchema = z
  .object({
    /** Midtone of the mesosoma and the waist. */
    color: colorSchema,
    /** Outline in dorsal view. */
    shape: z.enum([
      'tapered', // Camponotus
      'hourglass', // Formica, Lasius
      'domed', // myrmicines, with a fused promesonotum
      'cylindrical', // ponerines
      'slender', // Oecophylla, Odontomachus
      'armored', // Cephalotes
      'shield', // Meranoplus
    ]),
    /** Set of paired spines. */
    spines: z.enum([
      'none',
      'short', // propodeal teeth: Tetramorium
      'long', // propodeal spines: Myrmica
      'shoulder', // pronotal teeth: Paraponera
      'thorny', // three pairs, and one on the head: Atta
      'horned', // long pronotal and propodeal pairs: Polyrhachis
      'lateral', // along the margins: Cephalotes, Meranoplus
    ]),
  })
  .strict();

const gasterSchema = z
  .object({
    /** Midtone of the gaster. */
    color: colorSchema,
    /** Outline in dorsal view. */
    shape: z.enum([
      'oval', // formicines, with tergites of equal length
      'round', // myrmicines, with a long first tergite
      'heart', // Crematogaster
      'constricted', // ponerines
      'pointed', // Odontomachus, Pseudomyrmex
    ]),
    /** Scale factor; 1 is typical for the shape. */
    size: z.number().min(0.6).max(1.4),
  })
  .strict();

const markingSchema = z
  .object({
    /** The front of the gaster, its tip, one band, a band on each tergite, or paired spots. */
    pattern: z.enum(['base', 'tip', 'band', 'stripes', 'spots']),
    /** Midtone of the marked area. */
    color: colorSchema,
  })
  .strict();

const limbsSchema = z
  .object({
    /** Midtone of the legs and antennae. */
    color: colorSchema,
    /** Scale factor of leg and antenna length; 1 is Formica. */
    length: z.number().min(0.6).max(1.4),
    /** Number of enlarged segments at the tip of the antenna. */
    clubSegments: z.number().int().min(0).max(4),
    /** Color of the last antennal segments; absent when it equals `color`. */
    antennaTipColor: colorSchema.optional(),
  })
  .strict();

const surfaceSchema = z
  .object({
    /** 0 is matte and 1 is polished. */
    gloss: fractionSchema,
    /** Texture of the head, mesosoma and waist. */
    sculpture: z.enum(['smooth', 'striate', 'punctate']),
    /** Density and length of the erect setae. */
    hair: fractionSchema,
    /** Color of a dense, silky pubescence; absent when it is sparse. */
    pubescence: colorSchema.optional(),
  })
  .strict();

/** Parameters of the ant drawing. They describe a worker; the other castes are derived. */
export const portraitSchema = z
  .object({
    /** The worker that the portrait shows; absent for a typical worker. */
    subcaste: z.enum(['major', 'replete']).optional(),
    /** Scale factor of body width and limb thickness. */
    build: z.number().min(0.7).max(1.3),
    head: headSchema,
    mandibles: mandiblesSchema,
    mesosoma: mesosomaSchema,
    /** 1 is a petiole; 2 is a petiole and a postpetiole. */
    waistSegments: z.union([z.literal(1), z.literal(2)]),
    /** Shape of the first waist segment. */
    petiole: z.enum(['scale', 'node', 'stalked', 'block', 'conical', 'spined']),
    gaster: gasterSchema,
    /** Second color on the gaster. */
    marking: markingSchema.optional(),
    limbs: limbsSchema,
    surface: surfaceSchema,
    /** Body color of the queen; absent when she is colored like a worker. */
    queenColor: colorSchema.optional(),
    /** Body color of the male; absent when he is blackish. */
    maleColor: colorSchema.optional(),
  })
  .strict();

export type Portrait = z.infer<typeof portraitSchema>;
