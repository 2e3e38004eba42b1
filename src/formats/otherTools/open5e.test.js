import {readImportFile} from 'formats/importFile';
import {fixture, jsonFile} from 'test/startWithFiles';

const book = readImportFile(fixture('open5e-book.json'));

const readEntry = (kind, fields) =>
  readImportFile(jsonFile({slug: 'eel', name: 'Eel', ...fields}))[kind][0];

const readMonster = fields =>
  readEntry('monsters', {armor_class: 11, hit_points: 4, cr: 0.25, ...fields});

test('a monster arrives with its whole stat block', () => {
  expect(book.monsters[0].record).toEqual({
    id: 'open5e:peat-drake',
    name: 'Peat Drake',
    source: 'open5e-book',
    size: 'Large',
    type: 'dragon',
    subtype: '',
    alignment: 'neutral',
    ac: 16,
    acNote: 'natural armor',
    hp: 85,
    hitDice: '10d10+30',
    speed: '30 ft., fly 40 ft. (hover)',
    str: 18,
    dex: 12,
    con: 16,
    int: 7,
    wis: 13,
    cha: 9,
    saves: 'Con +6, Cha +0',
    skills: 'Sleight of Hand +3, Perception +4',
    vulnerabilities: 'cold',
    resistances:
      'acid; bludgeoning, piercing, and slashing from nonmagical attacks',
    immunities: 'fire',
    conditionImmunities: 'poisoned',
    senses: 'darkvision 60 ft., passive Perception 14',
    languages: '',
    cr: '5',
    xp: 1800,
    traits: [],
    actions: [
      {name: 'Bite', text: expect.stringContaining('+7 to hit')},
      {name: 'Smoke (Recharge 5-6)', text: 'Smoke fills a 20-foot cone.'},
    ],
    bonusActions: [{name: 'Sink', text: 'It hides in the peat.'}],
    reactions: [{name: 'Flare', text: 'Its scales glow.'}],
    legendary: [{name: 'Wallow', text: 'It moves 10 feet.'}],
    legendaryCount: 2,
    description:
      'It sleeps under the moss, like a toad.\n\n**Environment:** Swamp',
  });
});

test("a book's spell has its components and classes in our wording", () => {
  expect(book.spells[0].record).toMatchObject({
    level: 0,
    school: 'Illusion',
    classes: ['Sorcerer', 'Wizard'],
    components: 'V, M (a reed)',
    concentration: true,
    higherLevels: 'A second flame appears at 5th level.',
  });
});

test('a spell from an API page keeps its book', () => {
  const {spells} = readImportFile(fixture('open5e-page.json'));

  expect(spells[0].record).toMatchObject({
    source: 'The Bog Book',
    level: 2,
    ritual: true,
  });
});

test('an item takes its lowest rarity and keeps the wording', () => {
  expect(book.items[0].record).toMatchObject({
    type: 'weapon',
    rarity: 'uncommon',
    attunement: true,
    text: '*Dagger. Very Rare (gold), uncommon (tin).*\n\nIt never rusts.',
  });
});

test('an item whose rarity varies takes the lowest of its versions', () => {
  const desc = 'It speaks Common. Gold (Legendary). Tin (Very Rare).';

  expect(readEntry('items', {rarity: 'varies', desc}).record.rarity).toBe(
    'very rare',
  );
});

test('an item that names no rarity is skipped with that reason', () => {
  expect(readEntry('items', {rarity: 'varies'})).toEqual({
    label: 'Item 1 (Eel)',
    fault: 'names no rarity',
  });
});

test('races are passed over', () => {
  expect(Object.values(book).flat()).toHaveLength(3);
});

test('an introduction listed as a legendary action gives only the count', () => {
  const {record} = readMonster({
    legendary_actions: [
      {name: 'The eel can take two legendary actions', desc: ''},
      {name: 'Wriggle', desc: 'It moves.'},
    ],
  });

  expect(record).toMatchObject({
    legendaryCount: 2,
    legendary: [{name: 'Wriggle'}],
  });
});

test('an introduction with a rule of its own becomes a trait', () => {
  const text = 'It can take 1 legendary action. It must be in water.';

  expect(readMonster({legendary_desc: text}).record.traits).toEqual([
    {name: 'Legendary Actions', text},
  ]);
});

test('broken JSON inside a field skips only that monster', () => {
  expect(readMonster({actions: '[{"name": '}).fault).toBe(
    'actions holds broken JSON',
  );
});
