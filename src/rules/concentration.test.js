import {after, effectsOn, fightOf, hit, player} from 'test/fights';
import {
  keepConcentration,
  loseConcentration,
  pendingConcentrationSave,
} from './concentration';
import {addEffect} from './effects';
import {dealDamage} from './hitPoints';
import {removeCombatant} from './roster';
import {nextTurn} from './turns';

const cast = (name, ownerId) => [
  addEffect,
  {ownerIds: [ownerId], name, rounds: 10, casterId: 'A'},
];
const damage = amount => [dealDamage, hit('A', amount)];

/** A concentrates on B's Bless. */
const blessed = (...steps) =>
  after(
    fightOf(player('A', 18, {maxHp: 99}), player('B', 12), player('C', 5)),
    cast('Bless', 'B'),
    ...steps,
  );

test.each([
  [1, 10],
  [21, 10],
  [23, 11],
  [50, 25],
])('%i damage calls for a save of DC %i', (amount, dc) => {
  expect(pendingConcentrationSave(blessed(damage(amount)))).toMatchObject({
    id: 'A',
    spell: 'Bless',
    dc,
  });
});

test("damage to the spell's target calls for no save", () => {
  expect(
    pendingConcentrationSave(blessed([dealDamage, hit('B', 5)])),
  ).toBeNull();
});

test('each hit calls for its own save', () => {
  expect(
    pendingConcentrationSave(
      blessed(damage(5), damage(30), [keepConcentration, {id: 'A'}]),
    ).dc,
  ).toBe(15);
});

test('an unanswered save lapses with the turn', () => {
  expect(pendingConcentrationSave(blessed(damage(5), nextTurn))).toBeNull();
});

test.each([
  ['fails the save', [loseConcentration, {id: 'A'}]],
  ['drops to 0 HP', damage(99)],
  ['is stunned', [addEffect, {ownerIds: ['A'], name: 'Stunned'}]],
  ['casts another such spell', cast('Haste', 'C')],
  ['leaves the fight', [removeCombatant, {id: 'A'}]],
])('a spell ends when its caster %s', (_, step) => {
  expect(effectsOn(blessed(step), 'B')).toEqual({});
});

test('the same spell on a second target is the same casting', () => {
  expect(effectsOn(blessed(cast('Bless', 'C')), 'B')).toEqual({Bless: 10});
});

test('a condition can be part of the spell at hand', () => {
  expect(effectsOn(blessed(cast('Charmed', 'B')), 'B')).toEqual({
    Bless: 10,
    Charmed: 10,
  });
});

test('a condition from another source outlasts the spell', () => {
  const net = [addEffect, {ownerIds: ['C'], name: 'Restrained', rounds: 2}];
  const fight = blessed(net, cast('Restrained', 'C'), [
    loseConcentration,
    {id: 'A'},
  ]);
  expect(effectsOn(fight, 'C')).toEqual({Restrained: 2});
});

test("one caster's spell outlasts another's of the same name", () => {
  const second = [addEffect, {ownerIds: ['B'], name: 'Bless', casterId: 'C'}];
  expect(
    effectsOn(blessed(second, [loseConcentration, {id: 'C'}]), 'B'),
  ).toEqual({Bless: 10});
});

test('a spell that has run out is no reason to end anything', () => {
  const brief = [
    addEffect,
    {ownerIds: ['B'], name: 'Haste', rounds: 1, casterId: 'A'},
  ];
  const fight = blessed(
    brief,
    nextTurn,
    cast('Charmed', 'C'),
    cast('Dominate Person', 'C'),
  );
  expect(effectsOn(fight, 'C')).toHaveProperty('Charmed');
});
