import {isDeepStrictEqual} from 'node:util';

/**
 * Applies `change` to the records that `name` picks: one name or a pattern.
 * A correction that changes nothing is out of date, and fails the build.
 */
export const correct = (records, name, change, label) => {
  const isPicked = record =>
    name instanceof RegExp ? name.test(record.name) : record.name === name;
  const corrected = records.map(record =>
    isPicked(record) ? change(record) : record,
  );
  if (isDeepStrictEqual(corrected, records)) {
    throw new Error(`This correction no longer matches: ${name}, ${label}`);
  }
  return corrected;
};

/** Applies a table of `[name, {field: right value}]`. */
export const correctFields = (records, table) => {
  let corrected = records;
  for (const [name, fields] of table) {
    for (const [field, value] of Object.entries(fields)) {
      const change = record => ({...record, [field]: value});
      corrected = correct(corrected, name, change, field);
    }
  }
  return corrected;
};

/** A copy of a record with `change` applied to every string in it. */
const mapStrings = (record, change) =>
  JSON.parse(JSON.stringify(record), (key, value) =>
    typeof value === 'string' ? change(value) : value,
  );

/** Applies a table of `[name, wrong, right]`. The last two go to `replaceAll`. */
export const correctWording = (records, table) => {
  let corrected = records;
  for (const [name, wrong, right] of table) {
    const change = record =>
      mapStrings(record, text => text.replaceAll(wrong, right));
    corrected = correct(corrected, name, change, `"${wrong}"`);
  }
  return corrected;
};
