import {statBlock} from 'test/statBlocks';
import {attacksOf} from './attacks';

const read = (text, name = 'Strike') =>
  attacksOf(statBlock({actions: [{name, text}]}))[0];

const onHit = text =>
  read(`Melee Weapon Attack: +4 to hit, reach 5 ft., one target. Hit: ${text}`);

const brief = damage =>
  damage.map(({dice, flat, type}) => `${dice ?? flat} ${type}`).join(', ');

const SLASH = '7 (1d8 + 3) slashing damage';
const FIRE = '7 (2d6) fire damage';

test('an attack has a name, a bonus and every part of its damage', () => {
  expect(onHit(`1 piercing damage plus ${FIRE}.`)).toEqual({
    name: 'Strike',
    bonus: 4,
    damage: [
      {dice: null, flat: 1, type: 'piercing'},
      {dice: '2d6', flat: 0, type: 'fire'},
    ],
    options: [],
  });
});

test('the name loses its use limit', () => {
  expect(read('+5 to hit', 'Web (Recharge 5–6)').name).toBe('Web');
});

test('an attack is found in any list of features', () => {
  const monster = statBlock({reactions: [{name: 'Snap', text: '+1 to hit'}]});
  expect(attacksOf(monster)).toHaveLength(1);
});

test.each([
  'It makes two attacks.',
  `Each creature must make a DC 13 Dexterity saving throw, taking ${FIRE}.`,
  'It casts with Wisdom (spell save DC 12, +4 to hit with spell attacks).',
  `${'The lair stirs. '.repeat(9)}Each spirit has +8 to hit and does ${FIRE}.`,
])('this is no attack: %s', text => {
  expect(read(text)).toBeUndefined();
});

test.each([
  [
    '_Melee Attack Roll:_ +4, reach 5 ft. _Hit:_ 5 (1d6 + 2) Cold damage.',
    4,
    '1d6+2 cold',
  ],
  ['**−1** to hit. *Hit*: 1 (1d4 — 1) cold damage.', -1, '1d4-1 cold'],
  ['Attack:+ 15 to hit. Hit: 6 (1 d6 + 3) cold damage.', 15, '1d6+3 cold'],
  ['+5 to hit, 2d6+3 cold + 1d4 fire', 5, '2d6+3 cold, 1d4 fire'],
  ['+5 to hit, reach 5 ft., one target. 1d6+2 (5) cold', 5, '1d6+2 cold'],
  ['+5 to hit, reach 5 ft. 1d6 cold damage', 5, '1d6 cold'],
  ['+0 to hit, 1d8', 0, '1d8 null'],
  ['+2 to hit. Hit: 3 (1d5) cold damage.', 2, '3 cold'],
])('"%s" reads as meant', (text, bonus, damage) => {
  const attack = read(text);
  expect([attack.bonus, brief(attack.damage)]).toEqual([bonus, damage]);
});

test.each([
  `${SLASH} and ${FIRE}.`,
  `${SLASH}, plus an extra ${FIRE}, and the target must succeed on a DC 9 Strength saving throw or fall prone.`,
  `${SLASH}. The target also takes ${FIRE}.`,
])('both parts are certain in: %s', text => {
  expect(brief(onHit(text).damage)).toBe('1d8+3 slashing, 2d6 fire');
});

test.each([
  ` plus ${FIRE} at the start of each of its turns.`,
  ` and the target takes ${FIRE} at the end of its next turn.`,
  `, and it must succeed on a DC 9 Strength saving throw or take ${FIRE} every 10 minutes.`,
  `. While swallowed, it takes ${FIRE} plus ${FIRE} at the start of each turn.`,
  '. Dealing 5 slashing damage to the net frees it.',
  ', and its hit point maximum drops by 5 (1d10).',
  ' plus 2 (1d4) Charisma damage.',
  ', and the target is stunned for 1d4 rounds.',
])('"…%s" is no part of the hit', text => {
  const attack = onHit(SLASH + text);
  expect(brief(attack.damage)).toBe('1d8+3 slashing');
  expect(attack.options).toEqual([]);
});
