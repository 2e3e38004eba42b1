import {screen} from '@testing-library/react-native';
import {
  button,
  doubleTap,
  fillIn,
  labelsInListOrder,
  openTab,
  renderApp,
  tap,
} from 'test/renderApp';

const listed = hint => labelsInListOrder(screen.getAllByHintText(hint));
const monsters = () => listed(/^CR /);
const spells = () => listed(/^(Level|Cantrip)/);

const open = async (segment, name) => {
  await tap(segment, 'radio');
  await fillIn({[`Search ${segment.toLowerCase()}`]: name});
  await tap(name);
};

let database;

beforeEach(async () => {
  ({database} = await renderApp());
  await openTab('Compendium');
});

test('check 1: a fresh install has over 300 monsters and no encounters', async () => {
  expect(screen.getByText('334 monsters')).toBeOnTheScreen();

  await openTab('Encounters');
  expect(screen.getByText('No encounters yet')).toBeOnTheScreen();
});

test('check 9: class, level and text combine', async () => {
  await tap('Spells', 'radio');
  await tap('Class');
  await tap('Wizard', 'radio');
  await tap('Level');
  await tap('Level 3', 'radio');
  await fillIn({'Search spells': 'fire'});

  expect(spells()).toEqual(['Fireball']);
});

test.each([
  ['hunters mark', "Hunter's Mark"],
  ['HÜNTER’S', "Hunter's Mark"],
  ['firebolt', 'Fire Bolt'],
])('%j finds %s', async (typed, name) => {
  await tap('Spells', 'radio');
  await fillIn({'Search spells': typed});

  expect(spells()).toEqual([name]);
});

test('names that start with the search come first', async () => {
  await fillIn({'Search monsters': 'wolf'});

  expect(monsters().slice(0, 2)).toEqual(['Wolf', 'Dire Wolf']);
});

test.each(['%', '_', 'g_blin'])('%j is no wildcard', async typed => {
  await fillIn({'Search monsters': typed});

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('a CR range compares as numbers', async () => {
  await fillIn({'Search monsters': 'red dragon'});
  await tap('CR');
  await tap('CR 17', 'checkbox');
  await tap('CR 6', 'checkbox');
  await tap('Done');

  expect(monsters()).toEqual(['Adult Red Dragon', 'Young Red Dragon']);
});

test('items filter by type and rarity', async () => {
  await tap('Items', 'radio');
  await tap('Type');
  await tap('Wondrous', 'radio');
  await tap('Rarity');
  await tap('Artifact', 'radio');

  expect(listed('Artifact')).toEqual(['Orb of Dragonkind']);
});

test('Clear filters brings everything back', async () => {
  await tap('Type');
  await tap('Ooze', 'radio');
  await fillIn({'Search monsters': 'dragon'});

  await tap('Clear filters');

  expect(screen.getByText('334 monsters')).toBeOnTheScreen();
});

test.each([
  'Immune',
  /^blindsight 60 ft/,
  'Fire Breath (Recharge 5-6).',
  'Legendary actions',
])("a dragon's stat block shows %s", async text => {
  await open('Monsters', 'Adult Red Dragon');

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each([
  ['Spells', 'Detect Magic', 'Concentration'],
  ['Spells', 'Detect Magic', 'Ritual'],
  ['Items', 'Ring of Protection', 'Requires attunement'],
])('in %s, %s is marked %s', async (segment, name, badge) => {
  await open(segment, name);

  expect(screen.getByText(badge)).toBeOnTheScreen();
});

test("a caster's spell opens its page", async () => {
  await open('Monsters', 'Mage');

  await tap('fireball', 'link');

  expect(screen.getByRole('heading', {name: 'Fireball'})).toBeOnTheScreen();
});

test('dice tapped in rules text join the history', async () => {
  await open('Spells', 'Fireball');

  await tap('Roll 8d6', 'link');

  await openTab('Tools');
  expect(button(/^8d6 gave/)).toHaveTextContent(/Fireball/);
});

test('a double tap opens one page', async () => {
  await doubleTap('Aboleth');

  await tap('Back');

  expect(screen.getByText('334 monsters')).toBeOnTheScreen();
});

test("an entry that can't be read says so", async () => {
  jest.spyOn(database, 'execute').mockRejectedValueOnce(new Error('I/O error'));

  await tap('Aboleth');

  expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
});
