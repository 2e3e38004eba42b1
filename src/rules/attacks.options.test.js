import {statBlock} from 'test/statBlocks';
import {attacksOf} from './attacks';

const read = text =>
  attacksOf(statBlock({actions: [{name: 'Strike', text}]}))[0];

const onHit = text =>
  read(`Melee Weapon Attack: +4 to hit, reach 5 ft., one target. Hit: ${text}`);

const brief = damage =>
  damage.map(({dice, flat, type}) => `${dice ?? flat} ${type}`).join(', ');

const briefOptions = ({options}) =>
  options.map(
    ({label, replaces, damage}) =>
      `${label}: ${replaces ? 'instead' : 'also'} ${brief(damage)}`,
  );

const SLASH = '7 (1d8 + 3) slashing damage';
const BIG_SLASH = '8 (1d10 + 3) slashing damage';
const FIRE = '7 (2d6) fire damage';

test.each([
  [
    `, or ${BIG_SLASH} if used with two hands.`,
    'Two hands: instead 1d10+3 slashing',
  ],
  [` (${BIG_SLASH} two-handed).`, 'Two hands: instead 1d10+3 slashing'],
  [
    ' when used one handed or 8 (1d10 + 3) when used two-handed.',
    'Two hands: instead 1d10+3 slashing',
  ],
  [` in melee or ${FIRE} at range.`, 'At range: instead 2d6 fire'],
  [
    `, or ${FIRE} if the swarm has half of its hit points or fewer.`,
    'Half HP: instead 2d6 fire',
  ],
  [
    `, and the target must make a DC 11 Constitution saving throw, taking ${FIRE} on a failed save.`,
    'DC 11 Con save: also 2d6 fire',
  ],
  [
    `, and it is grappled (escape DC 14). It must succeed on a DC 9 Wisdom saving throw or take ${FIRE}.`,
    'DC 9 Wis save: also 2d6 fire',
  ],
  [
    ` plus ${FIRE}, or half with a successful DC 12 Dexterity saving throw.`,
    'DC 12 Dex save: also 2d6 fire',
  ],
  [
    `. Dexterity Saving Throw: DC 13. Failure: ${FIRE}.`,
    'DC 13 Dex save: also 2d6 fire',
  ],
  [', DC 12 Con save or 2d6 fire', 'DC 12 Con save: also 2d6 fire'],
  [
    `, plus ${FIRE} if the attack roll had Advantage.`,
    'Had advantage: also 2d6 fire',
  ],
  [
    `. It also takes ${FIRE} and is dazed, or takes half with a successful DC 11 Wisdom saving throw.`,
    'DC 11 Wis save: also 2d6 fire',
  ],
  [` plus ${FIRE} in wolf form.`, 'In wolf form: also 2d6 fire'],
  [` plus ${FIRE} (undead only).`, 'Undead only: also 2d6 fire'],
  [` plus ${FIRE} against undead.`, 'Against undead: also 2d6 fire'],
  [
    `. If the target is prone, it takes an extra ${FIRE}.`,
    'If prone: also 2d6 fire',
  ],
])('"…%s" is an option and is never added in', (text, option) => {
  const attack = onHit(SLASH + text);
  expect(brief(attack.damage)).toBe('1d8+3 slashing');
  expect(briefOptions(attack)).toEqual([option]);
});

test.each([
  `${SLASH}, or ${BIG_SLASH} if used with two hands, plus ${FIRE}.`,
  `${SLASH} plus ${FIRE}, or ${BIG_SLASH} if used with two hands.`,
  `${SLASH} plus ${FIRE}, or ${BIG_SLASH} plus ${FIRE} if used with two hands.`,
])('an alternative lists the whole damage in: %s', text => {
  expect(briefOptions(onHit(text))).toEqual([
    'Two hands: instead 1d10+3 slashing, 2d6 fire',
  ]);
});

test('a list of alternatives gives an option for each', () => {
  const text = `${SLASH}, ${BIG_SLASH} if held in both hands, or ${FIRE} while lit.`;
  expect(briefOptions(onHit(text))).toEqual([
    'Two hands: instead 1d10+3 slashing',
    'While lit: instead 2d6 fire',
  ]);
});

test('a choice of types deals the first and offers the other', () => {
  const attack = onHit('3 (1d6) lightning or thunder damage.');
  expect(brief(attack.damage)).toBe('1d6 lightning');
  expect(briefOptions(attack)).toEqual(['Thunder: instead 1d6 thunder']);
});

test('a hit that only forces a save has no certain damage', () => {
  const attack = onHit(
    `The target must make a DC 15 Constitution saving throw, taking ${FIRE} on a failed save, or half as much on a successful one.`,
  );
  expect(attack).toMatchObject({
    damage: [],
    options: [{doublesOnCrit: false, halvesOnSave: true}],
  });
});

test('each of two conditional extras is an option', () => {
  const text = `${SLASH} plus ${FIRE} against undead, or 3 fire against fey.`;
  expect(briefOptions(onHit(text))).toEqual([
    'Against undead: also 2d6 fire',
    'Against fey: also 3 fire',
  ]);
});
