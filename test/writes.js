import {screen} from '@testing-library/react-native';
import {addCondition, changeHp} from './encounters';
import {
  chooseFromMenu,
  fillIn,
  flip,
  openTab,
  tap,
  typeOnPad,
} from './renderApp';

const FIGHT = /^Encounter 1/;
const DRAFT = /^Encounter 2/;
const BACKUP = JSON.stringify({
  format: 1,
  monsters: [{id: 'hound', name: 'Ash Hound', ac: 12, hp: 9, cr: 1}],
  encounters: [{name: 'The ford', monsters: [{monsterId: 'hound', count: 2}]}],
});

const tab = name => () => openTab(name);
const radio = name => () => tap(name, 'radio');
const typing = values => () => fillIn(values);
const pad = number => () => typeOnPad(number);
const menu = name => () => chooseFromMenu(name);
const hurtMira = amount => () => changeHp('Mira', 'Damage', amount);

const starFirstName = () => {
  const [star] = screen.getAllByRole('checkbox', {name: /^Favourite/});
  return tap(star.props.accessibilityLabel, 'checkbox');
};

const failedImport = async ({files, database}) => {
  files.pick.mockResolvedValue({name: 'backup.json', text: BACKUP});
  database.failNextWrite();
  await tap('Import from file');
};

const LANTERNS = ['Parties', 'Lanterns'];
const NEW_MEMBER = ['Add member', typing({Name: 'Ondry'}), 'Save'];
const ONE_OFF_PARTY = [DRAFT, /^Change party/, 'Use a one-off party'];
const END_WOUNDED = [
  FIGHT,
  hurtMira(3),
  menu('End combat'),
  'Hoard',
  'Confirm and keep treasure',
];
const BLESS = [
  FIGHT,
  'Next turn',
  'Add effect to Mira',
  typing({'Effect name': 'bless'}),
  'Add effect',
];
const DRAGON_JOINS = [
  FIGHT,
  'Add combatant',
  typing({'Search monsters': 'adult red'}),
  'Add Adult Red Dragon',
];
const NEW_SPELL = [
  tab('Compendium'),
  radio('Spells'),
  'New spell',
  typing({Name: 'Cinder Step', Level: 1}),
  'Save',
];
const ABOLETH = [tab('Compendium'), /^Aboleth/, 'Add to encounter'];
const TRACKER = tab('Player Tracker');
const CHARACTER = [TRACKER, 'Edit character', typing({'Max HP': 9}), 'Save'];
const PRONE = [TRACKER, 'Add effect', radio('Prone'), 'Add for 2 rounds'];

const ENCOUNTER_WRITES = {
  'a new encounter': ['New encounter'],
  'a rename': [DRAFT, 'Rename', typing({Name: 'The ford'}), 'Save'],
  notes: [DRAFT, 'Add notes', typing({Notes: 'An ambush'}), 'Save'],
  'an absence': [DRAFT, () => tap('Mira is here', 'checkbox')],
  'a duplicate': [DRAFT, menu('Duplicate')],
  'a new member': [DRAFT, ...NEW_MEMBER],
  'an edited member': [DRAFT, 'Mira', typing({Level: 4}), 'Save'],
  'a removed member': [DRAFT, ...NEW_MEMBER, 'Ondry', 'Remove member'],
  'a change of party': ONE_OFF_PARTY,
  'a one-off party saved': [
    ...ONE_OFF_PARTY,
    ...NEW_MEMBER,
    /^Change party/,
    'Save as a party',
    typing({Name: 'Crows'}),
    'Save',
  ],
  'a rest before a fight': [...END_WOUNDED, 'Back', DRAFT, /^Long rest/],
  'a picked monster': [
    DRAFT,
    'Add monsters',
    typing({'Search monsters': '4 zom'}),
    'Add Zombie',
  ],
  "a monster's count": [DRAFT, 'One more Goblin'],
  'a suggestion': [DRAFT, 'Suggest an encounter', 'Use this'],
  'removed treasure': [...END_WOUNDED, 'Remove', 'Remove treasure'],
  'a deleted encounter': [DRAFT, menu('Delete'), 'Delete encounter'],
  'the start of a fight': [DRAFT, 'Start combat'],
};

const PARTY_WRITES = {
  'a new party': ['Parties', 'New party', typing({Name: 'Crows'}), 'Save'],
  'a renamed party': [
    ...LANTERNS,
    menu('Rename'),
    typing({Name: 'Crows'}),
    'Save',
  ],
  'a new character': [...LANTERNS, 'Add member', 'Save'],
  'an edited character': [...LANTERNS, 'Mira', typing({Level: 4}), 'Save'],
  'a removed character': [...LANTERNS, 'Mira', 'Remove member'],
  'a deleted party': [...LANTERNS, menu('Delete'), 'Delete party'],
  'a level up': [...LANTERNS, 'Level up'],
  'a long rest': [...END_WOUNDED, 'Back', ...LANTERNS, 'Long rest'],
};

