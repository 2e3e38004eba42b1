import {screen} from '@testing-library/react-native';
import {
  button,
  doubleTap,
  fillIn,
  openTab,
  renderApp,
  restartApp,
  tap,
} from 'test/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp();
  await openTab('Tools');
});

const labelsOf = (role, name) =>
  screen
    .queryAllByRole(role, {name})
    .map(({props}) => props.accessibilityLabel ?? props['aria-label']);
const history = () => labelsOf('button', /Roll again$/);

const roll = async expression => {
  await fillIn({'Dice expression': expression});
  await tap('Roll');
};

describe('dice', () => {
  test('check 7: 2d6+3 shows both dice and the total, and joins the history', async () => {
    services.random.willRoll(6, 4, 5);

    await roll('2d6+3');

    expect(labelsOf('img', /^d6/)).toEqual(['d6 shows 4', 'd6 shows 5']);
    expect(screen.getByLabelText('Total 12')).toBeOnTheScreen();
    expect(history()).toEqual(['2d6+3 gave 12. Roll again']);
  });

  test('check 7: 2d7 is invalid and adds nothing to the history', async () => {
    await roll('2d7');

    expect(screen.getByText('Invalid expression')).toBeOnTheScreen();
    expect(history()).toEqual([]);
  });

  test('advantage shows both dice and marks a natural 20', async () => {
    services.random.willRoll(20, 6, 20);
    await tap('Advantage', 'checkbox');

    await tap('d20');

    expect(labelsOf('img', /^d20/)).toEqual([
      'd20 shows 6, dropped',
      'd20 shows 20',
    ]);
    expect(screen.getByText('1d20 · Advantage · Natural 20')).toBeOnTheScreen();
  });

  test('advantage on other dice gives a normal roll and says so', async () => {
    await tap('Advantage', 'checkbox');

    await tap('d6');

    expect(screen.getByText(/this was a normal roll/)).toBeOnTheScreen();
  });

  test('tapping a past roll rolls it again', async () => {
    services.random.willRoll(8, 1, 7);
    await tap('d8');

    await tap(/Roll again$/);

    expect(history()).toEqual([
      '1d8 gave 7. Roll again',
      '1d8 gave 1. Roll again',
    ]);
  });

  test('the last 50 rolls survive a restart', async () => {
    await tap('d100');
    for (let pairs = 0; pairs < 25; pairs++) {
      await doubleTap('d4');
    }

    await restartApp(services);

    const {diceRolls} = await services.database.userRows();
    expect(diceRolls.map(({expression}) => expression)).toEqual(
      Array(50).fill('1d4'),
    );
    expect(history()[0]).toMatch(/^1d4/);
  });
});

describe('treasure', () => {
  test("check 12: a hoard has coins, and its item opens the item's page", async () => {
    await tap('Treasure', 'radio');
    await tap('Hoard', 'radio');
    await tap('CR 5-10', 'radio');
    // The top of every table, where a hoard always holds an item.
    services.random.willRoll(100, ...Array(200).fill(100));

    await tap('Generate');
    expect(screen.getByText('Coins')).toBeOnTheScreen();

    const [name] = labelsOf('link', /./);
    await tap(name, 'link');
    expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
  });

  test('saved treasure can be read again in its encounter', async () => {
    await openTab('Encounters');
    await tap('New encounter');
    await openTab('Tools');
    await tap('Treasure', 'radio');
    await tap('Generate');

    await tap('Save to encounter');
    await tap('Encounter 1');

    await openTab('Encounters');
    expect(screen.getByText('Individual · CR 0-4')).toBeOnTheScreen();
  });
});

describe('names', () => {
  const names = () =>
    labelsOf('button', /^Copy /).map(label => label.replace('Copy ', ''));

  beforeEach(async () => {
    await tap('Names', 'radio');
    await tap('Generate 10 names');
  });

  test('come ten at a time', () => {
    expect(new Set(names()).size).toBe(10);
  });

  test('are copied with a tap', async () => {
    const [name] = names();

    await tap(`Copy ${name}`);

    expect(services.clipboard.copy).toHaveBeenCalledWith(name);
  });

  test('that are starred survive a restart', async () => {
    const [name] = names();
    await tap(`Favourite ${name}`, 'checkbox');

    await restartApp(services);
    await tap('Names', 'radio');

    expect(button(`Copy ${name}`)).toBeOnTheScreen();
  });
});
