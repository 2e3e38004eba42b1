import items from 'assets/content/items.json';
import monsters from 'assets/content/monsters.json';
import spells from 'assets/content/spells.json';
import {addEffect} from 'rules/effects';
import {ENTRY_KINDS} from 'rules/entries';
import {dealDamage, heal} from 'rules/hitPoints';
import {editCombatant} from 'rules/roster';
import {TRACKER_ID, resetRounds} from 'rules/tracker';
import {nextTurn, previousTurn} from 'rules/turns';
import * as actions from 'store/actions';
import * as selectors from 'store/selectors';
import {NAMES} from 'test/randomAction';
import {SOURCES, anyCustomEntry} from './picks';

const BUNDLED = {monsters, spells, items};

export const compendium = async user => {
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

export const dice = ({any, upTo}) => ({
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

export const names = ({any}) => ({
  load: actions.loadFavoriteNames(),
  offers: () => [
    actions.toggleFavoriteName({name: any(NAMES), ancestry: 'elf'}),
  ],
});

export const tracker = ({any, upTo}) => {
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

export const settings = async ({dispatch, any, upTo, backups}) => {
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