const COMBAT_WRITES = {
  'the next turn': [FIGHT, 'Next turn'],
  'the previous turn': [FIGHT, 'Next turn', 'Previous turn'],
  'an initiative': [FIGHT, /^Mira initiative/, pad(3), 'Done'],
  'rolled initiative': [DRAFT, 'Start combat', 'Roll initiative'],
  damage: [FIGHT, /^Goblin hit points/, pad(3), 'Damage'],
  healing: [FIGHT, hurtMira(3), /^Mira hit points/, pad(2), 'Heal'],
  'temporary HP': [FIGHT, /^Mira hit points/, pad(5), 'Temp HP'],
  'a death save': [FIGHT, hurtMira(20), 'Next turn', 'Success'],
  'a rolled death save': [FIGHT, hurtMira(20), 'Next turn', 'Roll death save'],
  'an attack': [FIGHT, 'Scimitar +4'],
  'an effect': BLESS,
  'a removed effect': [
    FIGHT,
    () => addCondition('Mira', 'Prone', 2),
    /^Prone, /,
    'Remove Prone',
  ],
  'kept concentration': [...BLESS, hurtMira(3), 'Kept concentration'],
  'lost concentration': [...BLESS, hurtMira(3), 'Lost concentration'],
  'a monster that joins': DRAGON_JOINS,
  'a legendary use': [
    ...DRAGON_JOINS,
    'Adult Red Dragon details',
    /^One fewer Legendary Resistance/,
  ],
  'a quick combatant': [
    FIGHT,
    'Add combatant',
    'Quick combatant or player',
    typing({Name: 'Guard', 'Max HP': 11}),
    'Add',
  ],
  'an edited combatant': [
    FIGHT,
    'Goblin details',
    'Edit',
    typing({Name: 'Scout'}),
    'Save',
  ],
  'a defeat': [FIGHT, 'Goblin details', 'Mark defeated'],
  'a removed combatant': [FIGHT, 'Goblin details', 'Remove'],
  'an undo': [FIGHT, 'Undo'],
  'the end of a fight': END_WOUNDED,
};

const COMPENDIUM_WRITES = {
  'a custom entry': NEW_SPELL,
  'an edited entry': [...NEW_SPELL, 'Edit', typing({Level: 2}), 'Save'],
  'a deleted entry': [...NEW_SPELL, 'Delete', 'Delete spell'],
  'a monster sent to a draft': [...ABOLETH, 'Encounter 2'],
  'a monster sent to a new encounter': [...ABOLETH, 'New encounter'],
};

const TOOL_WRITES = {
  'a favourite name': [
    tab('Tools'),
    radio('Names'),
    'Generate 10 names',
    starFirstName,
  ],
  'a roll': [tab('Tools'), typing({'Dice expression': '2d6'}), 'Roll'],
  'a quick die': [tab('Tools'), 'd20'],
  'saved treasure': [
    tab('Tools'),
    radio('Treasure'),
    'Generate',
    'Save to encounter',
    'Encounter 2',
  ],
};

const TRACKER_WRITES = {
  "the tracker's character": CHARACTER,
  "the tracker's damage": [...CHARACTER, 'Damage or heal', pad(3), 'Damage'],
  "the tracker's effect": PRONE,
  "the tracker's removed effect": [...PRONE, 'Remove Prone'],
  "the tracker's round": [TRACKER, 'Next round'],
  "the tracker's reset": [TRACKER, 'Next round', 'Reset'],
};

const SETTINGS_WRITES = {
  'a switch': [tab('Settings'), () => flip('Roll monster HP', true)],
  'the difficulty method': [tab('Settings'), radio('2024 budgets')],
  'a removed source': [
    ...NEW_SPELL,
    tab('Settings'),
    'Your sources',
    'Remove Homebrew',
    'Remove source',
  ],
  'an import': [tab('Settings'), failedImport, 'Retry'],
  'a wipe': [tab('Settings'), 'Delete all user data', 'Delete everything'],
};

/**
 * Each kind of write: the steps that lead to it, then the one that saves.
 * A step is a function of the services, or the name of a button to tap.
 */
export const WRITES = {
  ...ENCOUNTER_WRITES,
  ...PARTY_WRITES,
  ...COMBAT_WRITES,
  ...COMPENDIUM_WRITES,
  ...TOOL_WRITES,
  ...TRACKER_WRITES,
  ...SETTINGS_WRITES,
};
