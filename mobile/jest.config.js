const path = require('node:path');

const lucideIcons = path.join(path.dirname(require.resolve('lucide-react-native')), 'icons');

/** Packages that ship only ES modules or untranspiled source. */
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@reduxjs',
  'react-redux',
  'immer',
  'supercluster',
  'kdbush',
  'standard-navigation',
];

function onPlatform(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver',
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
    moduleNameMapper: { '^lucide-react-native/icons/(.*)$': `${lucideIcons}/$1.js` },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/nativeMocks.ts', '<rootDir>/src/testing/quietPolling.ts'],
  };
}

module.exports = {
  projects: [onPlatform('android'), onPlatform('ios')],
  testTimeout: 300_000,
  maxWorkers: '100%',
};
