import {createSelector} from '@reduxjs/toolkit';
import {concentrations} from 'rules/concentration';
import {activeCombatant, findCombatant, statBlockOf} from 'rules/fight';

/** This encounter's fight, or null while it is not the open one. */
export const selectFight = ({combat: {fight}}, encounterId) =>
  fight?.id === encounterId ? fight : null;

export const selectLastAction = state => state.combat.lastAction;

const selectCasters = createSelector(
  [state => state.combat.fight],
  concentrations,
);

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
