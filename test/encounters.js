import {screen, within} from '@testing-library/react-native';
import {setInitiative} from 'rules/initiative';
import * as actions from 'store/actions';
import {selectFight} from 'store/selectors';
import {labelsInListOrder, renderApp, tap, typeOnPad} from './renderApp';
import {startStore} from './startStore';

export const member = (name, fields) => ({
  name,
  level: 1,
  maxHp: 20,
  ac: 15,
  dexMod: 0,
  ...fields,
});

/** Saves "Encounter 1" and gives its id. `monsters` are counts by bundled slug. */
export const saveDraft = async ({dispatch}, {party = [], monsters = {}}) => {
  const id = await dispatch(actions.createEncounter());
  for (const values of party) {
    await dispatch(actions.addMember(id, values));
  }
  for (const [slug, count] of Object.entries(monsters)) {
    await dispatch(actions.stepMonsterCount(id, `srd-${slug}`, count));
  }
  return id;
};

export const saveParty = async ({dispatch}, name, members) => {
  const id = await dispatch(actions.createParty({name}));
  for (const values of members) {
    await dispatch(actions.addCharacter(id, values));
  }
  return id;
};

/** Starts a draft's fight, with `initiatives` by name, and gives ways to play it. */
export const saveFight = async (store, {initiatives = {}, ...draft}) => {
  const id = await saveDraft(store, draft);
  await store.dispatch(actions.startFight(id));
  await store.dispatch(actions.loadFight(id));
  const current = () => selectFight(store.getState(), id);
  const play = (action, input) =>
    store.dispatch(actions.playFight(id, action, input));
  const idOf = name =>
    current().combatants.find(({displayName}) => displayName === name).id;
  for (const [name, initiative] of Object.entries(initiatives)) {
    await play(setInitiative, {id: idOf(name), initiative});
  }
  return {id, current, play, idOf};
};

const openWith = save => async setUp => {
  const store = await startStore();
  await save(store, setUp);
  await renderApp(store.services);
  await tap(/^Encounter 1/);
  return store.services;
};

export const openEditor = openWith(saveDraft);

export const openCombat = openWith(saveFight);

export const row = name => within(screen.getByLabelText(name));

export const turnOrder = () =>
  labelsInListOrder(screen.getAllByRole('button', {name: / details$/})).map(
    label => label.replace(' details', ''),
  );

export const whoseTurn = () =>
  turnOrder().find(name => row(name).queryByText('Now'));

/** `how` is the pad's Damage, Heal or Temp HP. */
export const changeHp = async (name, how, amount) => {
  await tap(new RegExp(`^${name} hit points`));
  typeOnPad(amount);
  await tap(how);
};

export const addCondition = async (name, condition, rounds) => {
  await tap(`Add effect to ${name}`);
  await tap(condition, 'radio');
  await tap(new RegExp(`^Add for ${rounds} round`));
};
