const EMERGENCY_ADVICE =
  'Call emergency services for trouble breathing, dizziness or a swollen face.';

export const catalog = {
  searchLabel: 'Search species',
  searchPlaceholder: 'Name or genus',
  speciesCount: '{{total, number}} species',
  filteredCount: '{{shown, number}} of {{total, number}} species',
  favorites: 'Favorites',
  favorite: 'Favorite {{name}}',
  noDiapauseNeeded: 'No diapause needed',
  careSummary: {
    required: '{{temperature}} · Diapause',
    optional: '{{temperature}} · Optional diapause',
    none: '{{temperature}} · No diapause',
  },
  introducedIn: 'Introduced in {{regions}}',
  synonymMatch: 'Also called {{synonym}}',
  approximate: 'No exact match. Showing the closest names.',
  noMatch: 'No species match',
  noFavorites: 'Tap the star on a species to keep it here.',
  clearFilters: 'Clear filters',
  restricted: 'Restricted',
  region: {
    Europe: 'Europe',
    Asia: 'Asia',
    NorthAmerica: 'North America',
    SouthAmerica: 'South America',
  },
  difficulty: { level1: 'Beginner', level2: 'Intermediate', level3: 'Expert' },
  sting: {
    painful: {
      label: 'Painful sting',
      detail: `Use forceps, never fingers. Any sting can cause an allergic reaction. ${EMERGENCY_ADVICE}`,
    },
    severe: {
      label: 'Dangerous sting',
      detail: `A sting can need medical care. Keep away from children, pets and allergic people. ${EMERGENCY_ADVICE}`,
    },
  },
};
