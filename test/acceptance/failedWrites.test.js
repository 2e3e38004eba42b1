import {act, screen} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {
  changeHp,
  member,
  saveDraft,
  saveFight,
  saveParty,
} from 'test/encounters';
import {
  chooseFromMenu,
  fillIn,
  flip,
  openTab,
  renderApp,
  tap,
  typeOnPad,
} from 'test/renderApp';
import {startStore} from 'test/startStore';

const FIGHT = /^Encounter 1/;
const DRAFT = /^Encounter 2/;
const BACKUP = JSON.stringify({
  format: 1,
  monsters: [{id: 'hound', name: 'Ash Hound', ac: 12, hp: 9, cr: 1}],
  encounters: [{name: 'The ford', monsters: [{monsterId: 'hound', count: 2}]}],
});

let services;

const tab = name => () => openTab(name);
const radio = name => () => tap(name, 'radio');
const typing = values => () => fillIn(values);
const pad = number => () => typeOnPad(number);
const menu = name => () => chooseFromMenu(name);

const take = step => (typeof step === 'function' ? step() : tap(step));

const starFirstName = () => {
  const [star] = screen.getAllByRole('checkbox', {name: /^Favourite/});
  return tap(star.props.accessibilityLabel, 'checkbox');
};

const NEW_SPELL = [
  tab('Compendium'),
  radio('Spells'),
  'New spell',
  typing({Name: 'Cinder Step', Level: 1}),
  'Save',
];

const failedImport = async () => {
  services.files.pick.mockResolvedValue({name: 'backup.json', text: BACKUP});
  services.database.failNextWrite();
  await tap('Import from file');
};

// Each kind of write: the steps that lead to it, then the one that saves.
// A step is a function, or the name of a button to tap.
const WRITES = {
  'a new encounter': ['New encounter'],
  'a rename': [DRAFT, 'Rename', typing({Name: 'The ford'}), 'Save'],
  notes: [DRAFT, 'Add notes', typing({Notes: 'An ambush'}), 'Save'],
  'an absence': [DRAFT, () => tap('Mira is here', 'checkbox')],
  'a duplicate': [DRAFT, menu('Duplicate')],
  'a new member': [DRAFT, 'Add member', typing({Name: 'Ondry'}), 'Save'],
  'an edited member': [DRAFT, 'Mira', typing({Level: 4}), 'Save'],
  'a change of party': [DRAFT, /^Change party/, 'Use a one-off party'],
  'a picked monster': [
    DRAFT,
    'Add monsters',
    typing({'Search monsters': '4 zom'}),
    'Add Zombie',
  ],
  'a suggestion': [DRAFT, 'Suggest an encounter', 'Use this'],
  'a deleted encounter': [DRAFT, menu('Delete'), 'Delete encounter'],
  'the start of a fight': [DRAFT, 'Start combat'],
  'a new party': ['Parties', 'New party', typing({Name: 'Crows'}), 'Save'],
  'a new character': ['Parties', 'Lanterns', 'Add member', 'Save'],
  'a removed character': ['Parties', 'Lanterns', 'Mira', 'Remove member'],
  'a deleted party': ['Parties', 'Lanterns', menu('Delete'), 'Delete party'],
  'a level up': ['Parties', 'Lanterns', 'Level up'],
  'the next turn': [FIGHT, 'Next turn'],
  'an initiative': [FIGHT, /^Mira initiative/, pad(3), 'Done'],
  damage: [FIGHT, /^Goblin hit points/, pad(3), 'Damage'],
  'an attack': [FIGHT, 'Scimitar +4'],
  'an effect': [
    FIGHT,
    'Add effect to Mira',
    typing({'Effect name': 'Bless'}),
    'Add effect',
  ],
  'a removed combatant': [FIGHT, 'Goblin details', 'Remove'],
  'an undo': [FIGHT, 'Undo'],
  'the end of a fight': [
    FIGHT,
    () => changeHp('Mira', 'Damage', 3),
    menu('End combat'),
    'Hoard',
    'Confirm and keep treasure',
  ],
  'a custom entry': NEW_SPELL,
  'a deleted entry': [...NEW_SPELL, 'Delete', 'Delete spell'],
  'a removed source': [
    ...NEW_SPELL,
    tab('Settings'),
    'Your sources',
    'Remove Homebrew',
    'Remove source',
  ],
  'a favourite name': [
    tab('Tools'),
    radio('Names'),
    'Generate 10 names',
    starFirstName,
  ],
  'a switch': [tab('Settings'), () => flip('Roll monster HP', true)],
  'a roll': [tab('Tools'), typing({'Dice expression': '2d6'}), 'Roll'],
  'saved treasure': [
    tab('Tools'),
    radio('Treasure'),
    'Generate',
    'Save to encounter',
    'Encounter 2',
  ],
  "the tracker's effect": [
    tab('Player Tracker'),
    'Add effect',
    radio('Prone'),
    'Add for 2 rounds',
  ],
  "the tracker's round": [tab('Player Tracker'), 'Next round'],
  'an import': [tab('Settings'), failedImport, 'Retry'],
  'a wipe': [tab('Settings'), 'Delete all user data', 'Delete everything'],
};

const openAt = async steps => {
  const store = await startStore();
  await saveParty(store, 'Lanterns', [member('Mira')]);
  await saveFight(store, {
    monsters: {goblin: 1},
    initiatives: {Goblin: 19, Mira: 7},
  });
  await saveDraft(store, {monsters: {goblin: 2}});
  services = await renderApp(store.services);
  for (const step of steps) {
    await take(step);
  }
  return services.database;
};

const countStatements = async (steps, saveStep) => {
  const database = await openAt(steps);
  database.writes = [];
  await take(saveStep);
  screen.unmount();
  return database.writes.length;
};

test.each(Object.entries(WRITES))(
  '%s can fail at any statement, change nothing, and be tried again',
  async (_, path) => {
    const steps = path.slice(0, -1);
    const saveStep = path.at(-1);
    const statements = await countStatements(steps, saveStep);
    const database = await openAt(steps);
    const before = await database.userRows();

    for (let survivors = 0; survivors <= statements; survivors++) {
      database.failNextWrite(survivors);
      await take(saveStep);
      expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
      expect(await database.userRows()).toEqual(before);
      act(() => Toast.hide());
    }

    await take(saveStep);
    expect(screen.queryByText("Couldn't save")).toBeNull();
    expect(await database.userRows()).not.toEqual(before);
  },
);
