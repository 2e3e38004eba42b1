import {
  liveEffects,
  mapCombatants,
  mapEffects,
  nameOf,
  updateCombatant,
} from './fight';

// A combatant concentrates while any effect in the fight names it as its caster.

/** The spell that each caster concentrates on, by combatant id. */
export const concentrations = fight =>
  new Map(
    fight.combatants
      .flatMap(liveEffects)
      .filter(effect => effect.casterId !== null)
      // Spells last, so that Hold Person names it rather than its Paralyzed.
      .sort((a, b) => b.isCondition - a.isCondition)
      .map(effect => [effect.casterId, effect.name]),
  );

export const endConcentration = (fight, casterId) =>
  updateCombatant(
    mapEffects(fight, effect => (effect.casterId === casterId ? null : effect)),
    casterId,
    () => ({concentrationDcs: []}),
  );

/**
 * Casting a second spell ends the first. A condition is taken as part of the
 * spell at hand, and the same spell on another target as the same casting.
 */
export const beginConcentration = (fight, {casterId, name, isCondition}) => {
  if (isCondition) {
    return fight;
  }
  const isOtherSpell = effect =>
    effect.casterId === casterId && !effect.isCondition && effect.name !== name;
  if (fight.combatants.flatMap(liveEffects).some(isOtherSpell)) {
    return endConcentration(fight, casterId);
  }
  // Previous turn must not revive an expired spell beside the new one.
  return mapEffects(fight, effect => (isOtherSpell(effect) ? null : effect));
};

export const askConcentrationSave = (fight, id, damage) =>
  concentrations(fight).has(id)
    ? updateCombatant(fight, id, ({concentrationDcs}) => ({
        concentrationDcs: [
          ...concentrationDcs,
          Math.max(10, Math.floor(damage / 2)),
        ],
      }))
    : fight;

/** The save to ask about now: `{id, displayName, spell, dc}`, or null. */
export const pendingConcentrationSave = fight => {
  const casters = fight.combatants.filter(
    ({concentrationDcs}) => concentrationDcs.length > 0,
  );
  for (const {id, displayName, concentrationDcs} of casters) {
    const spell = concentrations(fight).get(id);
    if (spell) {
      return {id, displayName, spell, dc: concentrationDcs[0]};
    }
  }
  return null;
};

/** A reminder that nobody answered lapses with the turn. */
export const forgetConcentrationSaves = fight =>
  mapCombatants(fight, combatant =>
    combatant.concentrationDcs.length > 0
      ? {...combatant, concentrationDcs: []}
      : combatant,
  );

export const keepConcentration = (fight, {id}) => ({
  fight: updateCombatant(fight, id, ({concentrationDcs}) => ({
    concentrationDcs: concentrationDcs.slice(1),
  })),
  label: `${nameOf(fight, id)} kept concentration`,
});

export const loseConcentration = (fight, {id}) => ({
  fight: endConcentration(fight, id),
  label: `${nameOf(fight, id)} lost concentration`,
});
