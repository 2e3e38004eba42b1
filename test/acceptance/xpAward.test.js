import {screen} from '@testing-library/react-native';
import {changeHp, member, openCombat} from 'test/encounters';
import {button, chooseFromMenu, fillIn, restartApp, tap} from 'test/renderApp';

let services;

beforeEach(async () => {
  services = await openCombat({
    party: [member('A'), member('B'), member('C')],
    monsters: {bugbear: 2},
  });
  await changeHp('Bugbear 1', 'Damage', 27);
});

test('check 6: two 200-XP monsters give three players 133 each', async () => {
  await changeHp('Bugbear 2', 'Damage', 27);

  await tap('End combat');

  expect(screen.getByLabelText('Total XP: 400')).toBeOnTheScreen();
  expect(screen.getByLabelText('XP per player: 133')).toBeOnTheScreen();
});

test('a monster still standing gives no XP', async () => {
  await chooseFromMenu('End combat');

  expect(screen.getByLabelText('Total XP: 200')).toBeOnTheScreen();
});

test('a monster that fled can be marked defeated', async () => {
  await tap('Bugbear 2 details');
  await tap('Mark defeated');

  await tap('End combat');

  expect(screen.getByLabelText('Total XP: 400')).toBeOnTheScreen();
});

test('the Down and latecomers share the XP', async () => {
  await changeHp('A', 'Damage', 20);
  await tap('Add combatant');
  await tap('Quick combatant or player');
  await tap('Player', 'radio');
  await fillIn({Name: 'D'});
  await tap('Add');

  await chooseFromMenu('End combat');

  expect(screen.getByLabelText('XP per player: 50')).toBeOnTheScreen();
});

test('closing the summary returns to the fight', async () => {
  await chooseFromMenu('End combat');

  await tap('Close');

  expect(button('Next turn')).toBeOnTheScreen();
});

test('a completed encounter keeps its XP summary', async () => {
  await chooseFromMenu('End combat');
  await tap('Confirm');

  await restartApp(services);
  await tap(/Completed$/);

  expect(screen.getByLabelText('XP per player: 66')).toBeOnTheScreen();
});

test('treasure rolled in the summary is saved to the encounter', async () => {
  await chooseFromMenu('End combat');
  await tap('Hoard');

  await tap('Confirm and keep treasure');

  expect(screen.getByText('Completed')).toBeOnTheScreen();
  expect(screen.getByText('Hoard · CR 0-4')).toBeOnTheScreen();
});
