import { SEASONS, type Hemisphere, type Season, type SkyPhase } from '~/types/time';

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

/** The month (1–12) in `hemisphere` that has the season of `northernMonth`, and the reverse. */
export function shiftMonth(northernMonth: number, hemisphere: Hemisphere): number {
  return hemisphere === 'north' ? northernMonth : ((northernMonth + 5) % 12) + 1;
}

/** `month` is 1–12. */
export function getSeason(month: number, hemisphere: Hemisphere): Season {
  const monthsSinceWinterStart = shiftMonth(month, hemisphere) % 12;
  return SEASONS[Math.floor(monthsSinceWinterStart / 3)];
}

export function getSkyPhase(hour: number): SkyPhase {
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 7) return 'dawn';
  if (hour < 19) return 'day';
  return 'dusk';
}
