import type { AnatomyPlate } from '~/types/anatomy';
import type { GuideArticle } from '~/types/guides';

import anatomyJson from '../../../assets/data/anatomy.json';
import guidesJson from '../../../assets/data/guides.json';

/** Validated by `npm run check:content`. */
export const GUIDE_ARTICLES = guidesJson as readonly GuideArticle[];

/** In the order of PLATE_IDS. Validated by `npm run check:content`. */
export const ANATOMY_PLATES = anatomyJson as readonly AnatomyPlate[];

export const WAIST_EXAMPLES = [
  { subfamily: 'Formicinae', speciesIds: ['lasius-niger', 'formica-fusca'] },
  { subfamily: 'Myrmicinae', speciesIds: ['messor-barbarus', 'myrmica-rubra'] },
] as const;

export type ComparedSubfamily = (typeof WAIST_EXAMPLES)[number]['subfamily'];
