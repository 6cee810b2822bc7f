import * as fc from 'fast-check';

import { SPECIES_LIST } from '~/generated/speciesList';

import { searchCatalog } from './searchCatalog';

function getBestMatch(query) {
  const { matches, isApproximate } = searchCatalog(query);
  return { id: matches[0]?.species.id, isApproximate };
}

test.each([
  ['niger', 'lasius-niger'],
  ['L. niger', 'lasius-niger'],
  ['lasius cf. niger', 'lasius-niger'],
  ['  NIGER   lásius ', 'lasius-niger'],
  ['garden black', 'lasius-niger'],
  ['Black carpenter ant', 'camponotus-pennsylvanicus'],
  ['Tetramorium sp. E', 'tetramorium-immigrans'],
  ['atta', 'atta-cephalotes'],
])('"%s" matches %s exactly', (query, id) => {
  expect(getBestMatch(query)).toEqual({ id, isApproximate: false });
});

test.each([
  ['camponotis', 'camponotus-aethiops'],
  ['lasius inger', 'lasius-niger'],
  ['messor barbatus', 'messor-barbarus'],
  ['camponotus barbarus', 'camponotus-barbaricus'],
  ['harpagn', 'harpegnathos-venator'],
  ['bulletant', 'paraponera-clavata'],
  ['Lasius niger (Linnaeus, 1758)', 'lasius-niger'],
])('"%s" matches %s approximately', (query, id) => {
  expect(getBestMatch(query)).toEqual({ id, isApproximate: true });
});

test.each(['zzzz', 'zzzz ant', '[*', '🐜'])('"%s" matches nothing', (query) => {
  expect(searchCatalog(query).matches).toEqual([]);
});

test('every scientific and common name ranks its own species first', () => {
  const misrankedNames = SPECIES_LIST.flatMap(({ id, scientificName, commonName }) =>
    [scientificName, commonName].filter((name) => getBestMatch(name).id !== id),
  );

  expect(misrankedNames).toEqual([]);
});

test('a match through a synonym names the synonym', () => {
  expect(searchCatalog('Camponotus gigas').matches[0]).toMatchObject({
    species: { id: 'dinomyrmex-gigas' },
    matchedSynonym: 'Camponotus gigas',
  });
});

test('a scientific name with one letter missing still finds its species', () => {
  fc.assert(
    fc.property(fc.constantFrom(...SPECIES_LIST), fc.nat(), ({ id, scientificName }, position) => {
      const index = position % scientificName.length;
      const query = scientificName.slice(0, index) + scientificName.slice(index + 1);
      expect(searchCatalog(query).matches.map(({ species }) => species.id)).toContain(id);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
