const SOURCE_FOLDERS = [
  'assets',
  'common',
  'components',
  'database',
  'formats',
  'hooks',
  'navigation',
  'rules',
  'services',
  'store',
  'theme',
];

/** Folder aliases, shared by Babel, ESLint and the preview. */
module.exports = {
  ...Object.fromEntries(SOURCE_FOLDERS.map(name => [name, `./src/${name}`])),
  dev: './dev',
  test: './test',
};
