import {askConcentrationSave, endConcentration} from './concentration';
import {
  DEATH_SAVES,
  NO_DEATH_SAVES,
  failDeathSaves,
  isDown,
} from './deathSaves';
import {resolveDamage} from './defences';
import {findCombatant, nameOf, statBlockOf, updateCombatant} from './fight';
import {groupBy} from './groupBy';
import {listOf} from './wording';

const deathSavesAfter = (player, wound, isCritical) => {
  // Damage left over at 0 HP that reaches the maximum kills outright.
  if (wound - player.currentHp >= player.maxHp) {
    return failDeathSaves(player, DEATH_SAVES);
  }
  return isDown(player) ? failDeathSaves(player, isCritical ? 2 : 1) : {};
};

/** A combatant after damage. Temporary HP go first. */
export const damaged = (combatant, amount, isCritical = false) => {
  const absorbed = Math.min(combatant.tempHp, amount);
  const wound = amount - absorbed;
  const shielded = {...combatant, tempHp: combatant.tempHp - absorbed};
  if (combatant.maxHp === null || wound === 0) {
    return shielded;
  }
  const currentHp = Math.max(combatant.currentHp - wound, 0);
  return combatant.kind === 'monster'
    ? {...shielded, currentHp, defeated: combatant.defeated || currentHp === 0}
    : {
        ...shielded,
        currentHp,
        ...deathSavesAfter(combatant, wound, isCritical),
      };
};

const healed = ({currentHp, maxHp}, amount) => {
  if (maxHp === null || amount === 0) {
    return {};
  }
  const risen = currentHp === 0 ? {defeated: false, ...NO_DEATH_SAVES} : {};
  return {currentHp: Math.min(currentHp + amount, maxHp), ...risen};
};

/** What one target, `{id, saved, accepted}`, takes after its save and defences. */
export const damageTo = (fight, {id, saved, accepted}, parts) =>
  resolveDamage({
    parts,
    saved,
    accepted,
    defences: statBlockOf(fight, findCombatant(fight, id)),
  });

const strike = (fight, {id, amount}, isCritical) => {
  if (amount === 0) {
    return fight;
  }
  const next = updateCombatant(fight, id, target =>
    damaged(target, amount, isCritical),
  );
  return findCombatant(next, id).currentHp === 0
    ? endConcentration(next, id)
    : askConcentrationSave(next, id, amount);
};

const namesOf = (fight, targets) =>
  listOf(targets.map(({id}) => nameOf(fight, id)));

// "A and C took 9 damage; B took 4 damage"
const describeAmounts = (fight, changes, wordingOf) =>
  [...groupBy(changes, ({amount}) => amount)]
    .map(([amount, alike]) => `${namesOf(fight, alike)} ${wordingOf(amount)}`)
    .join('; ');

/** `parts` are `{amount, type}`, so that each can meet a different defence. */
export const dealDamage = (fight, {targets, parts, isCritical}) => {
  const hits = targets.map(target => ({
    id: target.id,
    amount: damageTo(fight, target, parts).amount,
  }));
  return {
    fight: hits.reduce((next, hit) => strike(next, hit, isCritical), fight),
    label: describeAmounts(fight, hits, amount => `took ${amount} damage`),
  };
};

const updateTargets = (fight, targets, change) =>
  targets.reduce((next, {id}) => updateCombatant(next, id, change), fight);

export const heal = (fight, {targets, amount}) => {
  const gains = targets.map(({id}) => {
    const {currentHp, maxHp} = findCombatant(fight, id);
    return {
      id,
      amount: maxHp === null ? amount : Math.min(amount, maxHp - currentHp),
    };
  });
  return {
    fight: updateTargets(fight, targets, target => healed(target, amount)),
    label: describeAmounts(fight, gains, gain => `regained ${gain} HP`),
  };
};

/** Temporary HP don't stack: a grant replaces the old amount. */
export const grantTempHp = (fight, {targets, amount}) => ({
  fight: updateTargets(fight, targets, () => ({tempHp: amount})),
  label: `${namesOf(fight, targets)} gained ${amount} temporary HP`,
});
