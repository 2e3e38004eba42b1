import {ENTRY_KINDS} from 'rules/entries';
import {MAX_IMPORT_RECORDS} from 'rules/limits';
import Refusal from 'rules/Refusal';
import {wholeNumber} from './fields';
import {
  isTooLarge,
  RECORD_LIMIT,
  refuseIfTooMany,
  SIZE_LIMIT,
} from './fileLimits';

const FORMAT = 1;
const MAX_FILE_NAME_LETTERS = 50;

/** The lists in a backup. Each is also the name of a table. */
export const RECORD_KINDS = ['encounters', 'parties', ...ENTRY_KINDS];

/** An object with `valueFor(kind)` under each kind of record. */
export const byKind = valueFor =>
  Object.fromEntries(RECORD_KINDS.map(kind => [kind, valueFor(kind)]));

/** The file's text. A backup that import would refuse is no backup. */
export const writeBackup = (records, exportedAt) => {
  const lists = byKind(kind => records[kind] ?? []);
  const backup = {format: FORMAT, exportedAt, ...lists};
  const text = `${JSON.stringify(backup, null, 2)}\n`;
  if (
    Object.values(lists).flat().length > MAX_IMPORT_RECORDS ||
    isTooLarge(text)
  ) {
    throw new Refusal(
      `A backup holds at most ${SIZE_LIMIT} and ${RECORD_LIMIT}. Remove an imported source, then export again.`,
    );
  }
  return text;
};

/** The records in a backup, or null if this JSON isn't one. */
export const readBackup = json => {
  if (json.format === undefined) {
    if (RECORD_KINDS.some(kind => Array.isArray(json[kind]))) {
      throw new Refusal(
        `Unsupported file version: a backup starts with "format": ${FORMAT}.`,
      );
    }
    return null;
  }
  if (!wholeNumber(FORMAT, FORMAT).safeParse(json.format).success) {
    throw new Refusal('Unsupported file version');
  }
  return RECORD_KINDS.flatMap(kind => {
    const values = json[kind] ?? [];
    if (!Array.isArray(values)) {
      throw new Refusal(`"${kind}" must be a list, in square brackets.`);
    }
    refuseIfTooMany(values);
    return values.map(value => ({kind, value}));
  });
};

/** "Who's there?" gives "emberturn-who-s-there.json". */
export const fileNameFor = title => {
  const start = [...title.toLowerCase()].slice(0, MAX_FILE_NAME_LETTERS);
  const words = start.join('').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
  return `${['emberturn', ...words].join('-')}.json`;
};
