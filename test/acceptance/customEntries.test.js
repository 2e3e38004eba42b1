import {screen} from '@testing-library/react-native';
import monsters from 'assets/content/monsters.json';
import {doubleTap, fillIn, flip, openTab, renderApp, tap} from 'test/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp();
  await openTab('Compendium');
});

const fillInMonster = async () => {
  await tap('New monster');
  await fillIn({Name: 'Ash Hound', AC: 13, HP: 22});
  await tap('CR: Choose');
  await tap('2', 'radio');
};

const createMonster = async () => {
  await fillInMonster();
  await tap('Save');
};

const storedMonsters = async () =>
  (await services.database.userRows()).monsters;

test('a monster needs only a name, AC, HP and CR', async () => {
  await createMonster();

  expect(screen.getByRole('heading', {name: 'Ash Hound'})).toBeOnTheScreen();
  expect(screen.getByLabelText('XP: 450')).toBeOnTheScreen();
});

test('a double tap on Save makes one entry', async () => {
  await fillInMonster();

  await doubleTap('Save');

  expect(await storedMonsters()).toHaveLength(1);
});

test('each bad field gets its own error', async () => {
  await tap('New monster');
  await fillIn({STR: 31});

  await tap('Save');

  expect(screen.getByText('Name is required')).toBeOnTheScreen();
  expect(
    screen.getByText('STR must be a whole number from 1 to 30'),
  ).toBeOnTheScreen();
});

test('rows of actions can be added and removed', async () => {
  await fillInMonster();
  await tap('Add action');
  await tap('Add action');
  await fillIn({'Action 1 name': 'Howl', 'Action 2 name': 'Bite'});
  await tap('Remove action 1');

  await tap('Save');

  expect(await storedMonsters()).toMatchObject([
    {actions: '[{"name":"Bite","text":""}]'},
  ]);
});

test('XP follows an edited CR', async () => {
  await createMonster();
  await tap('Edit');
  await tap('CR: 2');
  await tap('5', 'radio');

  await tap('Save');

  expect(screen.getByLabelText('XP: 1,800')).toBeOnTheScreen();
});

test('leaving a form asks before dropping what was typed', async () => {
  await fillInMonster();

  await tap('Back');
  await tap('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ash Hound');
});

test('discarding a form saves nothing', async () => {
  await fillInMonster();

  await tap('Back');
  await tap('Discard changes');

  expect(screen.getByText('334 monsters')).toBeOnTheScreen();
});

test('Duplicate to edit loses no field', async () => {
  const {id, name, source, isCustom, updatedAt, ...lich} = monsters.find(
    monster => monster.name === 'Lich',
  );
  await fillIn({'Search monsters': 'lich'});
  await tap('Lich');
  await tap('Duplicate to edit');

  await tap('Save');

  await tap('More actions');
  await tap('Share');
  const [, text] = services.files.share.mock.lastCall;
  expect(JSON.parse(text).monsters).toMatchObject([
    {...lich, name: 'Lich (copy)', source: 'Homebrew'},
  ]);
});

test('a deleted entry leaves the list', async () => {
  await createMonster();

  await tap('Delete');
  await tap('Delete monster');

  expect(screen.getByText('334 monsters')).toBeOnTheScreen();
});

test('a monster in use is not deleted, and its encounters are named', async () => {
  await createMonster();
  await tap('Add to encounter');
  await tap('New encounter');

  await tap('Delete');

  expect(
    screen.getByText(/used by 1 encounter: • Encounter 1/),
  ).toBeOnTheScreen();
  expect(await storedMonsters()).toHaveLength(1);
});

test("a new spell's class becomes a filter", async () => {
  await tap('Spells', 'radio');
  await tap('New spell');
  await fillIn({Name: 'Cinder Step', Level: 0, Classes: 'tinker'});
  await tap('Save');
  await tap('Back');

  await tap('Class');
  await tap('Tinker', 'radio');

  expect(screen.getByHintText('Cantrip')).toHaveTextContent(/Cinder Step/);
});

test('a new item keeps its attunement', async () => {
  await tap('Items', 'radio');
  await tap('New item');
  await fillIn({Name: 'Ember Ring'});
  await tap('Type: Choose');
  await tap('Ring', 'radio');
  await tap('Rarity: Choose');
  await tap('Very rare', 'radio');
  await flip('Requires attunement', true);

  await tap('Save');

  expect(screen.getByRole('heading', {name: 'Ember Ring'})).toBeOnTheScreen();
  expect(screen.getByText('Requires attunement')).toBeOnTheScreen();
});
