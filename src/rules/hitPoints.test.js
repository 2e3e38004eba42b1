import {after, fightOf, hit, monster, player} from 'test/fights';
import {isDown} from './deathSaves';
import {dealDamage, grantTempHp, heal} from './hitPoints';

const damage = amount => [dealDamage, hit('A', amount)];
const healing = amount => [heal, {targets: [{id: 'A'}], amount}];
const tempHp = amount => [grantTempHp, {targets: [{id: 'A'}], amount}];
const outcome = (combatant, ...steps) =>
  after(fightOf(combatant), ...steps).combatants[0];

test('damage uses up temporary HP first', () => {
  expect(outcome(player('A', 1), tempHp(5), damage(8))).toMatchObject({
    tempHp: 0,
    currentHp: 17,
  });
});

test('a grant of temporary HP replaces the old amount', () => {
  expect(outcome(player('A', 1), tempHp(9), tempHp(4)).tempHp).toBe(4);
});

test('healing never restores temporary HP', () => {
  expect(outcome(player('A', 1), tempHp(5), damage(8), healing(8)).tempHp).toBe(
    0,
  );
});

test('healing stops at the maximum', () => {
  expect(outcome(player('A', 1), damage(3), healing(50)).currentHp).toBe(20);
});

test('a monster at 0 HP is defeated', () => {
  expect(outcome(monster('A', 1), damage(25))).toMatchObject({
    currentHp: 0,
    defeated: true,
  });
});

test('healing from 0 clears defeated', () => {
  expect(outcome(monster('A', 1), damage(25), healing(2))).toMatchObject({
    currentHp: 2,
    defeated: false,
  });
});

test('healing a monster that surrendered leaves it defeated', () => {
  expect(
    outcome(monster('A', 1, {currentHp: 4, defeated: true}), healing(2))
      .defeated,
  ).toBe(true);
});

test('a player at 0 HP is Down', () => {
  expect(isDown(outcome(player('A', 1), damage(20)))).toBe(true);
});

test('a player whose HP are not tracked is never Down', () => {
  expect(isDown(outcome(player('A', 1, {maxHp: null}), damage(99)))).toBe(
    false,
  );
});

test('the log groups targets that took the same damage', () => {
  const fight = fightOf(monster('A', 3), monster('B', 2), monster('C', 1));
  const targets = [{id: 'A'}, {id: 'B', saved: true}, {id: 'C'}];
  expect(dealDamage(fight, {...hit('A', 9), targets}).label).toBe(
    'A and C took 9 damage; B took 4 damage',
  );
});

test('the log gives what healing really restored', () => {
  const fight = fightOf(player('A', 1, {currentHp: 17}));
  expect(heal(fight, {targets: [{id: 'A'}], amount: 9}).label).toBe(
    'A regained 3 HP',
  );
});
