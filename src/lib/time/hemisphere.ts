import type { Hemisphere } from '~/types/time';

// ISO 3166-1 codes of the regions where most people live south of the equator.
const SOUTHERN_REGION_CODES = new Set(
  [
    'AR BO BR CL EC FK GS PE PY UY',
    'AO BI BW CD CG KE KM LS MG MU MW MZ NA RE RW SC SH SZ TZ YT ZA ZM ZW',
    'AQ AS AU CC CK CX FJ ID IO NC NF NR NU NZ PF PG PN SB TF TK TL TO TV VU WF WS',
  ].flatMap((codes) => codes.split(' ')),
);

export function getRegionHemisphere(regionCode: string | null): Hemisphere {
  return regionCode !== null && SOUTHERN_REGION_CODES.has(regionCode) ? 'south' : 'north';
}
