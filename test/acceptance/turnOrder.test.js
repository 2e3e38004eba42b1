import {screen} from '@testing-library/react-native';
import {
  addCondition,
  member,
  openCombat,
  row,
  turnOrder,
  whoseTurn,
} from 'test/encounters';
import {
  button,
  doubleTap,
  fillIn,
  flip,
  openTab,
  restartApp,
  tap,
  typeOnPad,
} from 'test/renderApp';

const enterInitiative = async (name, initiative) => {
  await tap(new RegExp(`^${name} initiative`));
  typeOnPad(initiative);
  await tap('Done');
};

const addAt = async (name, initiative) => {
  await tap('Add combatant');
  await tap('Quick combatant or player');
  await fillIn({Name: name, 'Max HP': 9});
  await tap('Add');
  await enterInitiative(name, initiative);
};

const remove = async name => {
  await tap(`${name} details`);
  await tap('Remove');
};

const round = () =>
  screen.getByRole('heading', {name: /^Round/}).props.children;

test('check 3: a tie goes to the higher Dex modifier', async () => {
  await openCombat({
    party: [member('Ash', {dexMod: 1}), member('Zed', {dexMod: 2})],
    monsters: {ogre: 1},
  });

  await enterInitiative('Ogre', 8);
  await enterInitiative('Ash', 15);
  await enterInitiative('Zed', 15);

  expect(turnOrder()).toEqual(['Zed', 'Ash', 'Ogre']);
});

test('a combatant with no initiative is last and flagged', async () => {
  await openCombat({party: [member('Ash')], monsters: {ogre: 1}});

  await enterInitiative('Ogre', -1);

  expect(turnOrder()).toEqual(['Ogre', 'Ash']);
  expect(row('Ash').getByText('No initiative')).toBeOnTheScreen();
});

test('Roll initiative rolls the monsters and then asks each player', async () => {
  const {random} = await openCombat({
    party: [member('Ash'), member('Zed')],
    monsters: {goblin: 1},
  });
  random.willRoll(20, 10);

  await tap('Roll initiative');
  typeOnPad(11);
  await tap('Next');
  typeOnPad(13);
  await tap('Done');

  expect(turnOrder()).toEqual(['Zed', 'Goblin', 'Ash']);
});

test('with one initiative per kind, goblins act together', async () => {
  const {random} = await openCombat({
    party: [member('Ash')],
    monsters: {goblin: 2},
    initiatives: {Ash: 9},
  });
  await openTab('Settings');
  await flip('One initiative per kind', true);
  await openTab('Encounters');
  random.willRoll(20, 18, 1);

  await tap('Roll initiative');

  expect(turnOrder()).toEqual(['Goblin 1', 'Goblin 2', 'Ash']);
});

test('a new copy takes the number after the highest, even after a restart', async () => {
  const services = await openCombat({
    party: [member('Ash')],
    monsters: {goblin: 3},
  });
  await remove('Goblin 2');
  await restartApp(services);
  await tap(/^Encounter 1/);

  await tap('Add combatant');
  await fillIn({'Search monsters': 'goblin'});
  await tap('Add Goblin');

  expect(turnOrder()).toEqual(['Goblin 1', 'Goblin 3', 'Goblin 4', 'Ash']);
});

describe('with A at 18, B at 12 and a Cat at 5, and B active', () => {
  beforeEach(async () => {
    await openCombat({
      party: [member('A'), member('B')],
      monsters: {cat: 1},
      initiatives: {A: 18, B: 12, Cat: 5},
    });
    await tap('Next turn');
  });

  test('check 4: passing the last combatant starts a round at the top', async () => {
    await tap('Next turn');
    await tap('Next turn');

    expect([round(), whoseTurn()]).toEqual(['Round 2', 'A']);
  });

  test('two fast taps on Next turn both count', async () => {
    await doubleTap('Next turn');

    expect(whoseTurn()).toBe('A');
  });

  test('Previous turn is off on the first turn of round 1', async () => {
    await tap('Previous turn');

    expect(button('Previous turn')).toBeDisabled();
  });

  test('adding D at 15 leaves B active', async () => {
    await addAt('D', 15);

    expect([turnOrder(), whoseTurn()]).toEqual([['A', 'D', 'B', 'Cat'], 'B']);
  });

  test('E, added at 20 in round 2, first acts in round 3', async () => {
    await doubleTap('Next turn');
    await tap('Next turn');
    await addAt('E', 20);

    await tap('Next turn');
    expect(whoseTurn()).toBe('Cat');
    await tap('Next turn');
    expect([round(), whoseTurn()]).toEqual(['Round 3', 'E']);
  });

  test('removing the others leaves B active', async () => {
    await remove('Cat');
    await remove('A');

    expect([round(), whoseTurn()]).toEqual(['Round 1', 'B']);
  });

  test('removing the last combatant on its turn starts one new round', async () => {
    await tap('Next turn');

    await remove('Cat');

    expect([round(), whoseTurn()]).toEqual(['Round 2', 'A']);
  });

  test('a notice names an effect that ran out', async () => {
    await addCondition('Cat', 'Poisoned', 1);

    await tap('Next turn');

    expect(screen.getByText('Poisoned ended for Cat')).toBeOnTheScreen();
    expect(row('Cat').queryByText(/Poisoned/)).toBeNull();
  });

  test('Previous turn brings an expired effect back', async () => {
    await addCondition('Cat', 'Poisoned', 1);
    await tap('Next turn');

    await tap('Previous turn');

    expect(row('Cat').getByText('Poisoned · 1')).toBeOnTheScreen();
  });
});
