const EXPO_ADAPTER_DIRECTORY = '<rootDir>/src/platform/expo/';

// These packages publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  clearMocks: true,
};

function createNativeProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', `${EXPO_ADAPTER_DIRECTORY}*.test.ts`],
    setupFiles: ['<rootDir>/src/testing/nativeModuleMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/configureTestingLibrary.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/react-native-worklets/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // With an empty cache, the first test of a file also transforms every lazily imported module.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [EXPO_ADAPTER_DIRECTORY],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
