import { z } from 'zod/v3';

export const portraitSchema = z.object({
  waistSegments: z.union([z.literal(1), z.literal(2)]),
});

export type Portrait = z.infer<typeof portraitSchema>;
