/**
 * @typedef {object} Fight
 * @property {number} round
 * @property {?string} activeId Null until the first Next turn.
 * @property {object[]} combatants In initiative order, each with its `effects`.
 * @property {?object} lastAttack What the active monster last rolled.
 * @property {Object<string, object>} statBlocks Monsters, by a combatant's refId.
 */

/**
 * Everything that can happen in a fight is an action. It leaves untouched
 * combatants as the same objects, so only changed ones are saved and redrawn.
 * @callback Action
 * @param {Fight} fight
 * @param {object} input
 * @param {{random: () => number, newId: () => string}} tools
 * @returns {{fight: Fight, label: string, rolls?: object[]}}
 */

export const indexOfCombatant = (fight, id) =>
  fight.combatants.findIndex(combatant => combatant.id === id);

export const findCombatant = (fight, id) =>
  fight.combatants[indexOfCombatant(fight, id)];

export const activeIndex = fight =>
  fight.activeId === null ? 0 : indexOfCombatant(fight, fight.activeId);

export const activeCombatant = fight => fight.combatants[activeIndex(fight)];

export const statBlockOf = (fight, combatant) =>
  combatant.kind === 'monster' ? fight.statBlocks[combatant.refId] : undefined;

export const nameOf = (fight, id) => findCombatant(fight, id).displayName;

export const mapCombatants = (fight, change) => ({
  ...fight,
  combatants: fight.combatants.map(change),
});

/** `change` is given the combatant and returns the fields to replace. */
export const updateCombatant = (fight, id, change) =>
  mapCombatants(fight, combatant =>
    combatant.id === id ? {...combatant, ...change(combatant)} : combatant,
  );

/** `change(effect, owner)` returns the effect, a new one, or null to drop it. */
export const mapEffects = (fight, change) =>
  mapCombatants(fight, owner => {
    const effects = owner.effects.map(effect => change(effect, owner));
    return effects.every((effect, index) => effect === owner.effects[index])
      ? owner
      : {...owner, effects: effects.filter(Boolean)};
  });

/** An effect that ran out stays stored, so that Previous turn can revive it. */
export const liveEffects = combatant =>
  combatant.effects.filter(effect => effect.roundsLeft !== 0);
