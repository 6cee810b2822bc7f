import { getSpecies } from './catalog';
import { EMPTY_FILTERS, matchesFilters } from './filters';

const species = { ...getSpecies('lasius-niger'), regions: ['Europe'], difficulty: 1 };

test.each([
  ['regions combine with OR', { regions: ['Asia', 'Europe'] }, true],
  ['filters combine with AND', { regions: ['Europe'], difficulties: [3] }, false],
  ['favoritesOnly excludes a species that is not in favoriteIds', { favoritesOnly: true }, false],
])('%s', (_, filters, expectedResult) => {
  expect(matchesFilters(species, { ...EMPTY_FILTERS, ...filters }, [])).toBe(expectedResult);
});

test.each([
  ['none', true],
  ['optional', false],
  ['required', false],
])(
  'noDiapauseOnly with diapauseRequirement "%s" returns %s',
  (diapauseRequirement, expectedResult) => {
    const filters = { ...EMPTY_FILTERS, noDiapauseOnly: true };

    expect(matchesFilters({ ...species, diapauseRequirement }, filters, [])).toBe(expectedResult);
  },
);
