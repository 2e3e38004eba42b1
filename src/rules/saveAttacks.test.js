import monsters from 'assets/content/monsters.json';
import {statBlock} from 'test/statBlocks';
import {saveAttacksOf} from './saveAttacks';

const read = text =>
  saveAttacksOf(statBlock({actions: [{name: 'Cinders (Recharge 6)', text}]}));
const saveFor = damage =>
  `Each creature makes a DC 13 Dexterity saving throw, taking ${damage} on a failed save, or half as much on a success.`;

test('a breath has its save and every part of its damage', () => {
  expect(
    read(saveFor('7 (2d6) fire damage and 4 (1d8) thunder damage')),
  ).toMatchObject([
    {
      name: 'Cinders',
      save: 'DC 13 Dex',
      damage: [
        {dice: '2d6', type: 'fire'},
        {dice: '1d8', type: 'thunder'},
      ],
    },
  ]);
});

test.each([
  ['follows a hit', `+4 to hit. ${saveFor('7 (2d6) poison damage')}`],
  ['is a choice', saveFor('7 (2d6) fire damage or 9 (2d8) cold damage')],
  [
    'a save avoids altogether',
    'It must make a DC 13 Dexterity saving throw or take 7 (2d6) fire damage.',
  ],
])('damage that %s is no such attack', (_, text) => {
  expect(read(text)).toEqual([]);
});

test('every bundled true dragon has its breath', () => {
  const dragons = monsters.filter(({name}) =>
    /^(Young|Adult|Ancient) |Wyrmling$/.test(name),
  );
  expect(dragons.map(dragon => saveAttacksOf(dragon).length)).toEqual(
    Array(40).fill(1),
  );
});
