const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const PLATFORM_TESTS = '<rootDir>/src/platform/**/*.test.{ts,tsx}';
const CONTRACT_TESTS = '**/*.contract.test.ts';

function createNodeProject(displayName, testMatch) {
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    testPathIgnorePatterns: ['<rootDir>/src/platform/'],
    transform: { '\\.[jt]sx?$': 'babel-jest' },
  };
}

function createNativeProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '\\.css$': '<rootDir>/dev/testing/emptyModule.ts' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupNativeTests.tsx'],
  };
}

module.exports = {
  // The first test of a file also loads React Native's modules.
  testTimeout: 120_000,
  projects: [
    createNodeProject('node', ['**/*.test.ts', `!${CONTRACT_TESTS}`]),
    // The only project that needs PostgreSQL and the server's packages.
    createNodeProject('contract', [CONTRACT_TESTS]),
    createNativeProject('ios', ['**/*.test.tsx', PLATFORM_TESTS]),
    createNativeProject('android', [PLATFORM_TESTS]),
  ],
};
