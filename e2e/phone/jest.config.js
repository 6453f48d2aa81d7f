import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Packages that ship ES modules or Flow, which Metro would compile and Jest must be told to. */
const compiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@noble',
  '@scure',
  '@shopify/flash-list',
  'jotai',
  'kdbush',
  'lucide-react-native',
  'nanoevents',
  'sonner-native',
  'supercluster',
  'uuid',
];

function projectFor(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/environment.mjs',
    resolver: 'react-native-reanimated/jest/resolver',
    // Metro gives a phone this build, which lacks some of what the server's has.
    moduleNameMapper: { '^joi$': 'joi/dist/joi-browser.min.js' },
    setupFiles: ['@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['expo-router/testing-library'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${compiledPackages.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
}

export default {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: '<rootDir>/global-setup.mjs',
  globalTeardown: '<rootDir>/global-teardown.mjs',
  transform: {},
  maxWorkers: 2,
  testTimeout: 300_000,
  // On a busy machine, a 1 GB worker with no open handle can exceed the default 500 ms to exit.
  workerGracefulExitTimeout: 3000,
};
