import { z } from 'zod/v3';

export const PLATE_IDS = ['body', 'head', 'mesosoma', 'leg', 'waist'] as const;

const coordinateSchema = z.number().min(0).max(1);

const anatomyPartSchema = z.object({
  number: z.number().int().positive(),
  name: z.string().min(1),
  description: z.string().min(1),
  function: z.string().min(1),
  /** The point on the part. */
  x: coordinateSchema,
  y: coordinateSchema,
  /** The center of the numbered marker, which a leader line joins to the point. */
  markerX: coordinateSchema,
  markerY: coordinateSchema,
});

export const anatomyPlateSchema = z.object({
  id: z.enum(PLATE_IDS),
  imageAsset: z.string(),
  caption: z.string().min(1),
  parts: z.array(anatomyPartSchema).min(1),
});

export type PlateId = (typeof PLATE_IDS)[number];
export type AnatomyPart = z.infer<typeof anatomyPartSchema>;
export type AnatomyPlate = z.infer<typeof anatomyPlateSchema>;
