const { availableParallelism } = require('node:os');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@ui-kitten',
  '@expo',
  'expo',
  'phosphor-react-native',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.'] : [],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/mock-libraries.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/reset-state.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

// These run against the real server and draw nothing, so one platform is enough.
const integrationProject = {
  ...createProject('ios'),
  displayName: 'integration',
  testMatch: ['**/*.integration.ts'],
  // Without the fake API and the fake timers.
  setupFilesAfterEnv: [],
};

module.exports = {
  projects: [...['ios', 'android'].map(createProject), integrationProject],
  testTimeout: 60_000,
  // On two cores Jest's default is to run the files one after another, without workers.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // A worker otherwise grows past 2 GB, and then cannot exit within Jest's limit of 500 ms.
  workerIdleMemoryLimit: '1GB',
};
