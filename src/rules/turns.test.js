import {after, fightOf, monster, player, threePlayers} from 'test/fights';
import {activeCombatant} from './fight';
import {setInitiative} from './initiative';
import {hasPreviousTurn, nextTurn, previousTurn} from './turns';

const turnOf = fight => [fight.round, activeCombatant(fight).id];
const defeated = (name, initiative) =>
  monster(name, initiative, {defeated: true});

test('passing the last combatant starts a new round at the top', () => {
  expect(turnOf(after(threePlayers(), nextTurn, nextTurn, nextTurn))).toEqual([
    2,
    'A',
  ]);
});

test("until the first Next turn, the turn is the top row's", () => {
  expect(
    turnOf(after(threePlayers(), [setInitiative, {id: 'C', initiative: 25}])),
  ).toEqual([1, 'C']);
});

test('after the first Next turn, a change of order leaves the turn alone', () => {
  expect(
    turnOf(
      after(threePlayers(), nextTurn, [
        setInitiative,
        {id: 'C', initiative: 25},
      ]),
    ),
  ).toEqual([1, 'B']);
});

test('a defeated monster is skipped', () => {
  const fight = fightOf(player('A', 18), defeated('B', 12), player('C', 5));
  expect(turnOf(after(fight, nextTurn))).toEqual([1, 'C']);
});

test('a Down player keeps their turn', () => {
  const fight = fightOf(player('A', 18), player('B', 12, {currentHp: 0}));
  expect(turnOf(after(fight, nextTurn))).toEqual([1, 'B']);
});

test('the turn still moves when everyone is defeated', () => {
  expect(
    turnOf(after(fightOf(defeated('A', 18), defeated('B', 12)), nextTurn)),
  ).toEqual([1, 'B']);
});

test('Previous turn steps back over the start of a round', () => {
  expect(
    turnOf(after(threePlayers(), nextTurn, nextTurn, nextTurn, previousTurn)),
  ).toEqual([1, 'C']);
});

test('the first turn of round 1 has no turn before it', () => {
  expect(hasPreviousTurn(threePlayers())).toBe(false);
});

test('a Previous turn tapped once too often is refused', () => {
  expect(() =>
    after(threePlayers(), nextTurn, previousTurn, previousTurn),
  ).toThrow('This is the first turn');
});
