import {seededRandom} from 'test/dice';
import {fightOf, monster, player} from 'test/fights';
import {rollInitiative} from './initiative';

const orderOf = (...combatants) =>
  fightOf(...combatants).combatants.map(({id}) => id);

const roll = (fight, byKind, ...faces) => {
  const random = seededRandom().willRoll(20, ...faces);
  const {combatants} = rollInitiative(fight, {byKind}, {random}).fight;
  return Object.fromEntries(
    combatants.map(({id, initiative}) => [id, initiative]),
  );
};

const goblin = (name, initiative = null) =>
  monster(name, initiative, {refId: 'goblin', dexMod: 2});

test('a tie goes to the higher Dex modifier', () => {
  expect(
    orderOf(player('A', 15, {dexMod: 1}), player('B', 15, {dexMod: 2})),
  ).toEqual(['B', 'A']);
});

test('a full tie goes by name, whatever its case or accents', () => {
  expect(orderOf(player('Zed', 9), player('Élan', 9), player('bo', 9))).toEqual(
    ['bo', 'Élan', 'Zed'],
  );
});

test('Goblin 2 sorts before Goblin 10', () => {
  expect(orderOf(goblin('Goblin 10'), goblin('Goblin 2'))).toEqual([
    'Goblin 2',
    'Goblin 10',
  ]);
});

test('no initiative sorts after zero and negatives', () => {
  expect(orderOf(player('A', null), player('B', -2), player('C', 0))).toEqual([
    'C',
    'B',
    'A',
  ]);
});

test('a monster rolls d20 plus its Dex modifier', () => {
  expect(roll(fightOf(goblin('A'), goblin('B')), false, 13, 4)).toEqual({
    A: 15,
    B: 6,
  });
});

test('rolling leaves players and typed values alone', () => {
  expect(roll(fightOf(goblin('A', 0), player('B', null)), false, 13)).toEqual({
    A: 0,
    B: null,
  });
});

test('rolling by kind gives every goblin one roll', () => {
  expect(
    roll(fightOf(goblin('A'), goblin('B'), monster('C', null)), true, 13, 4),
  ).toEqual({A: 15, B: 15, C: 4});
});

test('rolling by kind puts a latecomer with its kind', () => {
  expect(roll(fightOf(goblin('A', 7), goblin('B')), true, 13)).toEqual({
    A: 7,
    B: 7,
  });
});
