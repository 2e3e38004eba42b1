import {ENTRY_SCHEMAS} from './entrySchemas';

const readMonster = fields =>
  ENTRY_SCHEMAS.monsters.safeParse({
    name: 'Ash Rat',
    ac: '12',
    hp: '9',
    cr: '1/2',
    ...fields,
  });

test('a monster needs only a name, AC, HP and CR', () => {
  expect(readMonster().data).toMatchObject({
    ac: 12,
    hp: 9,
    xp: 100,
    source: 'Homebrew',
    size: 'Medium',
    dex: 10,
    senses: '',
    actions: [],
    legendaryCount: 0,
  });
});

test('typed XP overrides the XP of the CR, even when it is 0', () => {
  expect(readMonster({xp: '0'}).data.xp).toBe(0);
});

test.each([0.5, '0.5', '.5', '½', ' 1 / 2 '])('%p is CR 1/2', cr => {
  expect(readMonster({cr}).data.cr).toBe('1/2');
});

test.each([0.3, '1/3', 31, -1, '1½', 'hard'])('%p is not a CR', cr => {
  expect(readMonster({cr}).error.issues[0].path).toEqual(['cr']);
});

test('a monster with legendary actions has three a round by default', () => {
  const legendary = [{name: 'Skitter', text: 'It moves.'}];

  expect(readMonster({legendary}).data.legendaryCount).toBe(3);
});

test("a spell's classes may be typed in one line", () => {
  const spell = {name: 'Spark', level: '0', classes: 'wizard, Bard,, Wizard'};

  expect(ENTRY_SCHEMAS.spells.parse(spell).classes).toEqual(['Wizard', 'Bard']);
});

test("an item's type and rarity read as the books print them", () => {
  const item = {name: 'Lamp', type: 'Wondrous Item', rarity: 'Very Rare'};

  expect(ENTRY_SCHEMAS.items.parse(item)).toMatchObject({
    type: 'wondrous',
    rarity: 'very rare',
  });
});
