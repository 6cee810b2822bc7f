import type { GuideArticle } from '~/types/guides';

import guidesJson from '../../../assets/data/guides.json';

/** Validated by `npm run check:content`. */
export const GUIDE_ARTICLES = guidesJson as readonly GuideArticle[];
