/** This encounter's fight, or null while it is not the open one. */
export const selectFight = ({combat: {fight}}, encounterId) =>
  fight?.id === encounterId ? fight : null;

export const selectLastAction = state => state.combat.lastAction;
