import { findSheetTerms, splitAtTerms } from './terms';

test('"semi-claustral" is one term, not "claustral"', () => {
  expect(findSheetTerms(['She is semi-claustral.']).map(({ name }) => name)).toEqual([
    'Semi-claustral',
  ]);
});

test('"major" as an adjective is not matched', () => {
  expect(findSheetTerms(['It is a major pest.'])).toEqual([]);
});

test('splitAtTerms keeps the text around a plural term', () => {
  expect(splitAtTerms('Feed the Nanitics daily')).toEqual([
    { text: 'Feed the ' },
    { text: 'Nanitics', glossaryId: 'nanitic' },
    { text: ' daily' },
  ]);
});
