import {join, joinMonsters} from './combatants';
import {endConcentration} from './concentration';
import {nextCopyNames} from './copyNames';
import {NO_DEATH_SAVES} from './deathSaves';
import {mapEffects, nameOf, updateCombatant} from './fight';
import {reorder} from './initiative';
import {nextTurn} from './turns';
import {dotted, listOf} from './wording';

const welcome = (fight, combatants) => {
  const newcomers = combatants.slice(fight.combatants.length);
  return {
    fight: reorder(fight, combatants),
    label: `${listOf(newcomers.map(({displayName}) => displayName))} joined`,
  };
};

/** Adds `count` of a `monster` from the bestiary. */
export const addMonsters = (fight, input, tools) =>
  welcome(fight, joinMonsters(fight.combatants, input, tools));

/** Adds a player, or a monster that has no stat block. */
export const addCombatant = (fight, fields, {newId}) => {
  const [displayName] = nextCopyNames(fields.displayName, 1, fight.combatants);
  return welcome(
    fight,
    join(fight.combatants, [{...fields, displayName}], newId),
  );
};

// The unhurt stay unhurt at their new maximum; wounds stay as they are.
const withMaxHp = (combatant, maxHp) =>
  maxHp === null || combatant.currentHp === combatant.maxHp
    ? {maxHp, currentHp: maxHp, ...NO_DEATH_SAVES}
    : {maxHp, currentHp: Math.min(combatant.currentHp, maxHp)};

export const editCombatant = (fight, {id, maxHp, ...fields}) => {
  const next = updateCombatant(fight, id, combatant => ({
    ...fields,
    ...withMaxHp(combatant, maxHp),
  }));
  return {fight: reorder(next), label: `${nameOf(next, id)} was edited`};
};

/** For a monster that fled or surrendered, or came back. */
export const setDefeated = (fight, {id, defeated}) => ({
  fight: updateCombatant(fight, id, () => ({defeated})),
  label: `${nameOf(fight, id)} is ${
    defeated ? 'defeated' : 'back in the fight'
  }`,
});

const passTurnFrom = (fight, id, tools) => {
  if (fight.activeId !== id) {
    return {fight};
  }
  if (fight.combatants.length === 1) {
    return {fight: {...fight, activeId: null}};
  }
  // Marked defeated, the leaver can't be handed the turn again.
  return nextTurn(setDefeated(fight, {id, defeated: true}).fight, {}, tools);
};

export const removeCombatant = (fight, {id}, tools) => {
  const passed = passTurnFrom(fight, id, tools);
  // What counted down on the leaver's turn goes back to its owner's.
  const released = mapEffects(endConcentration(passed.fight, id), effect =>
    effect.turnOfId === id ? {...effect, turnOfId: null} : effect,
  );
  const rest = released.combatants.filter(combatant => combatant.id !== id);
  return {
    fight: reorder(released, rest),
    label: dotted(`${nameOf(fight, id)} was removed`, passed.label),
    rolls: passed.rolls,
  };
};
