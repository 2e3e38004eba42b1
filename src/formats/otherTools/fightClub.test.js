import {readImportFile} from 'formats/importFile';
import {fixture} from 'test/startWithFiles';

const book = readImportFile(fixture('fight-club.xml'));

const read = (xml, name = 'eels.xml') =>
  readImportFile({name, text: `<compendium>${xml}</compendium>`});

const readMonster = (xml, name) =>
  read(
    `<monster><name>Eel</name><ac>11</ac><hp>4</hp><cr>0</cr>${xml}</monster>`,
    name,
  ).monsters[0].record;

test('a monster arrives with its whole stat block', () => {
  expect(book.monsters[0].record).toEqual({
    id: 'fight-club:the bog book:reed witch',
    name: 'Reed Witch',
    source: 'the bog book',
    size: 'Small',
    type: 'fey',
    subtype: 'hag, shapechanger',
    alignment: 'neutral evil',
    ac: 14,
    acNote: 'woven reeds',
    hp: 45,
    hitDice: '10d6+10',
    speed: '25 ft., swim 30 ft.',
    str: 9,
    dex: 15,
    con: 12,
    int: 14,
    wis: 16,
    cha: 11,
    saves: 'Dex +4, Wis +5',
    skills: 'Nature +4, Stealth +4',
    vulnerabilities: 'fire',
    resistances: 'cold',
    immunities: 'poison',
    conditionImmunities: 'charmed',
    senses: 'darkvision 60 ft., passive Perception 13',
    languages: 'Sylvan',
    cr: '3',
    xp: 700,
    traits: [
      {
        name: 'Spellcasting',
        text: "The witch's spells are these:\n\n**Spells:** Marsh Light, Firm Ground\n\n**Slots:** 1st level (4), 2nd level (2)",
      },
    ],
    actions: [
      {
        name: 'Sickle',
        text: 'She swings low.\n\nAttack: +4 to hit. Hit: 1d4+2 damage.',
      },
      {
        name: 'Midges (Recharge 5-6)',
        text: 'A cloud rises.\n\nIt stings for 7 (2d6) poison damage.',
      },
    ],
    bonusActions: [{name: 'Slip Away', text: 'She hides.'}],
    reactions: [{name: 'Bend (2/Day)', text: 'She sways aside.'}],
    legendary: [{name: 'Whisper', text: 'The reeds rustle.'}],
    legendaryCount: 1,
    description:
      '**The Reed Bed**\n\nThe water rises.\n\n**Environment:** swamp',
  });
});

test("a spell's concentration, higher levels and book come out of its text", () => {
  expect(book.spells[0].record).toMatchObject({
    source: 'The Fen Folio',
    level: 0,
    school: 'Necromancy',
    classes: ['Druid'],
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: true,
    text: 'A leech takes hold.\n\nIt drinks slowly.\n\n**Also for:** Cleric (Nature)\n\nSource: The Fen Folio p. 12, The Bog Book p. 3',
    higherLevels: 'It brings a friend.',
  });
});

test('magic items arrive, and mundane gear is passed over', () => {
  expect(book.items.map(({record}) => record)).toMatchObject([
    {
      type: 'weapon',
      rarity: 'very rare',
      attunement: true,
      text: '*Weapon (any sword), very rare (requires attunement by a ranger).*\n\nIt points to fish & frogs.\n\n**Damage:** 1d8 piercing',
    },
  ]);
});

test('a wand without a magic tag or a rarity is reported, not passed over', () => {
  expect(read('<item><name>Reed</name><type>WD</type></item>').items).toEqual([
    {label: 'Item 1 (Reed)', fault: 'names no rarity'},
  ]);
});

test.each([
  ['Jolt', 'D6', 'Jolt (Recharge 6)'],
  ['Jolt', 'SHORT', 'Jolt (Recharges after a Short or Long Rest)'],
  ['Jolt (1/Day)', '1/DAY', 'Jolt (1/Day)'],
])('%p with the recharge code %p is named %p', (name, code, expected) => {
  const {actions} = readMonster(
    `<action><name>${name}</name><recharge>${code}</recharge></action>`,
  );

  expect(actions[0].name).toBe(expected);
});

test('markup inside text keeps its words in order', () => {
  const {description} = readMonster(
    '<description>A <b>long</b> fish<![CDATA[ <1 lb.]]></description>',
  );

  expect(description).toBe('A long fish <1 lb.');
});

test('a trait named Source names the book', () => {
  const eel = readMonster(
    '<trait><name>Source</name><text>Fen Folio, page 4</text></trait>',
  );

  expect(eel).toMatchObject({source: 'Fen Folio', traits: []});
});

test('a second download of a file is the same source', () => {
  expect(readMonster('', 'Eels (1).xml').source).toBe('Eels');
});
