import {readImportFile} from 'formats/importFile';
import {fixture, jsonFile} from 'test/startWithFiles';

const file = fixture('improved-initiative.json');
const backup = readImportFile(file);
const midges = JSON.parse(file.text)['Creatures.a1'];

test('a backup gives its old and new creatures, and no players', () => {
  expect(backup.monsters.map(({record}) => record.name)).toEqual([
    'Mud Crab',
    'Cloud of Midges',
  ]);
});

test('a creature arrives with its whole stat block', () => {
  expect(backup.monsters[1].record).toEqual({
    id: 'improved-initiative:a1',
    name: 'Cloud of Midges',
    source: 'The Bog Book',
    size: 'Medium',
    type: 'beast',
    subtype: 'swarm of Tiny beasts',
    alignment: 'unaligned',
    ac: 13,
    acNote: 'too small to hit',
    hp: 18,
    hitDice: '4d8',
    speed: '5 ft., fly 30 ft.',
    str: 2,
    dex: 16,
    con: 10,
    int: 1,
    wis: 8,
    cha: 3,
    saves: 'Dex +5',
    skills: 'Stealth -1',
    vulnerabilities: 'fire',
    resistances:
      'cold; bludgeoning, piercing, and slashing from nonmagical weapons',
    immunities: 'psychic',
    conditionImmunities: 'grappled, prone',
    senses: 'blindsight 10 ft., passive Perception 9',
    languages: '',
    cr: '1/2',
    xp: 100,
    traits: [{name: 'Whine', text: 'It is heard:\n\n- by day\n- by night'}],
    actions: [{name: 'Bites', text: midges.Actions[0].Content}],
    bonusActions: [{name: 'Scatter (2/Day)', text: 'It spreads out.'}],
    reactions: [{name: 'Part', text: 'A blow passes through it.'}],
    legendary: [{name: 'Drift', text: 'It moves 5 feet.'}],
    legendaryCount: 3,
    description: 'It rises at dusk.\n\n**Initiative:** +2 on top of Dexterity',
  });
});

test("a backup's spells arrive too", () => {
  expect(backup.spells[0].record).toMatchObject({
    name: 'Dry Boots',
    source: 'improved-initiative',
    classes: ['Ranger'],
    concentration: true,
    text: 'Water keeps away.',
    higherLevels: 'So does mud.',
  });
});

test.each([
  ['in a list', [midges]],
  ['alone', midges],
])('a creature %s reads as it does in a backup', (_, json) => {
  expect(readImportFile(jsonFile(json)).monsters[0].record).toEqual(
    backup.monsters[1].record,
  );
});

test('a creature without a challenge is skipped, not guessed', () => {
  expect(readImportFile(jsonFile({...midges, Challenge: ''})).monsters).toEqual(
    [{label: 'Monster 1 (Cloud of Midges)', fault: 'cr is required'}],
  );
});
