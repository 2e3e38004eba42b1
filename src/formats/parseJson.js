import JSON5 from 'json5';
import Refusal from 'rules/Refusal';
import {MAX_DEPTH, TOO_DEEP} from './fileLimits';

const DEPTH_STEPS = {'[': 1, '{': 1, ']': -1, '}': -1};

// A parser would build millions of nested lists before anyone could refuse them.
const refuseIfTooDeep = text => {
  let depth = 0;
  let isInString = false;
  for (const [mark] of text.matchAll(/\\.|["[\]{}\n]/g)) {
    if (mark === '"') {
      isInString = !isInString;
    } else if (mark === '\n') {
      // A missing quote must not turn the rest of the file inside out.
      isInString = false;
    } else if (!isInString) {
      depth += DEPTH_STEPS[mark] ?? 0;
    }
    if (depth > MAX_DEPTH) {
      throw new Refusal(TOO_DEEP);
    }
  }
};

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

export const parseJson = text => {
  refuseIfTooDeep(text);
  try {
    return JSON.parse(text.trim());
  } catch ({message}) {
    if (/end of (JSON )?input|unterminated/i.test(message)) {
      throw cutOff(text);
    }
    return parseEdited(text);
  }
};
