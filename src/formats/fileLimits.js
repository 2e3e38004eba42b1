/* global TextEncoder */
import {MAX_IMPORT_BYTES, MAX_IMPORT_RECORDS} from 'rules/limits';
import Refusal from 'rules/Refusal';
import {countOf} from 'rules/wording';

export const SIZE_LIMIT = `${MAX_IMPORT_BYTES / 1024 / 1024} MB`;
export const RECORD_LIMIT = countOf(MAX_IMPORT_RECORDS, 'record');
export const MAX_DEPTH = 32;

export const TOO_LARGE = `This file is too large. The limit is ${SIZE_LIMIT}.`;
export const TOO_DEEP = 'This file is nested too deeply to import.';
export const NOT_UTF8 =
  "This file isn't UTF-8 text. Choose a JSON or XML file saved as UTF-8.";

export const refuseIfTooMany = records => {
  if (records.length > MAX_IMPORT_RECORDS) {
    throw new Refusal(`This file is too long. The limit is ${RECORD_LIMIT}.`);
  }
};

export const isTooLarge = text =>
  text.length > MAX_IMPORT_BYTES ||
  new TextEncoder().encode(text).length > MAX_IMPORT_BYTES;
