import {seededRandom} from 'test/dice';
import {statBlock} from 'test/statBlocks';
import {attackDamage, rollAttack, toggleAttackOption} from './attackRoll';
import {attacksOf} from './attacks';

const attackThatDeals = hit =>
  attacksOf(
    statBlock({actions: [{name: 'Spear', text: `+4 to hit. Hit: ${hit}`}]}),
  )[0];

const roll = (hit, natural, ...d6s) => {
  const random = seededRandom()
    .willRoll(20, natural)
    .willRoll(6, ...d6s);
  return rollAttack(attackThatDeals(hit), 'normal', random);
};

const amountsWith = ({result}, ...toggled) =>
  attackDamage(toggled.reduce(toggleAttackOption, result)).map(
    ({amount}) => amount,
  );

const FLAMING = '1d6+2 piercing plus 1d6 fire';
const VERSATILE =
  '1d6 piercing, or 2d6 piercing with two hands, or 1 piercing if thrown, plus 1d6 fire';
const VENOMOUS =
  '1 piercing, and the target must make a DC 11 Constitution saving throw, taking 2d6 poison damage on a failed save, or half as much on a successful one.';

test('one roll gives the total to hit and every part of the damage', () => {
  expect(roll(FLAMING, 13, 3, 6).result).toEqual({
    name: 'Spear',
    mode: 'normal',
    natural: 13,
    toHit: 17,
    damage: [
      {amount: 5, type: 'piercing'},
      {amount: 6, type: 'fire'},
    ],
    options: [],
  });
});

test('the history gets the roll to hit and the certain damage, with labels', () => {
  const {rolls} = roll(VERSATILE, 13, 3, 6);
  expect(rolls.map(({label, total}) => [label, total])).toEqual([
    ['Spear to hit', 17],
    ['Spear piercing damage', 3],
    ['Spear fire damage', 6],
  ]);
});

test('a natural 20 doubles the dice and not the modifier', () => {
  expect(amountsWith(roll(FLAMING, 20, 1, 2, 3, 4))).toEqual([5, 7]);
});

test("a natural 20 doubles an alternative's dice too", () => {
  const rolled = roll('1 cold, or 1d6 cold if thrown', 20, 5, 6);
  expect(amountsWith(rolled, 0)).toEqual([11]);
});

test('a natural 20 leaves damage that depends on a save alone', () => {
  expect(amountsWith(roll(VENOMOUS, 20, 3, 4, 6, 6), 0)).toEqual([1, 7]);
});

test('a 20 dropped for disadvantage is no critical hit', () => {
  const random = seededRandom().willRoll(20, 20, 8);
  const {result, rolls} = rollAttack(attackThatDeals(FLAMING), 'dis', random);
  expect(result).toMatchObject({mode: 'dis', natural: 8, toHit: 12});
  expect(rolls[1].expression).toBe('1d6+2');
});

test('damage is never negative', () => {
  expect(amountsWith(roll('1d6-3 piercing', 10, 1))).toEqual([0]);
});

test('options start off', () => {
  expect(amountsWith(roll(VENOMOUS, 10, 3, 4))).toEqual([1]);
});

test('an alternative replaces the weapon and keeps the fire as rolled', () => {
  expect(amountsWith(roll(VERSATILE, 10, 2, 3, 5, 6), 0)).toEqual([11, 3]);
});

test('alternatives exclude each other', () => {
  expect(amountsWith(roll(VERSATILE, 10, 2, 3), 0, 1)).toEqual([1, 3]);
});

test('a second toggle turns an option off', () => {
  expect(amountsWith(roll(VERSATILE, 10, 2, 3), 0, 0)).toEqual([2, 3]);
});

test('extra damage stays on beside an alternative', () => {
  const hit = '1 cold, or 2 cold if thrown. If it is prone, it takes 3 fire.';
  expect(amountsWith(roll(hit, 10), 1, 0)).toEqual([2, 3]);
});

test('a save for half offers half the same roll in place of the whole', () => {
  const rolled = roll(VENOMOUS, 10, 3, 4);
  expect(rolled.result.options[1].label).toBe('Saved: half');
  expect(amountsWith(rolled, 0, 1)).toEqual([1, 3]);
});
