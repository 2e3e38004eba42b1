import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {addCondition, member, openCombat, openEditor} from 'test/encounters';
import {
  button,
  chooseFromMenu,
  doubleTap,
  fillIn,
  openTab,
  renderApp,
  restartApp,
  settle,
  tap,
} from 'test/renderApp';

const partyOf = size =>
  Array.from({length: size}, (_, n) => member(`Hero ${n + 1}`));

const chooseRowAction = async actionName => {
  fireEvent(button(/^Encounter 1,/), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
  await settle();
};

test('check 2: two 50-XP monsters are Easy for four level-1 characters', async () => {
  await renderApp();
  await tap('Create encounter');
  await tap('Add member');
  await tap('Save and add another');
  await tap('Save and add another');
  await tap('Save and add another');
  await tap('Save');
  await tap('Add monsters');
  await fillIn({'Search monsters': '2 goblin'});
  await tap('Add Goblin');
  await tap('Done');

  expect(screen.getByText('150 adjusted XP')).toBeOnTheScreen();
  expect(screen.getByText(/^100 XP × 1.5/)).toBeOnTheScreen();
  expect(screen.getByText('Easy')).toBeOnTheScreen();
  expect(
    screen.getAllByText(/^(Easy 100|Medium 200|Hard 300|Deadly 400)$/),
  ).toHaveLength(4);
});

test('the same monsters are Medium for three', async () => {
  await openEditor({party: partyOf(3), monsters: {goblin: 2}});

  expect(screen.getByText('Medium')).toBeOnTheScreen();
});

test('the 2024 budgets rate the same fight without a multiplier', async () => {
  await openEditor({party: partyOf(4), monsters: {goblin: 5}});
  await openTab('Settings');

  await tap('2024 budgets', 'radio');

  await openTab('Encounters');
  expect(screen.getByText('Moderate')).toBeOnTheScreen();
});

test('an encounter with no monsters has no difficulty and no fight', async () => {
  await openEditor({party: partyOf(1)});

  expect(screen.getByText('Add party and monsters')).toBeOnTheScreen();
  expect(button('Start combat')).toBeDisabled();
});

test('a double tap on + makes one encounter', async () => {
  const {database} = await renderApp();

  await doubleTap('New encounter');

  expect((await database.userRows()).encounters).toHaveLength(1);
});

test('two fast taps on a stepper both count', async () => {
  await openEditor({party: partyOf(4), monsters: {goblin: 1}});

  await doubleTap('One more Goblin');

  expect(screen.getByText(/^150 XP × 2/)).toBeOnTheScreen();
});

test('a count stops at 50', async () => {
  await openEditor({party: partyOf(4), monsters: {goblin: 48}});
  await tap('Add monsters');
  await fillIn({'Search monsters': '9 goblin'});

  await tap('Add Goblin');

  expect(screen.getByText('50 × Goblin')).toBeOnTheScreen();
});

test('a level out of range is refused beside its field', async () => {
  await openEditor({});
  await tap('Add member');
  await fillIn({Level: 21});

  await tap('Save');

  expect(
    screen.getByText('Level must be a whole number from 1 to 20'),
  ).toBeOnTheScreen();
});

test('a name and notes survive a restart', async () => {
  const services = await openEditor({});
  await tap('Rename');
  await fillIn({Name: 'The ford'});
  await tap('Save');
  await tap('Add notes');
  await fillIn({Notes: 'Mind the *current*'});
  await tap('Save');

  await restartApp(services);
  await tap(/^The ford/);

  expect(screen.getByText('Mind the *current*')).toBeOnTheScreen();
});

test('closing a sheet asks before dropping what was typed', async () => {
  await openEditor({});
  await tap('Add notes');
  await fillIn({Notes: 'An ambush'});

  await tap('Close');
  await tap('Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('An ambush');
});

test('a duplicate of a running fight is a clean draft', async () => {
  await openCombat({party: partyOf(3), monsters: {goblin: 2}});
  await tap('Back');

  await chooseRowAction('Duplicate');

  expect(
    button('Encounter 1 (copy), Medium, Party of 3, Draft'),
  ).toBeOnTheScreen();
});

test('deleting an encounter deletes all that belongs to it', async () => {
  const {database} = await openCombat({
    party: partyOf(1),
    monsters: {goblin: 1},
  });
  await addCondition('Goblin', 'Prone', 1);
  await tap('Back');

  await chooseRowAction('Delete');
  await tap('Delete encounter');

  expect(Object.values(await database.userRows()).flat()).toEqual([]);
});

test("the editor's menu deletes too", async () => {
  await openEditor({});

  await chooseFromMenu('Delete');
  await tap('Delete encounter');

  expect(screen.getByText('No encounters yet')).toBeOnTheScreen();
});

test('a suggestion has the difficulty asked for', async () => {
  await openEditor({party: partyOf(4)});
  await tap('Suggest an encounter');
  await tap('Hard', 'radio');
  await tap('Another');

  await tap('Use this');

  expect(screen.getByText('Hard')).toBeOnTheScreen();
});

test('another suggestion keeps to the filter', async () => {
  await openEditor({party: partyOf(4)});
  await tap('Suggest an encounter');
  await tap('Type');
  await tap('Ooze', 'radio');

  await tap('Deadly', 'radio');
  await tap('Another');

  expect(screen.getAllByText(/Gray Ooze|Cube|Jelly/)).not.toEqual([]);
});

test('when nothing fits, the suggestion says so', async () => {
  await openEditor({party: partyOf(1)});
  await tap('Suggest an encounter');

  await tap('Type');
  await tap('Giant', 'radio');

  expect(screen.getByText(/^Nothing fits/)).toBeOnTheScreen();
});

test("Android's back button closes a sheet and leaves its screen", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openEditor({});
  await tap('Add member');

  // Android asks the newest listener first.
  const [, onBack] = listen.mock.lastCall;
  await act(async () => onBack());
  await settle();

  expect(button('Add monsters')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Level')).toBeNull();
});

test('a fight that is deleted from another tab says that it is gone', async () => {
  await openCombat({party: partyOf(1), monsters: {goblin: 1}});
  await openTab('Settings');
  await tap('Delete all user data');
  await tap('Delete everything');

  await openTab('Encounters');

  expect(screen.getByText('This fight is gone')).toBeOnTheScreen();
});
