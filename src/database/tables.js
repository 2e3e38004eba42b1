import {crToNumber} from 'rules/challengeRating';
import {searchKey} from 'rules/search';

const same = value => value;

// How a value is stored, by its column's declared type.
const CODECS = {
  BOOLEAN: {encode: Number, decode: Boolean},
  JSON_TEXT: {encode: JSON.stringify, decode: JSON.parse},
};
const PLAIN = {encode: same, decode: same};

// Columns that exist for searching and sorting. Records never carry them.
const DERIVED = {
  searchName: record => searchKey(record.name),
  crValue: record => crToNumber(record.cr),
};

const encodeColumn = ({name, encode}, record) => {
  const value = DERIVED[name] ? DERIVED[name](record) : record[name];
  return value === undefined || value === null ? null : encode(value);
};

const quoted = columns => columns.map(({name}) => `"${name}"`);

// INSERT OR REPLACE would delete the row first, and its children with it.
const upsertSql = (table, columns) => {
  const updates = quoted(columns.filter(({name}) => name !== 'id')).map(
    name => `${name} = excluded.${name}`,
  );
  return `INSERT INTO ${table} (${quoted(columns).join(', ')})
    VALUES (${columns.map(() => '?').join(', ')})
    ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`;
};

/** Turns a table's records into rows and back, given its columns' names and types. */
export const describeTable = (table, declaredColumns) => {
  const columns = declaredColumns.map(({name, type}) => ({
    name,
    ...(CODECS[type] ?? PLAIN),
  }));
  const fields = columns.filter(({name}) => !DERIVED[name]);

  const toRecord = row => {
    const record = {};
    for (const {name, decode} of fields) {
      record[name] = row[name] === null ? null : decode(row[name]);
    }
    return record;
  };

  const patchStatement = ({id, ...values}) => {
    const changed = columns.filter(({name}) => name in values);
    const updates = quoted(changed).map(name => `${name} = ?`);
    return [
      `UPDATE ${table} SET ${updates.join(', ')} WHERE id = ?`,
      [[...changed.map(column => encodeColumn(column, values)), id]],
    ];
  };

  return {
    selectSql: `SELECT ${quoted(fields).join(', ')} FROM ${table}`,
    upsertSql: upsertSql(table, columns),
    toParams: record => columns.map(column => encodeColumn(column, record)),
    toRecord,
    patchStatement,
  };
};
