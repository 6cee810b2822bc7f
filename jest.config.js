const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'd3-',
  'internmap',
  'p-limit',
  'yocto-queue',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['src', 'test', 'scripts'].map((directory) => `<rootDir>/${directory}`),
    testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.js'],
    clearMocks: true,
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/nativeStyles.js',
      '^~/(.*)$': '<rootDir>/src/$1',
    },
  };
}

// Suites whose behavior depends on the platform run under both presets; the rest run once.
module.exports = {
  globalSetup: '<rootDir>/test/support/compileStyles.js',
  maxWorkers: '100%',
  // V8 keeps the module graphs of finished suites, over 1 GB a worker. Freeing that at exit can take
  // longer than the 500 ms after which Jest kills the worker, so a large worker is restarted.
  workerIdleMemoryLimit: '400MB',
  // With a cold cache, a suite's first test also waits for React Native's lazy modules to compile.
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['**/*.test.{js,ts,tsx}']),
    createProject('android', [
      'test/acceptance/*.test.tsx',
      'src/services/**/*.test.ts',
      'src/components/forms/*.test.tsx',
    ]),
  ],
};
