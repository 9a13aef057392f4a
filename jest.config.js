const { availableParallelism } = require('node:os');

// A worker may run a real server with its own pools. PostgreSQL allows 100 connections by default.
const MAX_WORKER_COUNT = 4;
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@bugsnag',
  'yoga-layout',
];

// The adapters, the layout, and the components that branch on `Platform`.
const PLATFORM_TEST_DIRECTORIES = ['services', 'layout', 'platform'];
const RENDERER_TEST_DIRECTORIES = ['screens', ...PLATFORM_TEST_DIRECTORIES];

function createPlatformProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: testDirectories.map((name) => `<rootDir>/test/${name}/**/*.test.{js,jsx}`),
    resolver: 'react-native-worklets/jest/resolver.js',
    // The Node build of axios, so that screens make real HTTP requests.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpRenderer.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      // These builds are already compiled.
      '/node_modules/react-native-(paper|screens|svg)/lib/commonjs/.+\\.js$',
    ],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/startSharedServer.js',
  globalTeardown: '<rootDir>/test/support/stopSharedServer.js',
  maxWorkers:
    Number(process.env.TEST_WORKER_COUNT) || Math.min(availableParallelism(), MAX_WORKER_COUNT),
  testSequencer: '<rootDir>/test/support/TestSequencer.js',
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      // Globals are slow to read in Jest's sandbox, and the sample photos call Math for each pixel.
      sandboxInjectedGlobals: ['Math'],
      roots: ['<rootDir>/test'],
      testPathIgnorePatterns: RENDERER_TEST_DIRECTORIES.map((name) => `<rootDir>/test/${name}/`),
    },
    createPlatformProject('ios', RENDERER_TEST_DIRECTORIES),
    createPlatformProject('android', PLATFORM_TEST_DIRECTORIES),
  ],
};
