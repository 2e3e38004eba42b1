import {formatDice, parseDice} from '../dice';
import {DAMAGE_TYPES, typesNamedIn} from './damageTypes';

const TYPE = `(?:${DAMAGE_TYPES.join('|')})\\b`;
const DICE = '\\d*d\\d+(?: ?[+-] ?(?:\\d*d)?\\d+\\b(?! ?\\(\\d*d))*';
const AVERAGE_FIRST = '(\\d{1,4})\\b(?: ?\\(([\\dd +-]+)\\))?';
const DICE_FIRST = `(${DICE})(?: \\(\\d+\\))?`;
const MENTION = new RegExp(
  `\\b(?:${DICE_FIRST}|${AVERAGE_FIRST})(?: points of)?(?: (?:non)?magical)?` +
    `( ${TYPE}(?:(?:,|,? or) ${TYPE})*)?( damage)?`,
  'gi',
);

// Tells "1d6 + 2 if thrown" from "1d4 rounds" and "1d4 Strength damage".
const NO_UNIT = /^(?:$| ?[.,;(+]| (?:plus|and|or|if|when|with|in|at)\b)/i;

const ONLY_AND = /^ ?,? ?(?:plus|and|\+|,) ?(?:an? )?(?:extra |additional )?$/i;

const readMention = (match, text) => {
  const [whole, loneDice, average, bracketedDice, typeList, noun] = match;
  const end = match.index + whole.length;
  const parsed = parseDice(
    (loneDice ?? bracketedDice ?? '').replace(/ d/i, 'd'),
  );
  const isNamedDamage = Boolean(typeList || noun);
  const isDamage = parsed
    ? isNamedDamage || NO_UNIT.test(text.slice(end))
    : isNamedDamage && average !== undefined;
  if (!isDamage) {
    return null;
  }
  const [type = null, ...otherTypes] = typesNamedIn(typeList ?? '');
  const part = parsed
    ? {dice: formatDice(parsed), flat: 0, type}
    : {dice: null, flat: Number(average), type};
  return {part, otherTypes, start: match.index, end};
};

/**
 * Each amount of damage in plain text, with the words around it:
 * - `part` is `{dice, flat, type}`, and `otherTypes` holds the thunder of
 *   "lightning or thunder damage".
 * - `before` and `after` run to the neighbouring amounts, and `allBefore` from
 *   the start of the text.
 * - `isJoined` tells that only "plus" or the like follows the amount before, and
 *   `afterJoined` is the text after the last amount that is joined on.
 */
export const damageMentions = text => {
  const mentions = [...text.matchAll(MENTION)]
    .map(match => readMention(match, text))
    .filter(Boolean)
    .map(({part, otherTypes, start, end}, index, all) => {
      const before = text.slice(all[index - 1]?.end ?? 0, start);
      return {
        part,
        otherTypes,
        before,
        after: text.slice(end, all[index + 1]?.start),
        allBefore: text.slice(0, start),
        isJoined: ONLY_AND.test(before),
      };
    });
  return mentions.map((mention, index) => ({
    ...mention,
    afterJoined:
      mentions.slice(index).find(({after}) => !ONLY_AND.test(after))?.after ??
      '',
  }));
};
