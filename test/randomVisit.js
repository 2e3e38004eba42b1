import items from 'assets/content/items.json';
import monsters from 'assets/content/monsters.json';
import spells from 'assets/content/spells.json';
import {pickOne, rollDie} from 'rules/chance';
import {addEffect} from 'rules/effects';
import {ENTRY_KINDS} from 'rules/entries';
import {dealDamage, heal} from 'rules/hitPoints';
import {addMonsters, editCombatant} from 'rules/roster';
import {TRACKER_ID, resetRounds} from 'rules/tracker';
import {CR_BANDS} from 'rules/treasure';
import {nextTurn, previousTurn} from 'rules/turns';
import * as actions from 'store/actions';
import * as selectors from 'store/selectors';
import {NAMES, randomAction} from './randomAction';

const BUNDLED = {monsters, spells, items};
const SOURCES = ['Homebrew', "Ash's 📕"];

const anyMember = ({any, upTo}) => ({
  name: any(NAMES),
  level: upTo(20),
  maxHp: any([null, upTo(40)]),
  ac: any([null, upTo(20)]),
  dexMod: upTo(5),
});

const anyEncounterId = async ({dispatch, any}, statuses) => {
  const all = await dispatch(actions.loadEncounterNames({onlyDrafts: false}));
  return any(all.filter(({status}) => statuses.includes(status)))?.id;
};

const anyCustomEntry = async ({dispatch, any}, kind) => {
  const filters = {source: any(SOURCES)};
  const {rows} = await dispatch(actions.searchEntries({kind, filters}));
  return dispatch(actions.loadEntry({kind, id: any(rows)?.id ?? null}));
};

const anyMonster = async user =>
  (await anyCustomEntry(user, 'monsters')) ?? user.any(monsters);

const editorOf = id => ({
  load: actions.loadEncounter(id),
  select: state => selectors.selectEncounter(state, id),
});

const encounterList = async user => {
  const id = await anyEncounterId(user, ['draft', 'active', 'completed']);
  const monster = await anyMonster(user);
  return {
    load: actions.loadEncounters({}),
    offers: ({count}) => [
      actions.createEncounter(),
      actions.createEncounter({monsterId: monster.id}),
      id && actions.duplicateEncounter(id),
      ...Array(count).fill(count > 3 && actions.deleteEncounter(id)),
    ],
  };
};

const anyEditor = async user => {
  const {dispatch, any} = user;
  const id = await anyEncounterId(user, ['draft', 'active', 'completed']);
  const hoard = await dispatch(
    actions.generateTreasure({kind: 'hoard', crBand: any(CR_BANDS)}),
  );
  return (
    id && {
      ...editorOf(id),
      offers: ({status, treasure}) => [
        actions.saveEncounterText(id, {[any(['name', 'notes'])]: any(NAMES)}),
        actions.saveTreasure(id, hoard),
        treasure.length > 0 && actions.removeTreasure(any(treasure)),
        status === 'active' && actions.completeFight(id, any([null, hoard])),
      ],
    }
  );
};

const draftEditor = async user => {
  const {dispatch, any} = user;
  const id = await anyEncounterId(user, ['draft']);
  const monster = await anyMonster(user);
  const otherParty = any([null, ...(await dispatch(actions.loadParties()))]);
  const offers = ({party, savedParty}) => {
    const member = any(party);
    const character = savedParty && any(savedParty.characters);
    return [
      actions.addMember(id, anyMember(user)),
      member && actions.editMember(member, anyMember(user)),
      member?.characterId === null && actions.removeMember(member),
      character && actions.toggleAttendance(id, character),
      actions.chooseParty(id, otherParty?.id ?? null),
      member && !savedParty && actions.saveAsParty(id, {name: any(NAMES)}),
      savedParty && actions.restBeforeEncounter(id),
      actions.stepMonsterCount(id, monster.id, any([-1, 1, 2])),
      actions.replaceMonsters(id, [{monster, count: 2}]),
      actions.startFight(id),
    ];
  };
  return id && {...editorOf(id), offers};
};

const combat = async user => {
  const id = await anyEncounterId(user, ['active']);
  const monster = await anyMonster(user);
  return (
    id && {
      load: actions.loadFight(id),
      select: state => ({
        ...selectors.selectFight(state, id),
        // Those of monsters that have left stay in memory, unseen.
        statBlocks: null,
        lastAction: selectors.selectLastAction(state),
      }),
      offers: () => [
        ...Array(4).fill(
          actions.playFight(
            id,
            ...randomAction(
              selectors.selectFight(user.getState(), id),
              user.random,
            ),
          ),
        ),
        actions.playFight(id, addMonsters, {monster, count: 1}),
        actions.undoLastAction(id),
      ],
    }
  );
};

