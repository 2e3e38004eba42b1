const alias = require('./aliases');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', {alias}],
  ],
  env: {
    // Jest runs CommonJS, where `import()` has to become `require`.
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
