import {screen} from '@testing-library/react-native';
import {
  changeHp,
  member,
  row,
  saveDraft,
  saveFight,
  saveParty,
  turnOrder,
} from 'test/encounters';
import {button, chooseFromMenu, fillIn, renderApp, tap} from 'test/renderApp';
import {startStore} from 'test/startStore';

const GOBLIN = {monsters: {goblin: 1}};

let store;

beforeEach(async () => {
  store = await startStore();
  await saveParty(store, 'Lanterns', [member('Mira'), member('Sable')]);
});

const openParty = async () => {
  await renderApp(store.services);
  await tap('Parties');
  await tap('Lanterns');
};

const backToEncounter = async name => {
  await tap('Back');
  await tap('Back');
  await tap(name);
};

/** Mira ends Encounter 1 on 12 HP, and the draft Encounter 2 is opened. */
const woundMira = async () => {
  await saveFight(store, GOBLIN);
  await saveDraft(store, GOBLIN);
  await renderApp(store.services);
  await tap(/^Encounter 1/);
  await changeHp('Mira', 'Damage', 8);
  await chooseFromMenu('End combat');
  await tap('Confirm');
  await tap('Back');
  await tap(/^Encounter 2/);
};

test('a new encounter starts with the party last used', async () => {
  await saveParty(store, 'Crows', [member('Ondry')]);
  await renderApp(store.services);
  await tap('New encounter');
  await tap(/^Change party/);
  await tap('Use Lanterns');
  await tap('Back');

  await tap('New encounter');

  expect(button('Change party: Lanterns')).toBeOnTheScreen();
  expect(button('Mira')).toBeOnTheScreen();
});

test('an absent member is left out in one tap', async () => {
  await saveDraft(store, GOBLIN);
  await renderApp(store.services);
  await tap(/^Encounter 1/);

  await tap('Mira is here', 'checkbox');

  await tap('Start combat');
  expect(turnOrder()).toEqual(['Goblin', 'Sable']);
});

test('a draft follows a level up', async () => {
  await saveDraft(store, GOBLIN);
  await openParty();

  await tap('Level up');

  await backToEncounter(/^Encounter 1/);
  expect(button('Mira')).toHaveTextContent(/Level 2/);
});

test('a running fight ignores a level up', async () => {
  await saveFight(store, GOBLIN);
  await openParty();

  await tap('Level up');

  const {partyMembers} = await store.services.database.userRows();
  expect(partyMembers).toMatchObject([{level: 1}, {level: 1}]);
});

test("a draft follows changes to its party's members", async () => {
  await saveDraft(store, GOBLIN);
  await openParty();
  await tap('Sable');
  await tap('Remove member');
  await tap('Add member');
  await fillIn({Name: 'Torvald'});
  await tap('Save');

  await backToEncounter(/^Encounter 1/);
  await tap('Start combat');

  expect(turnOrder()).toEqual(['Goblin', 'Mira', 'Torvald']);
});

test("wounds carry into the party's next fight, visibly", async () => {
  await woundMira();
  expect(button(/^Mira,/)).toHaveTextContent(/12 \/ 20 HP/);

  await tap('Start combat');

  expect(row('Mira').getByText('12 / 20')).toBeOnTheScreen();
});

test('Long rest restores carried wounds', async () => {
  await woundMira();

  await tap('Long rest');

  await tap('Start combat');
  expect(row('Mira').getByText('20 / 20')).toBeOnTheScreen();
});

test('a deleted party stays in its encounters as a one-off party', async () => {
  await saveDraft(store, GOBLIN);
  await openParty();

  await chooseFromMenu('Delete');
  await tap('Delete party');

  await tap('Back');
  expect(button(/^Encounter 1/)).toHaveTextContent(/Party of 2/);
});

test('a one-off party can be saved for next time', async () => {
  await renderApp();
  await tap('New encounter');
  await tap('Add member');
  await tap('Save');
  await tap(/^Change party/);
  await tap('Save as a party');
  await fillIn({Name: 'Crows'});
  await tap('Save');
  await tap('Back');

  await tap('New encounter');

  expect(
    screen.getByRole('checkbox', {name: 'Player 1 is here'}),
  ).toBeChecked();
});
