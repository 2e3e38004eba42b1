import {screen} from '@testing-library/react-native';
import {
  button,
  doubleTap,
  fillIn,
  openTab,
  renderApp,
  restartApp,
  tap,
  typeOnPad,
} from 'test/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp();
  await openTab('Player Tracker');
  await tap('Set name and hit points');
  await fillIn({Name: 'Mira', 'Max HP': 24});
  await tap('Save');
});

const addBless = async rounds => {
  await tap('Add effect');
  await fillIn({'Effect name': 'Bless'});
  await tap(new RegExp(`^Add for ${rounds} round`));
};

const changeHp = async (how, amount) => {
  await tap('Damage or heal');
  typeOnPad(amount);
  await tap(how);
};

test('check 8: an effect with 1 round left ends with a notice', async () => {
  await addBless(1);

  await tap('Next round');

  expect(screen.getByText('Bless ended')).toBeOnTheScreen();
  expect(screen.queryByText('Bless')).toBeNull();
});

test('minus revives what plus ended', async () => {
  await addBless(1);
  await tap('Next round');

  await tap('Previous round');

  expect(button('Bless, 1 round')).toBeOnTheScreen();
});

test('minus stops at round 1', () => {
  expect(button('Previous round')).toBeDisabled();
});

test('Reset returns to round 1 and keeps HP', async () => {
  await changeHp('Damage', 7);
  await doubleTap('Next round');

  await tap('Reset');

  expect(screen.getByLabelText('Round 1')).toBeOnTheScreen();
  expect(screen.getByText('17 / 24')).toBeOnTheScreen();
});

test('damage while concentrating asks for the save', async () => {
  await addBless(10);

  await changeHp('Damage', 7);

  expect(screen.getByText('Con save, DC 10')).toBeOnTheScreen();
});

test('a natural 20 on a death save gives 1 HP', async () => {
  await changeHp('Damage', 24);
  services.random.willRoll(20, 20);

  await tap('Roll death save');

  expect(screen.getByText('1 / 24')).toBeOnTheScreen();
});

test('the tracker survives a restart', async () => {
  await addBless(3);
  await changeHp('Temp HP', 5);
  await tap('Next round');

  await restartApp(services);

  expect(screen.getByRole('heading', {name: 'Mira'})).toBeOnTheScreen();
  expect(screen.getByLabelText('Round 2')).toBeOnTheScreen();
  expect(screen.getByText('+5 temp')).toBeOnTheScreen();
  expect(button('Bless, 2 rounds')).toBeOnTheScreen();
});
