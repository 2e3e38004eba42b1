import monsters from 'assets/content/monsters.json';
import {seededRandom} from 'test/dice';
import {after, fightOf, monster, player, toolsWith} from 'test/fights';
import {addMonsters, editCombatant, removeCombatant} from './roster';
import {nextTurn} from './turns';

const goblin = monsters.find(({name}) => name === 'Goblin');
const addGoblins = count => [addMonsters, {monster: goblin, count}];
const names = fight => fight.combatants.map(({displayName}) => displayName);

const rolledHp = (hitDice, ...faces) => {
  const input = {monster: {...goblin, hitDice}, count: 1, rollHitPoints: true};
  const tools = toolsWith(seededRandom().willRoll(6, ...faces));
  return addMonsters(fightOf(), input, tools).fight.combatants[0].maxHp;
};

test('a monster brings its own figures', () => {
  expect(after(fightOf(), addGoblins(1)).combatants).toMatchObject([
    {displayName: 'Goblin', currentHp: 7, maxHp: 7, ac: 15, dexMod: 2, xp: 50},
  ]);
});

test('a second of a kind is numbered after the first', () => {
  expect(names(after(fightOf(), addGoblins(1), addGoblins(2)))).toEqual([
    'Goblin',
    'Goblin 2',
    'Goblin 3',
  ]);
});

test('rolled HP come from the hit dice', () => {
  expect(rolledHp('2d6+1', 6, 5)).toBe(12);
});

test('rolled HP are at least 1', () => {
  expect(rolledHp('1d6-3', 1)).toBe(1);
});

test('a monster with no hit dice keeps its listed HP', () => {
  expect(rolledHp('')).toBe(7);
});

test.each([501, 1e12])('a fight refuses %i combatants', count => {
  expect(() => after(fightOf(), addGoblins(count))).toThrow(
    'at most 500 combatants',
  );
});

test.each([
  [20, 30, 30],
  [12, 30, 12],
  [12, 8, 8],
])(
  'at %i of 20 HP, a new maximum of %i leaves %i',
  (currentHp, maxHp, expected) => {
    const fight = after(fightOf(player('A', 1, {currentHp})), [
      editCombatant,
      {id: 'A', maxHp},
    ]);
    expect(fight.combatants[0].currentHp).toBe(expected);
  },
);

test('the last one standing hands the turn on when removed', () => {
  const fight = fightOf(monster('A', 9, {defeated: true}), player('B', 1));
  expect(after(fight, nextTurn, [removeCombatant, {id: 'B'}]).activeId).toBe(
    'A',
  );
});
