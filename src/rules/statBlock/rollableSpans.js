import {d20Plus, formatDice, parseDice, plainDashes} from '../dice';
import {markRanges, textOf} from './spans';

const DICE = /\b\d{0,3}d\d{1,3}(?: ?[+-] ?(?:\d{0,3}d)?\d{1,4}){0,8}\b/;
const BEFORE_TO_HIT = /[+-] ?\d\d?(?= to hit\b)/;
const AFTER_ATTACK_ROLL = /(?<=attack roll: {0,2})[+-]\d\d?\b/;
const DICE_OR_ATTACK_BONUS = new RegExp(
  [DICE, BEFORE_TO_HIT, AFTER_ATTACK_ROLL].map(({source}) => source).join('|'),
  'gi',
);
const BONUS = /[+-] ?\d\d?\b/g;

const diceFor = text =>
  /^[+-]/.test(text) ? d20Plus(Number(text.replace(' ', ''))) : parseDice(text);

const markRolls = (spans, pattern) => {
  const text = plainDashes(textOf(spans)).replaceAll('\u00a0', ' ');
  const ranges = [...text.matchAll(pattern)].flatMap(match => {
    const dice = diceFor(match[0]);
    const end = match.index + match[0].length;
    return dice
      ? [{start: match.index, end, mark: {roll: formatDice(dice)}}]
      : [];
  });
  return markRanges(spans, ranges);
};

export const markDiceAndAttacks = spans =>
  markRolls(spans, DICE_OR_ATTACK_BONUS);

export const markBonuses = spans => markRolls(spans, BONUS);
