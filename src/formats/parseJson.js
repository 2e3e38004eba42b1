import JSON5 from 'json5';
import Refusal from 'rules/Refusal';
import {MAX_DEPTH, TOO_DEEP} from './fileLimits';

const isDeeperThan = (levels, value) =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 ||
    Object.values(value).some(child => isDeeperThan(levels - 1, child)));

const cutOff = text =>
  new Refusal(
    `This file is cut off: its JSON is unfinished at line ${
      text.trimEnd().split('\n').length
    }.`,
  );

// Hermes's JSON.parse doesn't say where a fault is. JSON5 is far slower, but it
// does, and it reads the trailing commas and comments that editing leaves.
const parseEdited = text => {
  try {
    return JSON5.parse(text);
  } catch ({message, lineNumber}) {
    throw message.includes('end of input')
      ? cutOff(text)
      : new Refusal(
          `This file's JSON is broken at line ${lineNumber}. Look there for a missing comma or bracket, or a missing or curly quote.`,
        );
  }
};

const parse = text => {
  try {
    return JSON.parse(text.trim());
  } catch (error) {
    if (error instanceof RangeError) {
      throw new Refusal(TOO_DEEP);
    }
    if (/end of (JSON )?input|unterminated/i.test(error.message)) {
      throw cutOff(text);
    }
    return parseEdited(text);
  }
};

export const parseJson = text => {
  const json = parse(text);
  if (isDeeperThan(MAX_DEPTH, json)) {
    throw new Refusal(TOO_DEEP);
  }
  return json;
};
