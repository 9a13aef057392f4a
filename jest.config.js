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
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['<rootDir>/test/{screens,services}/**/*.test.{js,jsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // The Node build of axios, so that screens make real HTTP requests to the fake server.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpRenderer.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // With a cold cache, a worker's first screen test also transforms React Native.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/test'],
      testPathIgnorePatterns: ['<rootDir>/test/(screens|services)/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
