import {limitOf} from './features';

const MAX_SPELLS = 200;
const MAX_SPELL_NAME_LENGTH = 50;

const HEADING =
  /(?:at[ -]will|constant|cantrips?|(\d\d? ?\/ ?(?:day|rest|week))(?: each)?|\d(?:st|nd|rd|th)(?:[ -]level)?)(?: \([^()\n]{1,30}\))? {0,3}:/gi;
const CASTS =
  /\bcasts? (?:the )?([^.:\n]{1,150}?)(?: spell)?(?:,? {1,3}(?:requiring|using|at will|on|in response)\b|\.)/gi;
const NOTES = /\([^()]*\)/g;
const LAST_AND = /(?<=, {1,3})(?:and|or) /g;
const NOT_A_NAME = /\b(?:spells?|following)\b/i;

// Blanking, unlike removing, keeps every name at its place in the text.
const blank = (text, pattern) =>
  text.replace(pattern, found => ' '.repeat(found.length));

const namesIn = (list, offset, limit) =>
  [
    ...blank(list, NOTES)
      .split('.')[0]
      .matchAll(/[^,; ][^,;]*/g),
  ]
    .map(match => ({
      name: match[0].split(/[(\d]/)[0].trimEnd(),
      start: offset + match.index,
      limit,
    }))
    .filter(({name}) => name && name.length <= MAX_SPELL_NAME_LENGTH);

const underHeadings = text =>
  [...text.matchAll(HEADING)].flatMap((heading, index, headings) => {
    const start = heading.index + heading[0].length;
    const [line] = text.slice(start, headings[index + 1]?.index).split('\n');
    const list = blank(line, LAST_AND);
    return namesIn(list, start, limitOf(heading[1] ?? ''));
  });

// "Detect evil and good" is one spell and "sleep and fly" is two, so a sentence
// gives both readings.
const inSentences = text =>
  [...blank(text, NOTES).matchAll(CASTS)]
    .filter(([, list]) => !NOT_A_NAME.test(list))
    .flatMap(match => {
      const start = match.index + match[0].indexOf(match[1], 'cast'.length);
      const list = blank(match[1], LAST_AND);
      const split = list.replace(/ (?:and|or) /g, word =>
        ','.padEnd(word.length),
      );
      return [...new Set([list, split])].flatMap(reading =>
        namesIn(reading, start, null),
      );
    });

/**
 * The spells that a text lists, as `{name, start, limit}` in reading order.
 * `limit` is that of a "3/day each:" line, or null.
 */
export const listedSpells = markdown => {
  const text = blank(markdown, /[*_\\•†\r\u00a0]/g);
  return [...underHeadings(text), ...inSentences(text)]
    .slice(0, MAX_SPELLS)
    .sort((a, b) => a.start - b.start);
};
