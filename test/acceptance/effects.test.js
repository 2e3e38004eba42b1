import {screen} from '@testing-library/react-native';
import {addCondition, changeHp, member, openCombat, row} from 'test/encounters';
import {doubleTap, fillIn, tap} from 'test/renderApp';

beforeEach(() =>
  openCombat({
    party: [member('Mira', {maxHp: 40}), member('Sable')],
    monsters: {goblin: 1},
    initiatives: {Mira: 19, Goblin: 12, Sable: 5},
  }),
);

const blessSable = async () => {
  await tap('Add effect to Sable');
  await fillIn({'Effect name': 'bless'});
  await tap('Add effect');
};

test("a spell's name fills in its duration and concentration", async () => {
  await blessSable();

  expect(row('Sable').getByText('Bless · 10')).toBeOnTheScreen();
  expect(row('Mira').getByText('Concentrating')).toBeOnTheScreen();
});

test('damage to a caster gives the DC of the save', async () => {
  await blessSable();

  await changeHp('Mira', 'Damage', 25);

  expect(screen.getByText('Con save, DC 12')).toBeOnTheScreen();
});

test('losing concentration ends what depends on it', async () => {
  await blessSable();
  await changeHp('Mira', 'Damage', 5);

  await tap('Lost concentration');

  expect(row('Sable').queryByText(/Bless/)).toBeNull();
});

test("an effect can last until the end of another's turn", async () => {
  await tap('Add effect to Sable');
  await tap('Frightened', 'radio');
  await tap('Targets, timing and concentration');
  await tap(/^Whose turn counts/);
  await tap('Goblin', 'radio');
  await tap('End of turn', 'radio');
  await tap('Add for 1 round');

  await tap('Next turn');
  expect(row('Sable').getByText('Frightened · 1')).toBeOnTheScreen();
  await tap('Next turn');
  expect(screen.getByText('Frightened ended for Sable')).toBeOnTheScreen();
});

test('a condition chip shows its rules', async () => {
  await addCondition('Goblin', 'Poisoned', 3);

  await tap('Poisoned, 3 rounds');

  expect(screen.getByText(/disadvantage on attack rolls/)).toBeOnTheScreen();
});

test('an effect is removed from its chip', async () => {
  await addCondition('Goblin', 'Poisoned', 3);

  await tap('Poisoned, 3 rounds');
  await tap('Remove Poisoned');

  expect(row('Goblin').queryByText(/Poisoned/)).toBeNull();
});

test('an effect of over 999 rounds is refused', async () => {
  await tap('Add effect to Goblin');
  await fillIn({'Effect name': 'Marked', Rounds: 1000});

  await tap('Add effect');

  expect(
    screen.getByText('Rounds must be a whole number from 1 to 999'),
  ).toBeOnTheScreen();
});

test('a Down player takes one death save for a double tap', async () => {
  await changeHp('Mira', 'Damage', 40);

  await doubleTap('Failure');

  expect(
    screen.getByText('Death saves: 0 successes, 1 failure'),
  ).toBeOnTheScreen();
});
