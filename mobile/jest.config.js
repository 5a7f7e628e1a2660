const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Babel takes most of a run with a cold cache. These libraries need none of its React Native plugins.
const PRECOMPILED_FILES = '/node_modules/.+/commonjs/.+\\.js$';
const SWC_FILES =
  '/node_modules/(@react-navigation|react-native-(reanimated|worklets|chart-kit))/.+\\.[jt]sx?$';

function createProject(preset, testMatch) {
  return {
    preset,
    testMatch,
    transform: {
      [SWC_FILES]: [
        '@swc/jest',
        {
          jsc: {
            target: 'es2022',
            parser: { syntax: 'typescript', tsx: true },
            transform: { react: { runtime: 'automatic' } },
          },
        },
      ],
    },
    transformIgnorePatterns: [...transformIgnorePatterns, PRECOMPILED_FILES],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/__tests__/support/hermesGlobals.ts',
      '<rootDir>/__tests__/support/nativeModules.ts',
      '<rootDir>/__tests__/support/network.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/testHooks.ts'],
    clearMocks: true,
  };
}

module.exports = {
  globalSetup: '<rootDir>/__tests__/support/startServer.ts',
  globalTeardown: '<rootDir>/__tests__/support/stopServer.ts',
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [
    // The unit tests beside the source do not depend on the platform, so they run once.
    createProject('jest-expo/ios', ['<rootDir>/**/__tests__/*.test.ts?(x)']),
    createProject('jest-expo/android', ['<rootDir>/__tests__/*.test.ts?(x)']),
  ],
};
