const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee/react-native',
  '@shopify/flash-list',
  '@exodus/bytes',
  'gifted-charts-core',
];

const commonOptions = {
  roots: ['src', 'functions/src', 'dev', 'test'].map(directory => `<rootDir>/${directory}`),
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  // Without `node`, Firebase resolves to builds that need a browser or a phone.
  testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
  testEnvironment: 'node',
};

module.exports = {
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.max(2, require('node:os').availableParallelism() - 1),
  testTimeout: 60_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/emulator/'],
    },
    {
      ...commonOptions,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpScreenTests.js'],
    },
    { ...commonOptions, displayName: 'emulator', testMatch: ['**/test/emulator/**/*.test.ts'] },
  ],
};
