import {sortCombatants} from './initiative';

/** The records to put and the ids to remove that turn one list into another. */
export const diffRecords = (from, to) => {
  const unchanged = new Set(from);
  const keptIds = new Set(to.map(({id}) => id));
  return {
    put: to.filter(record => !unchanged.has(record)),
    remove: from.map(({id}) => id).filter(id => !keptIds.has(id)),
  };
};

/** What turns one fight into another. Undo stores it, so no action needs an inverse. */
export const diffFights = (from, to) => ({
  turn: {round: to.round, activeId: to.activeId, lastAttack: to.lastAttack},
  ...diffRecords(from.combatants, to.combatants),
});

export const applyDiff = (fight, {turn, put, remove}) => {
  const replaced = new Set([...remove, ...put.map(({id}) => id)]);
  const kept = fight.combatants.filter(({id}) => !replaced.has(id));
  return {...fight, ...turn, combatants: sortCombatants([...kept, ...put])};
};
