import {rollDie} from './chance';
import {splitCopyName} from './copyNames';
import {activeCombatant, nameOf, updateCombatant} from './fight';
import {searchKey} from './search';
import {countOf} from './wording';

// Lowest first. No key depends on the locale, so every phone agrees.
const sortKeys = ({initiative, dexMod, displayName, order}) => {
  const {stem, number} = splitCopyName(displayName);
  return [
    initiative === null ? Infinity : -initiative,
    -dexMod,
    searchKey(stem),
    number,
    order,
  ];
};

const compareKeys = (a, b) => {
  const index = a.findIndex((key, at) => key !== b[at]);
  if (index === -1) {
    return 0;
  }
  return a[index] < b[index] ? -1 : 1;
};

export const sortCombatants = combatants =>
  combatants
    .map(combatant => ({combatant, keys: sortKeys(combatant)}))
    .sort((a, b) => compareKeys(a.keys, b.keys))
    .map(({combatant}) => combatant);

/** Puts a fight back in order after a change to who is in it, or to a sort key. */
export const reorder = (fight, combatants = fight.combatants) => {
  const sorted = {...fight, combatants: sortCombatants(combatants)};
  // Before the first Next turn, a new top row takes the turn over.
  const isSameTurn = activeCombatant(sorted)?.id === activeCombatant(fight)?.id;
  return isSameTurn ? sorted : {...sorted, lastAttack: null};
};

export const unrolled = (fight, kind) =>
  fight.combatants.filter(
    combatant => combatant.kind === kind && combatant.initiative === null,
  );

export const setInitiative = (fight, {id, initiative}) => ({
  fight: reorder(updateCombatant(fight, id, () => ({initiative}))),
  label: `${nameOf(fight, id)} has initiative ${initiative}`,
});

/** Rolls for the monsters that have none. `byKind` gives all goblins one roll. */
export const rollInitiative = (fight, {byKind}, {random}) => {
  const groupOf = ({id, refId}) => (byKind && refId) || id;
  const rolled = new Map(
    fight.combatants
      .filter(({initiative}) => initiative !== null)
      .map(combatant => [groupOf(combatant), combatant.initiative]),
  );
  const waiting = unrolled(fight, 'monster');
  for (const monster of waiting) {
    if (!rolled.has(groupOf(monster))) {
      rolled.set(groupOf(monster), rollDie(20, random) + monster.dexMod);
    }
  }
  const combatants = fight.combatants.map(combatant =>
    waiting.includes(combatant)
      ? {...combatant, initiative: rolled.get(groupOf(combatant))}
      : combatant,
  );
  return {
    fight: reorder(fight, combatants),
    label: `Rolled initiative for ${countOf(waiting.length, 'monster')}`,
  };
};
