import {rollDie} from './chance';
import {sum} from './sum';
import {signed} from './wording';

const DIE_SIDES = [2, 3, 4, 6, 8, 10, 12, 20, 100];
const MAX_DICE_IN_TERM = 100;
const MAX_EXPRESSION_LENGTH = 100;
const MAX_MODIFIER = 999999;

const DASHES = /[\u2010-\u2015\u2212]/g;
const EXPRESSION = /^\d*d\d+(?:[+-](?:\d*d)?\d+)*$/;
const PART = /([+-]?)(?:(\d*)d)?(\d+)/g;

/** Keyboards and typeset books have many dashes, and each means minus. */
export const plainDashes = text => text.replace(DASHES, '-');

const isRollable = ({count, sides}) =>
  count >= 1 && count <= MAX_DICE_IN_TERM && DIE_SIDES.includes(sides);

export const formatDice = ({terms, modifier}) => {
  const dice = terms
    .map(({count, sides, sign}) => `${signed(sign * count)}d${sides}`)
    .join('')
    .replace(/^\+/, '');
  return modifier === 0 ? dice : `${dice}${signed(modifier)}`;
};

/**
 * Gives `{terms: [{count, sides, sign}], modifier}`, where a sign is 1 or -1,
 * or null for an invalid expression.
 */
export const parseDice = text => {
  if (text.length > MAX_EXPRESSION_LENGTH) {
    return null;
  }
  const expression = plainDashes(text)
    .toLowerCase()
    .trim()
    .replace(/\s*([+-])\s*/g, '$1');
  if (!EXPRESSION.test(expression)) {
    return null;
  }

  const terms = [];
  const numbers = [];
  for (const [, symbol, count, number] of expression.matchAll(PART)) {
    const sign = symbol === '-' ? -1 : 1;
    if (count === undefined) {
      numbers.push(sign * Number(number));
    } else {
      terms.push({count: Number(count || 1), sides: Number(number), sign});
    }
  }
  const parsed = {terms, modifier: sum(numbers)};

  // The history keeps the written-out form, which must be valid to roll again.
  const isValid =
    terms.every(isRollable) &&
    sum(numbers.map(Math.abs)) <= MAX_MODIFIER &&
    formatDice(parsed).length <= MAX_EXPRESSION_LENGTH;
  return isValid ? parsed : null;
};

export const d20Plus = bonus => ({
  terms: [{count: 1, sides: 20, sign: 1}],
  modifier: bonus,
});

const hasOneD20 = terms =>
  sum(terms.filter(({sides}) => sides === 20).map(({count}) => count)) === 1;

const rollTerm = ({count, sides, sign}, random) =>
  Array.from({length: count}, () => ({
    sides,
    value: rollDie(sides, random),
    sign,
    isDropped: false,
  }));

const rollTwiceAndDropOne = (term, mode, random) => {
  const [first, second] = rollTerm({...term, count: 2}, random);
  const keepsFirst =
    mode === 'adv' ? first.value >= second.value : first.value <= second.value;
  return [
    {...first, isDropped: !keepsFirst},
    {...second, isDropped: keepsFirst},
  ];
};

/**
 * Gives `{expression, dice: [{sides, value, sign, isDropped}], modifier, total,
 * mode}`. A mode of 'adv' or 'dis' comes back as 'normal' unless the expression
 * has exactly one d20.
 */
export const rollDice = (parsed, wantedMode, random) => {
  const {terms, modifier} = parsed;
  const mode = hasOneD20(terms) ? wantedMode : 'normal';
  const dice = terms.flatMap(term =>
    term.sides === 20 && mode !== 'normal'
      ? rollTwiceAndDropOne(term, mode, random)
      : rollTerm(term, random),
  );
  const kept = dice.filter(die => !die.isDropped);
  const total = sum(kept.map(die => die.sign * die.value)) + modifier;
  return {expression: formatDice(parsed), dice, modifier, total, mode};
};
