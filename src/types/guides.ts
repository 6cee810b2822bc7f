import { z } from 'zod/v3';

export const GUIDE_CATEGORIES = [
  'founding',
  'feeding',
  'diseases',
  'materials',
  'ecology',
  'taxonomy',
] as const;

export const guideArticleSchema = z.object({
  id: z.string(),
  category: z.enum(GUIDE_CATEGORIES),
  title: z.string().min(1),
  summary: z.string().min(1).max(60),
  /** Markdown. */
  body: z.string().min(1),
});

export const glossaryTermSchema = z.object({
  id: z.string().regex(/^[a-z-]+$/),
  term: z.string().min(1),
  definition: z.string().min(1),
});

export type GuideArticle = z.infer<typeof guideArticleSchema>;
export type GlossaryTerm = z.infer<typeof glossaryTermSchema>;
