// These ship ES modules, JSX or SVG files, which Jest has to transform.
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  '@op-engineering',
  '@sayem314',
  'immer',
  'lucide-static',
  'marked',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.js'],
  testPathIgnorePatterns: ['<rootDir>/test/browser/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transform: {'\\.svg$': '<rootDir>/test/svgTransform.js'},
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
  fakeTimers: {enableGlobally: true},
  testTimeout: 120000,
};
