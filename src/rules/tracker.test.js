import {after, effectsOn} from 'test/fights';
import {addEffect} from './effects';
import {TRACKER_ID, resetRounds, trackerFight} from './tracker';
import {nextTurn, previousTurn} from './turns';

const bless = rounds => [
  addEffect,
  {ownerIds: [TRACKER_ID], name: 'Bless', rounds},
];
const effectsAfter = (...steps) =>
  effectsOn(after(trackerFight({}), ...steps), TRACKER_ID);

test('Reset keeps the rounds that a live effect has left', () => {
  expect(effectsAfter(bless(5), nextTurn, nextTurn, resetRounds)).toEqual({
    Bless: 3,
  });
});

test('effects go on counting down after Reset', () => {
  expect(
    effectsAfter(bless(5), nextTurn, nextTurn, resetRounds, nextTurn),
  ).toEqual({Bless: 2});
});

test('what ended before Reset is never revived', () => {
  expect(
    effectsAfter(bless(1), nextTurn, resetRounds, nextTurn, previousTurn),
  ).toEqual({});
});
