import {makeAttack} from 'rules/attackActions';
import {attacksOf} from 'rules/attacks';
import {addEffect} from 'rules/effects';
import {activeCombatant, liveEffects} from 'rules/fight';
import {rollInitiative} from 'rules/initiative';
import {nextTurn, previousTurn} from 'rules/turns';
import {
  addMember,
  createEncounter,
  generateTreasure,
  loadFight,
  playFight,
  saveTreasure,
  startFight,
} from 'store/actions';
import {selectFight} from 'store/selectors';
import {startWithFiles} from 'test/startWithFiles';

/** Round 2, the drider's turn: its Poisoned has just ended and it has attacked. */
const exportPlayedFight = async () => {
  const {dispatch, getState, exportLists} = await startWithFiles();
  const id = await dispatch(createEncounter({monsterId: 'srd-drider'}));
  const play = (action, input = {}) => dispatch(playFight(id, action, input));
  const hoard = await dispatch(
    generateTreasure({kind: 'hoard', crBand: '17+'}),
  );
  await dispatch(saveTreasure(id, hoard));
  await dispatch(addMember(id, {name: 'Cleric', level: 17}));
  await dispatch(startFight(id));
  await dispatch(loadFight(id));
  await play(rollInitiative);
  const {
    combatants: [drider],
    statBlocks,
  } = selectFight(getState(), id);
  const attack = attacksOf(statBlocks[drider.refId]).find(
    ({options}) => options.length > 0,
  );
  await play(nextTurn);
  await play(addEffect, {ownerIds: [drider.id], name: 'Poisoned', rounds: 1});
  await play(nextTurn);
  await play(makeAttack, {id: drider.id, attack, mode: 'adv'});
  return {id, lists: await exportLists()};
};

test('a played fight reaches another phone whole', async () => {
  const {lists} = await exportPlayedFight();

  const {exportLists} = await startWithFiles(lists);

  expect(await exportLists()).toEqual(lists);
});

test('Previous turn on the other phone revives what had ended', async () => {
  const {id, lists} = await exportPlayedFight();
  const {dispatch, getState} = await startWithFiles(lists);
  await dispatch(loadFight(id));

  await dispatch(playFight(id, previousTurn));

  const fight = selectFight(getState(), id);
  expect(fight.round).toBe(1);
  expect(activeCombatant(fight).displayName).toBe('Cleric');
  expect(liveEffects(fight.combatants[0])).toMatchObject([
    {name: 'Poisoned', roundsLeft: 1},
  ]);
});
