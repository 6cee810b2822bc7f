import { SEASONS, type Hemisphere, type Season, type SkyPhase } from '~/types/time';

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
