import { SPECIES_LIST } from '~/generated/speciesList';
import { REGIONS } from '~/types/species';

test('the catalog is in alphabetical order', () => {
  const names = SPECIES_LIST.map(({ scientificName }) => scientificName);

  expect(names).toEqual([...names].sort());
});

describe.each(REGIONS)('%s', (region) => {
  const nativeSpecies = SPECIES_LIST.filter(
    ({ regions, introducedRegions }) =>
      regions.includes(region) && !introducedRegions.includes(region),
  );

  test('has at least 20 native species', () => {
    expect(nativeSpecies.length).toBeGreaterThanOrEqual(20);
  });

  test('has a native species of difficulty 1', () => {
    expect(nativeSpecies.map(({ difficulty }) => difficulty)).toContain(1);
  });
});
