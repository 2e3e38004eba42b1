import {
  attackDamage,
  rollAttack,
  rollSaveAttack,
  toggleAttackOption,
} from './attackRoll';
import {activeCombatant} from './fight';
import Refusal from './Refusal';
import {stepUse} from './uses';
import {dotted} from './wording';

/** "12 piercing + 7 fire" */
export const describeDamage = parts =>
  parts.map(({amount, type}) => `${amount} ${type ?? 'damage'}`).join(' + ');

/** "17 to hit · 12 piercing", or "DC 21 Dex save · 63 fire" */
export const describeAttack = result =>
  dotted(
    result.save ? `${result.save} save` : `${result.toHit} to hit`,
    describeDamage(attackDamage(result)),
  );

const attackLabel = (attacker, result) =>
  `${attacker.displayName}'s ${result.name}: ${describeAttack(result)}`;

/** Rolls one of the active monster's attacks, spending a use if it is limited. */
export const makeAttack = (fight, {id, attack, mode}, {random}) => {
  const attacker = activeCombatant(fight);
  if (attacker.id !== id) {
    throw new Refusal('That turn is over');
  }
  const isLimited = attacker.uses.some(({name}) => name === attack.name);
  const next = isLimited
    ? stepUse(fight, {id, name: attack.name, step: -1}).fight
    : fight;
  const {result, rolls} = attack.save
    ? rollSaveAttack(attack, random)
    : rollAttack(attack, mode, random);
  return {
    fight: {...next, lastAttack: result},
    label: attackLabel(attacker, result),
    rolls,
  };
};

/** Takes or leaves one of the rolled attack's alternatives or extras. */
export const chooseAttackOption = (fight, {index}) => {
  const lastAttack = toggleAttackOption(fight.lastAttack, index);
  return {
    fight: {...fight, lastAttack},
    label: attackLabel(activeCombatant(fight), lastAttack),
  };
};

/** A natural 20 always hits, and a natural 1 never does. */
export const hitsArmor = ({natural, toHit}, ac) =>
  natural === 20 || (natural !== 1 && toHit >= ac);
