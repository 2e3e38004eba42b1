import {seededRandom} from 'test/dice';
import {after, fightOf, monster, player} from 'test/fights';
import {findCombatant} from './fight';
import {nextTurn, previousTurn} from './turns';
import {stepUse} from './uses';

const bossWith = use =>
  fightOf(
    player('A', 18),
    monster('Boss', 12, {
      uses: [{name: 'Roar', max: 3, left: 0, rolledRound: 0, ...use}],
    }),
  );
const RECHARGE = {kind: 'recharge', max: 1, rechargeOn: 5};

const left = fight => findCombatant(fight, 'Boss').uses[0].left;
const nextTurnRolling = (fight, face) =>
  nextTurn(fight, {}, {random: seededRandom().willRoll(6, face)}).fight;
const spend = [stepUse, {id: 'Boss', name: 'Roar', step: -1}];

test("legendary actions refill when their monster's turn starts", () => {
  expect(left(after(bossWith({kind: 'legendary'}), nextTurn))).toBe(3);
});

test('Previous turn takes that refill back', () => {
  expect(
    left(after(bossWith({kind: 'legendary', left: 1}), nextTurn, previousTurn)),
  ).toBe(1);
});

test('per-day uses count down and stay spent', () => {
  expect(left(after(bossWith({kind: 'day', left: 3}), spend, nextTurn))).toBe(
    2,
  );
});

test('an ability with no use left is refused', () => {
  expect(() => after(bossWith({kind: 'day'}), spend)).toThrow(
    'Roar: none left',
  );
});

test.each([
  [4, 0],
  [5, 1],
])('Recharge 5-6 rolling %i has %i left', (face, expected) => {
  expect(left(nextTurnRolling(bossWith(RECHARGE), face))).toBe(expected);
});

test('stepping back and forth earns no second recharge roll', () => {
  const failed = nextTurnRolling(bossWith(RECHARGE), 1);
  expect(left(nextTurnRolling(after(failed, previousTurn), 6))).toBe(0);
});
