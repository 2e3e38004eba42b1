import fc from 'fast-check';
import {seededRandom} from 'test/dice';
import {d20Plus, formatDice, parseDice, rollDice} from './dice';

const roll = (text, mode, random) => rollDice(parseDice(text), mode, random);

const diceLikeText = fc.string({
  unit: fc.constantFrom(...'0126dD+-– .', 'd20', '+d6', '100', '\n'),
  maxLength: 8,
});

const term = fc.record({
  count: fc.integer({min: 1, max: 100}),
  sides: fc.constantFrom(2, 3, 4, 6, 8, 10, 12, 20, 100),
  sign: fc.constantFrom(1, -1),
});
const validDice = fc
  .tuple(term, fc.array(term, {maxLength: 4}), fc.integer({min: -99, max: 99}))
  .map(([first, others, modifier]) => ({
    terms: [{...first, sign: 1}, ...others],
    modifier,
  }));

describe('reading an expression', () => {
  test('dice become terms and numbers become one modifier', () => {
    expect(parseDice('1d8+3-2d6-1')).toEqual({
      terms: [
        {count: 1, sides: 8, sign: 1},
        {count: 2, sides: 6, sign: -1},
      ],
      modifier: 2,
    });
  });

  test.each([
    ['d20', '1d20'],
    ['100d100', '100d100'],
    ['1d8+2d6-1', '1d8+2d6-1'],
    ['1d20-1d4', '1d20-1d4'],
    [' 2D6 + 3 ', '2d6+3'],
    ['1d6 – 1', '1d6-1'],
    ['1d6—1', '1d6-1'],
    ['1d6\u00a0−\u00a01', '1d6-1'],
    ['1d6-0', '1d6'],
  ])('"%s" reads as %s', (text, expression) => {
    expect(formatDice(parseDice(text))).toBe(expression);
  });

  test.each([
    '',
    '2d7',
    '0d6',
    '101d6',
    '5',
    'd',
    '1d6+',
    '1d6++1',
    '-1d6',
    '1d6 2',
    '1 0d6',
    '1.5d6',
    '1d6d6',
    '1d6*2',
    '1d6+99999999999999999999',
  ])('"%s" is invalid', text => {
    expect(parseDice(text)).toBeNull();
  });

  test('an expression may have 100 characters and no more', () => {
    const longest = `1d20${'+1'.repeat(48)}`;
    expect(parseDice(longest).modifier).toBe(48);
    expect(parseDice(`${longest}0`)).toBeNull();
  });

  test('an expression too long to roll again once written out is invalid', () => {
    expect(parseDice(`d4${'+d4'.repeat(30)}`)).toBeNull();
  });

  test('any text is either invalid or reads the same when written out', () => {
    fc.assert(
      fc.property(fc.oneof(diceLikeText, fc.string({unit: 'binary'})), text => {
        const parsed = parseDice(text);
        expect(parsed && parseDice(formatDice(parsed))).toEqual(parsed);
      }),
    );
  });

  test('every valid expression is read back as it was written', () => {
    fc.assert(
      fc.property(validDice, parsed => {
        expect(parseDice(formatDice(parsed))).toEqual(parsed);
      }),
    );
  });

  test('a bonus becomes a d20 roll', () => {
    expect(formatDice(d20Plus(-1))).toBe('1d20-1');
  });
});

describe('rolling', () => {
  test('a roll keeps each die, the modifier and the total', () => {
    expect(roll('2d6+3', 'normal', seededRandom().willRoll(6, 2, 5))).toEqual({
      expression: '2d6+3',
      dice: [
        {sides: 6, value: 2, sign: 1, isDropped: false},
        {sides: 6, value: 5, sign: 1, isDropped: false},
      ],
      modifier: 3,
      total: 10,
      mode: 'normal',
    });
  });

  test('a subtracted die lowers the total', () => {
    const random = seededRandom().willRoll(20, 2).willRoll(4, 3);
    expect(roll('1d20-1d4', 'normal', random).total).toBe(-1);
  });

  test.each([
    ['adv', 22, [true, false]],
    ['dis', 9, [false, true]],
  ])('%s shows both d20s and counts one', (mode, total, dropped) => {
    const result = roll('1d20+5', mode, seededRandom().willRoll(20, 4, 17));
    expect(result).toMatchObject({mode, total});
    expect(result.dice.map(die => die.isDropped)).toEqual(dropped);
  });

  test('two equal d20s count once', () => {
    expect(roll('d20', 'adv', seededRandom().willRoll(20, 9, 9)).total).toBe(9);
  });

  test('advantage leaves the dice beside the d20 alone', () => {
    const {dice} = roll('1d20+1d4', 'adv', seededRandom());
    expect(dice.map(die => die.sides)).toEqual([20, 20, 4]);
  });

  test.each(['2d6', '2d20', '1d20+1d20'])(
    'advantage does not apply to %s',
    text => {
      const result = roll(text, 'adv', seededRandom());
      expect(result.mode).toBe('normal');
      expect(result.dice).toHaveLength(2);
    },
  );

  test('a total always equals its parts', () => {
    const modes = fc.constantFrom('normal', 'adv', 'dis');
    fc.assert(
      fc.property(validDice, modes, fc.integer(), (parsed, mode, seed) => {
        const {dice, total} = rollDice(parsed, mode, seededRandom(seed));
        const parts = dice
          .filter(die => !die.isDropped)
          .reduce((sum, die) => sum + die.sign * die.value, parsed.modifier);
        expect(total).toBe(parts);
      }),
    );
  });

  test('a die shows every one of its faces and no other', () => {
    const {dice} = roll('100d6', 'normal', seededRandom());
    expect(new Set(dice.map(die => die.value))).toEqual(
      new Set([1, 2, 3, 4, 5, 6]),
    );
  });
});
