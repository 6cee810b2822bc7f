import * as fc from 'fast-check';

import { SPECIES_LIST } from '~/generated/speciesList';

import { searchCatalog } from './searchCatalog';

function getBestMatch(query) {
  const { matches, isApproximate } = searchCatalog(query);
  return { id: matches[0]?.species.id, isApproximate };
}

function listMatchIds(query) {
  return searchCatalog(query).matches.map(({ species }) => species.id);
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
  ['bulletant', 'paraponera-clavata'],
  ['carpenter ants', 'camponotus-aethiops'],
  ['Lasius niger (Linnaeus, 1758)', 'lasius-niger'],
  ['Camponotus fellah Dalla Torre, 1893', 'camponotus-fellah'],
  ['Lasius niger americanus Emery, 1893', 'lasius-americanus'],
  ['Camponotus (Myrmentoma) lateralis', 'camponotus-lateralis'],
])('"%s" matches %s exactly', (query, id) => {
  expect(getBestMatch(query)).toEqual({ id, isApproximate: false });
});

test.each([
  ['camponotis', 'camponotus-aethiops'],
  ['lasius inger', 'lasius-niger'],
  ['messor barbatus', 'messor-barbarus'],
  ['camponotus barbarus', 'camponotus-barbaricus'],
  ['harpagn', 'harpegnathos-venator'],
  ['Pheidolo pallidula', 'pheidole-pallidula'],
  ['Formica fuscu', 'formica-fusca'],
  ['Barbara carpenter ant', 'camponotus-barbaricus'],
  ['barbara carpenter', 'camponotus-barbaricus'],
  ['Penns ant', 'tetramorium-bicarinatum'],
  ['Rad carpenter ant', 'camponotus-chromaiodes'],
  ['queen lasius niger', 'lasius-niger'],
  ['Pheidole megacephala', 'pheidole-pallidula'],
  ['P. megacephala', 'pheidole-pallidula'],
  ['megacephala ants', 'pheidole-pallidula'],
  ['Lasius alienus', 'lasius-americanus'],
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

test('a synonym match sets matchedSynonym', () => {
  expect(searchCatalog('Camponotus gigas').matches[0]).toMatchObject({
    species: { id: 'dinomyrmex-gigas' },
    matchedSynonym: 'Camponotus gigas',
  });
});

test.each([
  [
    'a typo that is the prefix of a synonym',
    'carpinter ant',
    ({ genus }) => genus === 'Camponotus',
  ],
  ['the same typo alone', 'carpinter', ({ genus }) => genus === 'Camponotus'],
  ['an omitted hyphen', 'trapjaw', ({ commonName }) => commonName.includes('trap-jaw')],
  ['an added space', 'leaf cutter', ({ growsFungus }) => growsFungus],
  ['a subfamily', 'Myrmicinae', ({ subfamily }) => subfamily === 'Myrmicinae'],
  [
    'a subfamily that is the suffix of another',
    'ponerinae',
    ({ subfamily }) => subfamily === 'Ponerinae',
  ],
])('%s, "%s", lists the whole group', (_, query, isInGroup) => {
  const expectedIds = SPECIES_LIST.filter(isInGroup).map(({ id }) => id);

  expect(listMatchIds(query).sort()).toEqual(expectedIds);
});

test('a binomial does not list the former subspecies of that species', () => {
  expect(listMatchIds('Camponotus herculeanus')).toEqual(['camponotus-herculeanus']);
});

test('every synonym matches its species exactly', () => {
  const unmatchedSynonyms = SPECIES_LIST.flatMap(({ id, synonyms }) =>
    synonyms.filter(
      (name) => searchCatalog(name).isApproximate || !listMatchIds(name).includes(id),
    ),
  );

  expect(unmatchedSynonyms).toEqual([]);
});

test.each([
  ['substitution', (suffix, letter) => letter + suffix.slice(1)],
  ['insertion', (suffix, letter) => letter + suffix],
  ['deletion', (suffix) => suffix.slice(1)],
  ['transposition', (suffix) => suffix.charAt(1) + suffix.charAt(0) + suffix.slice(2)],
])('a scientific or common name with one %s finds its species', (_, editSuffix) => {
  const typoProperty = fc.property(
    fc.constantFrom(...SPECIES_LIST),
    fc.constantFrom('scientificName', 'commonName'),
    fc.nat(),
    fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz '),
    (species, field, position, letter) => {
      const name = species[field];
      const index = position % (name.length + 1);
      const query = name.slice(0, index) + editSuffix(name.slice(index), letter);

      expect(listMatchIds(query)).toContain(species.id);
    },
  );

  fc.assert(typoProperty, { seed: 1, numRuns: 1000 });
});
