const SCREEN_TEST_PATTERN = '<rootDir>/**/*.test.tsx';
const ACCEPTANCE_TEST_PATTERN = '<rootDir>/test/acceptance/*.test.tsx';
const ADAPTER_TEST_PATTERN = '<rootDir>/services/**/*.device.test.ts';

const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom/bottom-sheet',
  '@native-html',
  'stringify-entities',
  'character-entities',
  '@exodus/bytes',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/', '<rootDir>/watch/dist/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Jest's resolver misreads the package's export patterns, which Node and Metro follow.
    '^chrono-node/en$': require.resolve('chrono-node/en'),
  },
};

function createPlatformProject(platform, screenTestPattern) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [screenTestPattern, ADAPTER_TEST_PATTERN],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpNativeModules.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...sharedConfig.moduleNameMapper,
      // The compiled files lack the worklet markers that the Babel plugin adds to the sources.
      '^(@gorhom/bottom-sheet|react-native-reorderable-list)$': '<rootDir>/node_modules/$1/src',
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      transformIgnorePatterns: ['/node_modules/(?!@exodus/bytes)'],
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.device\\.test\\.ts$'],
    },
    createPlatformProject('ios', SCREEN_TEST_PATTERN),
    // Only adapters branch on the platform, so the other screen tests would repeat the iOS run.
    createPlatformProject('android', ACCEPTANCE_TEST_PATTERN),
  ],
};
