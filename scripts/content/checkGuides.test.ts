import { checkArticles, checkGlossary } from './checkGuides';

function checkBody(body) {
  const article = { id: 'feeding', category: 'feeding', title: 'Feeding', summary: 'Food', body };
  return checkArticles([article], { species: ['lasius-niger'] });
}

const VALID_BODY = 'word '.repeat(800);

test('accepts a link to a known target', () => {
  expect(checkBody(`${VALID_BODY}[ant](species:lasius-niger)`)).toEqual([]);
});

test.each(['species:lasius-absent', 'plate:body', 'https://example.org'])(
  'rejects the link "%s"',
  (url) => {
    expect(checkBody(`${VALID_BODY}[ant](${url})`)).toEqual([
      `guide "feeding": link "${url}" has no target`,
    ]);
  },
);

test('rejects a short article', () => {
  expect(checkBody('Too short')).toEqual([
    'guide "feeding": body has 2 words; expected 700 to 1500',
  ]);
});

test('rejects a glossary that is not in alphabetical order', () => {
  const terms = ['Brood', 'Alate'].map((term) => ({
    id: term.toLowerCase(),
    term,
    definition: term,
  }));

  expect(checkGlossary(terms)).toEqual(['term "alate": not in alphabetical order']);
});
