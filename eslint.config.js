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

function listLayerPaths(groups) {
  return groups.flat().map((layer) => `./src/${layer}`);
}

const layerZones = LAYER_GROUPS.slice(1).map((group, index) => ({
  target: listLayerPaths([group]),
  from: listLayerPaths(LAYER_GROUPS.slice(0, index + 1)),
  message: 'Imports point one way; see docs/architecture.md.',
}));

// Screens, components and hooks may import the route types, and nothing else from `navigation`.
const navigationZones = [
  {
    target: listLayerPaths(LAYER_GROUPS.slice(0, 2)),
    from: './src/navigation',
    except: ['./routes.ts'],
  },
  { target: listLayerPaths(LAYER_GROUPS.slice(2)), from: './src/navigation' },
];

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

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'no-duplicate-imports': 'error',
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
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: { 'no-restricted-globals': ['error', { name: 'it', message: 'Use test.' }] },
  },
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
            ...navigationZones,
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
