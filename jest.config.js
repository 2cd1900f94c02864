const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'tamagui',
  '@tamagui',
  '@shopify/flash-list',
  'd3-',
  'internmap',
];

const sharedConfig = {
  setupFiles: ['<rootDir>/dev/testing/mockNativeLibraries.ts'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/configureTests.ts'],
  // The d3 packages ship only .mjs files, which the preset does not transform.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/**/*acceptance.test.tsx'],
    },
  ],
};
