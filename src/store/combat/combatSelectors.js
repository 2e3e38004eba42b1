import {createSelector} from '@reduxjs/toolkit';
import {concentrations, pendingConcentrationSave} from 'rules/concentration';
import {
  activeCombatant,
  activeIndex,
  findCombatant,
  statBlockOf,
} from 'rules/fight';
import {hasPreviousTurn} from 'rules/turns';

/** This encounter's fight, or null while it is not the open one. */
export const selectFight = ({combat: {fight}}, encounterId) =>
  fight?.id === encounterId ? fight : null;

/** The name and round of this encounter's fight, or null while it is not the open one. */
export const selectFightHeading = (state, encounterId) => {
  const fight = selectFight(state, encounterId);
  return fight && {name: fight.name, round: fight.round};
};

export const selectOpenFight = state => state.combat.fight;

// The next three are for parts of Combat, which are drawn only while a fight is open.

/** Who is in the open fight, in order, and where the turn stands. */
export const selectTurnOrder = ({combat: {fight}}) => ({
  ids: fight.combatants.map(({id}) => id),
  activeIndex: activeIndex(fight),
  lastAttack: fight.lastAttack,
});

/** What decides which of the open fight's buttons are on offer. */
export const selectFightStage = ({combat: {fight}}) => ({
  isWon: fight.combatants.every(
    ({kind, defeated}) => kind === 'player' || defeated,
  ),
  isInOrder: fight.combatants.every(({initiative}) => initiative !== null),
  hasPrevious: hasPreviousTurn(fight),
  hasNext: fight.combatants.length > 0,
});

export const selectConcentrationSave = state =>
  pendingConcentrationSave(selectOpenFight(state));

export const selectLastAction = state => state.combat.lastAction;

const selectCasters = createSelector([selectOpenFight], concentrations);

/** All that one combatant's row shows, or null once it has left the open fight. */
export const selectCombatantRow = (state, id) => {
  const {fight} = state.combat;
  const combatant = fight && findCombatant(fight, id);
  if (!combatant) {
    return null;
  }
  const isActive = combatant === activeCombatant(fight);
  return {
    combatant,
    statBlock: statBlockOf(fight, combatant),
    isActive,
    isConcentrating: selectCasters(state).has(id),
    lastAttack: isActive ? fight.lastAttack : null,
  };
};
