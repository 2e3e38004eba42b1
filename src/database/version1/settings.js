export default [
  // One row a setting: id is its name.
  'CREATE TABLE settings (id TEXT PRIMARY KEY NOT NULL, value JSON_TEXT)',
];
