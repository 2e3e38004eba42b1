import conditions from 'assets/content/conditions.json';
import items from 'assets/content/items.json';
import monsters from 'assets/content/monsters.json';
import spells from 'assets/content/spells.json';
import {xpForCr} from 'rules/challengeRating';
import {ITEM_TYPES, RARITIES, SIZES} from 'rules/entries';

const entries = [...monsters, ...spells, ...items];
const named = name => entries.find(entry => entry.name === name);
const valuesOf = (list, field) => new Set(list.map(entry => entry[field]));

test.each(Object.entries({monsters, spells, items, conditions}))(
  'no two %s share an id',
  (kind, list) => {
    expect(valuesOf(list, 'id').size).toBe(list.length);
  },
);

test.each([
  ['Goblin', 'srd-goblin'],
  ["Hunter's Mark", 'srd-hunters-mark'],
  ['Weapon, +2', 'srd-weapon-2'],
])('%s keeps the id %s, which saved files refer to', (name, id) => {
  expect(named(name).id).toBe(id);
});

test.each([
  ['source', entries, ['SRD 5.1']],
  ['size', monsters, SIZES],
  ['type', items, ITEM_TYPES],
  ['rarity', items, RARITIES],
])('each %s is one that the app knows', (field, list, known) => {
  expect(valuesOf(list, field)).toEqual(new Set(known));
});

test('above challenge rating 0, XP follows from the rating', () => {
  expect(
    monsters.filter(({cr, xp}) => cr !== '0' && xp !== xpForCr(cr)),
  ).toEqual([]);
});

test('every monster has a passive Perception', () => {
  expect(
    monsters.filter(({senses}) => !/passive Perception \d+$/.test(senses)),
  ).toEqual([]);
});

test('no monster lists a condition immunity twice', () => {
  const repeats = monsters
    .map(({conditionImmunities}) => conditionImmunities.split(', '))
    .filter(list => new Set(list).size < list.length);
  expect(repeats).toEqual([]);
});

test('a semicolon sets off a qualified group of damage types', () => {
  expect(named('Balor').resistances).toBe(
    'cold, lightning; bludgeoning, piercing, and slashing from nonmagical weapons',
  );
});

test.each([
  ['Adult Red Dragon', 'Fire Breath (Recharge 5-6)'],
  ['Magma Mephit', 'Fire Breath (Recharge 6)'],
  ['Unicorn', 'Teleport (1/Day)'],
  ['Balor', 'Teleport'],
])("a use limit is the monster's own: %s has %s", (name, action) => {
  expect(valuesOf(named(name).actions, 'name')).toContain(action);
});

test.each([
  ['Potion of Greater Healing', 'uncommon'],
  ['Belt of Frost Giant Strength', 'very rare'],
  ['Ioun Stone (Mastery)', 'legendary'],
  ['Armor, +1', 'rare'],
  ['Shield, +1', 'uncommon'],
])('a variant has its own rarity: %s is %s', (name, rarity) => {
  expect(named(name).rarity).toBe(rarity);
});

test('an item says who can attune to it', () => {
  expect(named('Holy Avenger').text).toContain('attunement by a paladin');
});
