// Tests compare formatted dates and numbers. The zone has daylight saving and is never UTC.
process.env.TZ = 'Europe/Berlin';
process.env.LC_ALL = 'en_GB.UTF-8';

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'd3-',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The Node build of axios, so that client tests can reach a local HTTP server.
      '^axios$': require.resolve('axios'),
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first screen test of a run transforms every route.
  testTimeout: 180_000,
  // Also makes Jest use worker processes for every run, which is where LC_ALL takes effect.
  workerIdleMemoryLimit: '1500MB',
  // A worker of that size needs more than the default 500 ms to exit, even with nothing left open.
  workerGracefulExitTimeout: 10_000,
};
