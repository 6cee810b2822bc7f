import type { AnatomyPlate } from '~/types/anatomy';

import anatomyJson from '../../../assets/data/anatomy.json';

/** In the order of PLATE_IDS. Validated by `npm run check:content`. */
export const ANATOMY_PLATES = anatomyJson as readonly AnatomyPlate[];
