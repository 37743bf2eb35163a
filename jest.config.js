process.env.TZ = 'Europe/London';

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@likashefqet',
  '@notifee',
  '@sentry/react-native',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The prebuilt file has worklets from another version of the Babel plugin.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  modulePathIgnorePatterns: ['<rootDir>/(server|dev/dist|dist|benchmarks/peer)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

const PLATFORM_TESTS =
  '<rootDir>/{components,context,hooks,services/device}/**/__tests__/*.test.ts?(x)';

module.exports = {
  // With an empty cache, a file's first screen test also waits for Babel to transform the app.
  testTimeout: 300_000,
  // Jest gives a worker 500 ms to exit, and freeing a larger heap takes most of that.
  workerIdleMemoryLimit: '1000MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['<rootDir>/{benchmarks,constants,services,testing,utils}/**/__tests__/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/services/device/'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...sharedConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: [PLATFORM_TESTS],
      setupFilesAfterEnv: ['<rootDir>/testing/setUpPlatform.ts'],
    })),
  ],
};
