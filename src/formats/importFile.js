import {MAX_NAME_LENGTH} from 'rules/limits';
import Refusal from 'rules/Refusal';
import {byKind, readBackup} from './backupFile';
import {encounterSchema, partySchema} from './encounterSchemas';
import {ENTRY_SCHEMAS} from './entrySchemas';
import {requiredText} from './fields';
import {isTooLarge, NOT_UTF8, refuseIfTooMany, TOO_LARGE} from './fileLimits';
import {readFightClub} from './otherTools/fightClub';
import {readImprovedInitiative} from './otherTools/improvedInitiative';
import {readOpen5e} from './otherTools/open5e';
import {sourceFromFileName} from './otherTools/sources';
import {parseJson} from './parseJson';
import {parseXml} from './parseXml';

/**
 * What a reader finds in a file. A reader gives null for another format's file.
 * @typedef {object} Found
 * @property {string} kind One of RECORD_KINDS.
 * @property {unknown} value The record as the file has it.
 * @property {string} [name] Its name, unless that is `value.name`.
 * @property {object} [translator] A schema that puts it in our own field names.
 */

const SCHEMAS = {
  encounters: encounterSchema,
  parties: partySchema,
  ...ENTRY_SCHEMAS,
};
const NOUNS = {
  encounters: 'Encounter',
  parties: 'Party',
  monsters: 'Monster',
  spells: 'Spell',
  items: 'Item',
};
const UNKNOWN_FORMAT =
  "This file isn't in a format that Emberturn reads: an Emberturn backup, Open5e v1 JSON, Fight Club 5 or Game Master 5 XML, or Improved Initiative JSON.";

const nameSchema = requiredText(MAX_NAME_LENGTH);

/** @returns {Found[] | null} */
const findRecords = ({name, text}) => {
  const fileSource = sourceFromFileName(name);
  const opening = text.trimStart().charAt(0);
  if (opening === '<') {
    // XML is slow to parse, so its records are counted first.
    refuseIfTooMany(text.match(/<(monster|spell|item)\b/g) ?? []);
    return readFightClub(parseXml(text), fileSource);
  }
  if (['{', '[', '/'].includes(opening)) {
    const json = parseJson(text);
    refuseIfTooMany(Array.isArray(json) ? json : []);
    return (
      readBackup(json) ??
      readOpen5e(json, fileSource) ??
      readImprovedInitiative(json, fileSource)
    );
  }
  return null;
};

/** The path ['party', 1, 'level'] reads "party 2 level". */
const describeIssue = ({path, message}) =>
  [...path.map(key => (typeof key === 'number' ? key + 1 : key)), message].join(
    ' ',
  );

const validate = ({kind, value, name = value?.name, translator}, number) => {
  const {data: ours = value, error: misread} =
    translator?.safeParse(value) ?? {};
  const {data, error} = misread
    ? {error: misread}
    : SCHEMAS[kind].safeParse(ours);
  const title = nameSchema.safeParse(name).data;
  return {
    label: `${NOUNS[kind]} ${number}${title ? ` (${title})` : ''}`,
    record: data,
    fault: error && describeIssue(error.issues[0]),
  };
};

/**
 * Reads a file of any known format. Gives, by kind, a list of `{label, record}`
 * with `{label, fault}` in place of each invalid record. A fault of the whole
 * file is a Refusal.
 */
export const readImportFile = file => {
  if (isTooLarge(file.text)) {
    throw new Refusal(TOO_LARGE);
  }
  if (file.text.trim() === '') {
    throw new Refusal('This file is empty.');
  }
  if (file.text.includes('\0')) {
    throw new Refusal(NOT_UTF8);
  }
  const found = findRecords(file);
  if (!found) {
    throw new Refusal(UNKNOWN_FORMAT);
  }
  refuseIfTooMany(found);
  return byKind(kind =>
    found
      .filter(each => each.kind === kind)
      .map((each, index) => validate(each, index + 1)),
  );
};
