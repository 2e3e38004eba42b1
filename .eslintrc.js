const alias = require('./aliases');

const VIEW_IMPORTS = [
  'common',
  'theme',
  'rules',
  'formats',
  'navigation/routes.js',
  'store/actions.js',
  'store/selectors.js',
];

// What each folder of src/ may import, besides itself.
const ALLOWED_IMPORTS = {
  rules: ['assets/tables'],
  formats: ['rules'],
  database: ['rules', 'assets/content'],
  services: [],
  store: ['rules', 'formats'],
  theme: [],
  common: ['theme', 'assets', 'rules'],
  components: [...VIEW_IMPORTS, 'hooks'],
  hooks: VIEW_IMPORTS,
  navigation: [
    'components/index.js',
    'common',
    'theme',
    'store/actions.js',
    'store/selectors.js',
  ],
};

const zones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([folder, allowed]) => ({
    target: `./src/${folder}`,
    from: './src',
    except: [folder, ...allowed].map(path => `./${path}`),
  })),
  {target: './src/app.js', from: './src/services'},
  {target: ['./src', './index.js'], from: ['./dev', './test', './scripts']},
];

const NATIVE_LIBRARIES = [
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-app-auth',
  'react-native-fs',
  'react-native-keychain',
  'react-native-share',
];
const REDUX = ['react-redux', '@reduxjs/toolkit'];

// Jest and Chromium have these, so no test would notice them.
const message = 'Hermes, the engine on the phone, lacks this.';
const MISSING_GLOBALS = [
  'TextDecoder',
  'crypto',
  'structuredClone',
  'Iterator',
  'document',
  'window',
].map(name => ({name, message}));
const MISSING_PROPERTIES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'AbortSignal', property: 'timeout'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
].map(property => ({...property, message}));
const ITERATOR_HELPERS = {
  selector:
    'CallExpression[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    ':not([callee.object.callee.object.name="Object"])' +
    ':not([callee.property.name="next"])',
  message,
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['build/', 'test-results/', '!.*.js'],
  settings: {
    'import/resolver': {'babel-module': {alias}},
    'import/ignore': ['node_modules', '\\.(json|svg)$'],
  },
  rules: {
    'import/default': 'error',
    'import/export': 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    // The resolver can't read Vite's export map or its `?url` imports.
    'import/no-unresolved': ['error', {ignore: ['^vite$', '\\?url$']}],
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        alphabetize: {order: 'asc', caseInsensitive: true},
      },
    ],
    'no-unused-vars': [
      'error',
      {argsIgnorePattern: '^_', ignoreRestSiblings: true},
    ],
    'react-native/no-color-literals': 'error',
  },
  overrides: [
    {
      files: ['index.js', 'src/**'],
      excludedFiles: ['*.test.js', 'dev/**'],
      rules: {
        'import/no-restricted-paths': ['error', {zones}],
        'no-console': 'error',
        'no-restricted-globals': ['error', 'fetch', ...MISSING_GLOBALS],
        'no-restricted-imports': ['error', ...NATIVE_LIBRARIES],
        'no-restricted-properties': ['error', ...MISSING_PROPERTIES],
        'no-restricted-syntax': ['error', ITERATOR_HELPERS],
      },
    },
    {
      files: ['src/{common,database,formats,rules,theme}/**'],
      rules: {
        'no-restricted-imports': ['error', ...NATIVE_LIBRARIES, ...REDUX],
      },
    },
    {
      files: ['src/services/**'],
      excludedFiles: ['*.test.js'],
      rules: {
        'no-restricted-globals': ['error', ...MISSING_GLOBALS],
        'no-restricted-imports': 'off',
      },
    },
    {
      files: ['dev/**', 'scripts/**', 'test/**', '*.test.js', '*.config.js'],
      env: {browser: true, node: true, jest: true},
    },
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
  ],
};
