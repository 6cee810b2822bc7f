const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import from its own group and from the groups after it. */
const LAYER_GROUPS = [
  ['screens'],
  ['components', 'hooks'],
  ['sync'],
  ['stores'],
  ['db', 'services'],
  ['lib'],
  ['generated', 'i18n', 'theme', 'types'],
];

const layerZones = LAYER_GROUPS.slice(1).map((group, index) => ({
  target: group.map((layer) => `./src/${layer}`),
  from: LAYER_GROUPS.slice(0, index + 1).flatMap((layers) =>
    layers.map((layer) => `./src/${layer}`),
  ),
  message: 'Imports point one way; see docs/architecture.md.',
}));

// Metro does not drop unused exports, so a root import bundles every locale, font or icon set.
const OVERSIZED_IMPORTS = [
  { name: 'zod', message: 'Import zod/v3, which has no locale data.' },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
  { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons.' },
];

// Node has these, so a test passes where the phone throws.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((entry) => ({ ...entry, message: 'Hermes does not have it.' }));

const ITERATOR_HELPER_SELECTOR =
  "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name!='next']";

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.mock.ts', 'test/**'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '~/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./index.ts', './src'], from: ['./dev', './test', './scripts'] },
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: OVERSIZED_IMPORTS }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', 'Temporal', 'Iterator', 'crypto', 'fetch'],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: 'Hermes has no iterator helpers.' },
      ],
    },
  },
  {
    files: ['src/lib/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: OVERSIZED_IMPORTS,
          patterns: [{ regex: '^@?(react|expo)', message: 'src/lib is pure TypeScript.' }],
        },
      ],
    },
  },
]);
