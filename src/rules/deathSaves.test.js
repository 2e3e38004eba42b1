import {seededRandom} from 'test/dice';
import {after, fightOf, hit, player} from 'test/fights';
import {downState, markDeathSave, rollDeathSave} from './deathSaves';
import {dealDamage, heal} from './hitPoints';

const down = () => fightOf(player('A', 1, {currentHp: 0}));
const outcome = (...steps) => after(down(), ...steps).combatants[0];
const success = [markDeathSave, {id: 'A', isSuccess: true}];
const failure = [markDeathSave, {id: 'A', isSuccess: false}];

test('three successes are stable', () => {
  expect(downState(outcome(success, failure, success, success))).toBe('Stable');
});

test('three failures are dead', () => {
  expect(downState(outcome(failure, success, failure, failure))).toBe('Dead');
});

test.each([
  [1, {deathFailures: 2}],
  [9, {deathFailures: 1}],
  [10, {deathSuccesses: 1}],
  [20, {currentHp: 1}],
])('a roll of %i gives %j', (face, expected) => {
  const random = seededRandom().willRoll(20, face);
  expect(
    rollDeathSave(down(), {id: 'A'}, {random}).fight.combatants[0],
  ).toMatchObject(expected);
});

test('damage while Down is a failure', () => {
  expect(outcome([dealDamage, hit('A', 3)]).deathFailures).toBe(1);
});

test('a critical hit while Down is two failures', () => {
  expect(
    outcome([dealDamage, {...hit('A', 3), isCritical: true}]).deathFailures,
  ).toBe(2);
});

test('damage starts a stable player dying afresh', () => {
  expect(
    outcome(failure, success, success, success, [dealDamage, hit('A', 3)]),
  ).toMatchObject({deathSuccesses: 0, deathFailures: 1});
});

test.each([
  [39, 'Dying'],
  [40, 'Dead'],
])('%i damage at 20 of 20 HP leaves a player %s', (amount, state) => {
  const [victim] = after(fightOf(player('A', 1)), [
    dealDamage,
    hit('A', amount),
  ]).combatants;
  expect(downState(victim)).toBe(state);
});

test('healing clears the saves', () => {
  expect(
    outcome(success, failure, [heal, {targets: [{id: 'A'}], amount: 1}]),
  ).toMatchObject({deathSuccesses: 0, deathFailures: 0});
});
