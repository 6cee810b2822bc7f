export const SKY_PHASES = ['night', 'dawn', 'day', 'dusk'] as const;
export const SEASONS = ['winter', 'spring', 'summer', 'autumn'] as const;
export const HEMISPHERES = ['north', 'south'] as const;

export type SkyPhase = (typeof SKY_PHASES)[number];
export type Season = (typeof SEASONS)[number];
export type Hemisphere = (typeof HEMISPHERES)[number];
