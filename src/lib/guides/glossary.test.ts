import { GLOSSARY, searchGlossary } from './glossary';

function listTerms(query) {
  return searchGlossary(query).map(({ term }) => term);
}

test.each([
  ['alates', 'Alate'],
  ['colonies', 'Colony'],
  ['test tubes', 'Test tube setup'],
  ['queens', 'Queen'],
  ['pupae', 'Pupa'],
  ['formicaria', 'Formicarium'],
  ['genera', 'Genus'],
  ['semiclaustral', 'Semi-claustral'],
  ['out world', 'Outworld'],
  ['pet', 'Petiole'],
])('"%s" ranks %s first', (query, expectedTerm) => {
  expect(listTerms(query)[0]).toBe(expectedTerm);
});

test('every term ranks itself first', () => {
  expect(GLOSSARY.filter(({ term }) => listTerms(term)[0] !== term)).toEqual([]);
});

test('a query that matches no term searches the definitions', () => {
  expect(listTerms('winter')).toContain('Diapause');
});

test('an empty query returns the glossary in its own order', () => {
  expect(searchGlossary(' ')).toEqual(GLOSSARY);
});
