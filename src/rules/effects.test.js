import {
  after,
  effectsOn,
  fightOf,
  monster,
  player,
  threePlayers,
} from 'test/fights';
import {addEffect, endedNotice, shownEffects} from './effects';
import {setInitiative} from './initiative';
import {removeCombatant} from './roster';
import {nextTurn, previousTurn} from './turns';

const poison = (id, rounds, options) => [
  addEffect,
  {ownerIds: [id], name: 'Poisoned', rounds, ...options},
];
const roundsOn = (id, ...steps) =>
  effectsOn(after(threePlayers(), ...steps), id).Poisoned;

test("an effect counts down when its owner's turn starts", () => {
  expect(roundsOn('C', poison('C', 3), nextTurn)).toBe(3);
  expect(roundsOn('C', poison('C', 3), nextTurn, nextTurn)).toBe(2);
});

test('an effect with no duration never counts down', () => {
  expect(roundsOn('B', poison('B', null), nextTurn)).toBeNull();
});

test('an effect counts once a round, even if its owner comes up twice', () => {
  const moveLast = [setInitiative, {id: 'B', initiative: 1}];
  expect(
    roundsOn('B', poison('B', 3), nextTurn, nextTurn, moveLast, nextTurn),
  ).toBe(2);
});

test("a skipped monster's effects still count down", () => {
  const fight = fightOf(
    player('A', 18),
    monster('B', 12, {defeated: true}),
    player('C', 5),
  );
  expect(effectsOn(after(fight, poison('B', 3), nextTurn), 'B')).toEqual({
    Poisoned: 2,
  });
});

test("an effect can count down at the end of its owner's turn", () => {
  const atEnd = poison('B', 3, {countsAt: 'end'});
  expect(roundsOn('B', atEnd, nextTurn)).toBe(3);
  expect(roundsOn('B', atEnd, nextTurn, nextTurn)).toBe(2);
});

test('"until the end of your next turn" outlasts the turn it began in', () => {
  expect(
    roundsOn('B', nextTurn, poison('B', 1, {countsAt: 'end'}), nextTurn),
  ).toBe(1);
});

test("an effect can count down on another combatant's turn", () => {
  const onTurnOfC = poison('B', 3, {turnOfId: 'C'});
  expect(roundsOn('B', onTurnOfC, nextTurn)).toBe(3);
  expect(roundsOn('B', onTurnOfC, nextTurn, nextTurn)).toBe(2);
});

test("when that combatant leaves, it counts on its owner's turn", () => {
  expect(
    roundsOn(
      'B',
      poison('B', 3, {turnOfId: 'C'}),
      [removeCombatant, {id: 'C'}],
      nextTurn,
    ),
  ).toBe(2);
});

test('Previous turn revives what expired', () => {
  expect(roundsOn('B', poison('B', 1), nextTurn, previousTurn)).toBe(1);
});

test('Previous turn never makes an effect longer than it was given', () => {
  expect(roundsOn('B', nextTurn, poison('B', 3), previousTurn)).toBe(3);
});

test('stepping back and forth costs an effect nothing', () => {
  expect(roundsOn('B', nextTurn, poison('B', 3), previousTurn, nextTurn)).toBe(
    3,
  );
});

test.each([
  [2, 5, 5],
  [5, 2, 5],
  [null, 2, null],
])(
  'a condition for %p rounds and again for %p lasts %p',
  (first, second, rounds) => {
    const [{effects}] = after(
      threePlayers(),
      poison('A', first),
      poison('A', second, {name: 'poisoned'}),
    ).combatants;
    expect(effects).toMatchObject([{name: 'Poisoned', roundsLeft: rounds}]);
  },
);

test('one notice names everything that ended', () => {
  const before = after(
    threePlayers(),
    poison('B', 1, {name: 'Bless'}),
    poison('B', 1),
  );
  expect(endedNotice(before, after(before, nextTurn))).toBe(
    'Bless and Poisoned ended for B',
  );
});

test('an effect that only counted down gets no notice', () => {
  const before = after(threePlayers(), poison('B', 2));
  expect(endedNotice(before, after(before, nextTurn))).toBeNull();
});

test('a condition from two sources is one chip with the longer duration', () => {
  const [victim] = after(
    threePlayers(),
    poison('A', 2),
    poison('A', 5, {casterId: 'B'}),
  ).combatants;
  expect(shownEffects(victim)).toMatchObject([{roundsLeft: 5}]);
});
