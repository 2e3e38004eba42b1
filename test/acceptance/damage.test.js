import {screen} from '@testing-library/react-native';
import {
  changeHp,
  member,
  openCombat,
  openEditor,
  row,
  turnOrder,
} from 'test/encounters';
import {doubleTap, restartApp, tap, typeOnPad} from 'test/renderApp';

const against = monsters => ({party: [member('Mira')], monsters});

const expectHp = (name, figure) =>
  expect(row(name).getByText(figure)).toBeOnTheScreen();

test('check 5: temporary HP go first', async () => {
  await openCombat(against({goblin: 1}));
  await changeHp('Mira', 'Temp HP', 5);
  expect(row('Mira').getByText('+5 temp')).toBeOnTheScreen();

  await changeHp('Mira', 'Damage', 8);

  expectHp('Mira', '17 / 20');
  expect(row('Mira').queryByText(/temp/)).toBeNull();
});

test.each([
  ['Goblin', 'Defeated'],
  ['Mira', 'Down'],
])('at 0 HP, %s shows %s', async (name, state) => {
  await openCombat(against({goblin: 1}));

  await changeHp(name, 'Damage', 20);

  expect(row(name).getByText(state)).toBeOnTheScreen();
});

test('Undo takes back a killing blow exactly, even after a restart', async () => {
  const services = await openCombat(against({goblin: 1}));
  await changeHp('Goblin', 'Damage', 4);
  await changeHp('Goblin', 'Damage', 7);
  await restartApp(services);
  await tap(/^Encounter 1/);

  await tap('Undo');

  expectHp('Goblin', '3 / 7');
  expect(row('Goblin').queryByText('Defeated')).toBeNull();
});

test('a double tap on Damage hits once', async () => {
  await openCombat(against({ogre: 1}));
  await tap(/^Ogre hit points/);
  typeOnPad(9);

  await doubleTap('Damage');

  expectHp('Ogre', '50 / 59');
});

test('going back and double-tapping resumes the same fight', async () => {
  await openEditor(against({goblin: 1}));
  await doubleTap('Start combat');
  await changeHp('Goblin', 'Damage', 4);
  await tap('Back');

  await doubleTap('Resume combat');

  expect(turnOrder()).toEqual(['Goblin', 'Mira']);
  expectHp('Goblin', '3 / 7');
});

test('the number pad stops at 9,999', async () => {
  await openCombat(against({goblin: 1}));
  await tap(/^Goblin hit points/);

  typeOnPad(12345);

  expect(screen.getByText('1234')).toBeOnTheScreen();
  expect(screen.getByText('The limit is 9,999')).toBeOnTheScreen();
});

describe('28 damage on four ogres, two of them saving', () => {
  beforeEach(async () => {
    await openCombat(against({ogre: 4}));
    await tap(/^Ogre 1 hit points/);
    typeOnPad(28);
    await tap('More targets');
    await tap('Ogre 2', 'checkbox');
    await tap('Ogre 3 saved', 'checkbox');
    await tap('Ogre 4 saved', 'checkbox');
  });

  test('shows each result before it is applied', () => {
    expect(screen.getAllByText('Takes 28 · 31 HP left')).toHaveLength(2);
    expect(screen.getAllByText('Takes 14 · 45 HP left')).toHaveLength(2);
  });

  test('leaves 31, 31, 45 and 45', async () => {
    await tap('Damage');

    [31, 31, 45, 45].forEach((hp, n) =>
      expectHp(`Ogre ${n + 1}`, `${hp} / 59`),
    );
  });

  test('is one Undo', async () => {
    await tap('Damage');

    await tap('Undo');

    expect(screen.getAllByText('59 / 59')).toHaveLength(4);
  });
});

describe('a wraith', () => {
  beforeEach(async () => {
    await openCombat(against({wraith: 1}));
    await tap(/^Wraith hit points/);
    typeOnPad(27);
  });

  test('takes 6 from 27 fire that it saves against and resists', async () => {
    await tap('Half', 'checkbox');
    await tap('Fire', 'checkbox');
    await tap('Damage');

    expectHp('Wraith', '61 / 67');
  });

  test('gets no qualified resistance by itself', async () => {
    await tap('Slashing', 'checkbox');
    await tap('Damage');

    expectHp('Wraith', '40 / 67');
  });

  test('gets a qualified resistance when the GM says so', async () => {
    await tap('Slashing', 'checkbox');
    await tap(/^Resistant: .* nonmagical/, 'checkbox');
    await tap('Damage');

    expectHp('Wraith', '54 / 67');
  });
});