const parties = user => ({
  load: actions.loadParties(),
  offers: all => {
    const party = user.any(all);
    const character = party && user.any(party.characters);
    const named = {name: user.any(NAMES)};
    return [
      all.length > 2
        ? actions.deleteParty(party.id)
        : actions.createParty(named),
      party && actions.renameParty(party.id, named),
      party && actions.addCharacter(party.id, anyMember(user)),
      party && user.any([actions.levelUpParty, actions.restParty])(party.id),
      character && actions.editCharacter(character, anyMember(user)),
      character && actions.removeCharacter(character),
    ];
  },
});

const compendium = async user => {
  const {any} = user;
  const kind = any(ENTRY_KINDS);
  const entry = await anyCustomEntry(user, kind);
  const typed = {name: any(NAMES), source: any(SOURCES)};
  return {
    load: actions.searchEntries({kind, filters: {source: typed.source}}),
    offers: () => [
      actions.saveEntry(kind, {...any(BUNDLED[kind]), ...typed, id: null}),
      entry && actions.saveEntry(kind, {...entry, ...typed}),
      entry && actions.deleteEntry({kind, id: entry.id}),
    ],
  };
};

const dice = ({any, upTo}) => ({
  load: actions.loadRolls(),
  select: selectors.selectRolls,
  offers: () => [
    actions.rollExpression({
      expression: `${upTo(3)}d20 + ${upTo(9)}`,
      mode: any(['normal', 'adv', 'dis']),
      label: any(NAMES),
    }),
  ],
});

const names = ({any}) => ({
  load: actions.loadFavoriteNames(),
  offers: () => [
    actions.toggleFavoriteName({name: any(NAMES), ancestry: 'elf'}),
  ],
});

const tracker = ({any, upTo}) => {
  const id = TRACKER_ID;
  const targets = [{id}];
  const effect = {
    ownerIds: [id],
    name: any(NAMES),
    rounds: any([null, 1, 2]),
    countsAt: 'end',
    turnOfId: null,
    casterId: any([null, id]),
  };
  return {
    load: actions.loadTracker(),
    // With one combatant, it is always their turn.
    select: state => ({...selectors.selectTracker(state), activeId: id}),
    offers: () =>
      [
        [nextTurn],
        [any([previousTurn, resetRounds])],
        [editCombatant, {id, displayName: any(NAMES), maxHp: upTo(40)}],
        [dealDamage, {targets, parts: [{amount: upTo(20), type: null}]}],
        [heal, {targets, amount: upTo(20)}],
        [addEffect, effect],
      ].map(move => actions.playTracker(...move)),
  };
};

const importing = (text, onConflict) => async dispatch => {
  const plan = await dispatch(actions.readImport({name: 'backup.json', text}));
  await dispatch(actions.applyImport(plan, onConflict));
};

const settings = async ({dispatch, any, upTo, backups}) => {
  backups.push(await dispatch(actions.buildBackup()));
  return {
    load: actions.loadSettings(),
    select: selectors.selectSettings,
    offers: () => [
      actions.saveSettings({difficultyMethod: any(['2014', '2024'])}),
      actions.saveSettings({rollHitPoints: any([true, false])}),
      actions.removeSource(any(SOURCES)),
      importing(any(backups), any(['replace', 'replace', 'keepBoth'])),
      upTo(10) === 1 && actions.deleteUserData(),
    ],
  };
};

const SCREENS = [
  ...Array(4).fill(combat),
  ...Array(4).fill(draftEditor),
  encounterList,
  anyEditor,
  parties,
  compendium,
  dice,
  names,
  tracker,
  settings,
];

/**
 * Opens any screen that has something on it. `change` is a thunk that it offers,
 * `shown()` what it now shows, and `openIn(store)` what it shows in another store.
 * `backups` gathers the exports that a later visit may import.
 */
export const randomVisit = async (store, random, backups) => {
  const any = choices => pickOne(choices, random);
  const upTo = highest => rollDie(highest, random);
  const screen = await any(SCREENS)({...store, any, upTo, random, backups});
  if (!screen) {
    return randomVisit(store, random, backups);
  }

  // A screen either follows the store or runs its query again after a change.
  const {load, select, offers} = screen;
  const openIn = async ({dispatch, getState}) => {
    const loaded = await dispatch(load);
    return select ? select(getState()) : loaded;
  };
  return {
    openIn,
    shown: () => (select ? select(store.getState()) : openIn(store)),
    change: any(offers(await openIn(store)).filter(Boolean)),
  };
};
