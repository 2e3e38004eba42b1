import {screen} from '@testing-library/react-native';
import {member, openCombat, row} from 'test/encounters';
import {button, chooseFromMenu, doubleTap, openTab, tap} from 'test/renderApp';

/** The monster has the turn, and Mira is next. */
const openTurnOf = name =>
  openCombat({
    party: [member('Mira', {maxHp: 60})],
    monsters: {[name.toLowerCase().replaceAll(' ', '-')]: 1},
    initiatives: {[name]: 20, Mira: 10},
  });

test('one tap rolls to hit and every part of the damage', async () => {
  const {random} = await openTurnOf('Young Red Dragon');
  random.willRoll(20, 7).willRoll(10, 3, 4).willRoll(6, 5);

  await tap('Bite +10');

  expect(
    screen.getByText('17 to hit · 13 piercing + 5 fire'),
  ).toBeOnTheScreen();
});

test('a natural 20 doubles the dice', async () => {
  const {random} = await openTurnOf('Goblin');
  random.willRoll(20, 20).willRoll(6, 6, 5);

  await tap('Scimitar +4');

  expect(screen.getByText('24 to hit · 13 slashing')).toBeOnTheScreen();
});

test('an attack with advantage keeps the higher die', async () => {
  const {random} = await openTurnOf('Goblin');
  random.willRoll(20, 3, 15).willRoll(6, 1);

  await tap('Advantage', 'checkbox');
  await tap('Scimitar +4');

  expect(screen.getByText('19 to hit · 3 slashing')).toBeOnTheScreen();
});

test('a rolled attack can be applied to a target', async () => {
  const {random} = await openTurnOf('Goblin');
  random.willRoll(20, 11).willRoll(6, 4);
  await tap('Scimitar +4');

  await tap('Apply to…');
  await tap('Mira', 'checkbox');
  expect(
    screen.getByText('Hits AC 15 · Takes 6 · 54 HP left'),
  ).toBeOnTheScreen();
  await tap('Damage');

  expect(row('Mira').getByText('54 / 60')).toBeOnTheScreen();
});

test('damage that depends on a save waits for the GM', async () => {
  const {random} = await openTurnOf('Giant Spider');
  random.willRoll(20, 10).willRoll(8, 2, 4, 4);
  await tap('Bite +5');
  expect(screen.getByText('15 to hit · 5 piercing')).toBeOnTheScreen();

  await tap(/^DC 11 Con save/, 'checkbox');

  expect(
    screen.getByText('15 to hit · 5 piercing + 8 poison'),
  ).toBeOnTheScreen();
});

test('a limited attack spends its use', async () => {
  await openTurnOf('Giant Spider');

  await tap('Web +5 · 1/1');

  expect(button('Web +5 · 0/1')).toBeDisabled();
});

test('a breath is rolled in one tap and halved for a target that saves', async () => {
  const {random} = await openTurnOf('Young Red Dragon');
  random.willRoll(6, ...Array(16).fill(3));

  await tap('Fire Breath DC 17 Dex · 1/1');
  expect(screen.getByText('DC 17 Dex save · 48 fire')).toBeOnTheScreen();

  await tap('Apply to…');
  await tap('Mira saved', 'checkbox');
  await tap('Damage');
  expect(row('Mira').getByText('36 / 60')).toBeOnTheScreen();
});

test('a spent breath rolls its recharge when the turn comes round', async () => {
  const {random} = await openTurnOf('Young Red Dragon');
  await tap(/^Fire Breath/);
  random.willRoll(6, 5);

  await doubleTap('Next turn');

  expect(screen.getByText(/Fire Breath recharged \(5\)/)).toBeOnTheScreen();
});

test("legendary actions are spent on other combatants' turns", async () => {
  await openTurnOf('Adult Red Dragon');
  await tap('Next turn');

  await tap('Use Legendary actions, 3 left');

  expect(button('Use Legendary actions, 2 left')).toBeOnTheScreen();
});

test('a stat block and its spells open over the fight', async () => {
  await openTurnOf('Mage');

  await tap('Mage details');
  await tap('fireball', 'link');
  expect(screen.getByLabelText('Roll 8d6')).toBeOnTheScreen();

  await tap('Close');
  await tap('Close');
  expect(button('Next turn')).toBeOnTheScreen();
});

test('the log tells the fight by round', async () => {
  await openTurnOf('Goblin');
  await doubleTap('Next turn');

  await chooseFromMenu('Fight log');

  const lines = screen
    .getAllByText(/^Round|turn$/)
    .map(({children}) => children.join(''));
  expect(lines).toEqual(['Round 2', "Goblin's turn", 'Round 1', "Mira's turn"]);
});

test('the screen stays awake only while a fight is showing', async () => {
  const {display} = await openTurnOf('Goblin');

  await openTab('Tools');

  expect(display.keepAwake.mock.calls).toEqual([[true], [false]]);
});
