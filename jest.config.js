const preset = require('@react-native/jest-preset');

// Packages that publish untranspiled JSX or ES modules only.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'd3-[^/]+',
  'immer',
  'p-limit',
  'react-redux',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    './test/support/hermesEnvironment.js',
  ],
  setupFilesAfterEnv: ['./test/support/failOnConsole.js'],
  testMatch: ['<rootDir>/test/**/*.test.js'],
  // The first whole-app test of a file also transforms and loads the app.
  testTimeout: 60000,
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  // Whole-app suites grow a worker's heap; this restarts it between files.
  workerIdleMemoryLimit: '1GB',
};
