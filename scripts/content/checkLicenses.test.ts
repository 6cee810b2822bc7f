import licenses from '~/generated/licenses.json';

import { checkLicenses } from './checkLicenses';

test('accepts the generated list', () => {
  expect(checkLicenses(licenses)).toEqual([]);
});

test.each([
  ['an empty array', []],
  ['an empty object', {}],
  ['a list without paragraphs', { ...licenses, paragraphs: [] }],
  [
    'a list without a dependency',
    { ...licenses, packages: licenses.packages.filter(({ name }) => name !== 'zod') },
  ],
])('rejects %s', (_, licenseList) => {
  expect(checkLicenses(licenseList)).toContainEqual(expect.stringContaining('"zod"'));
});
