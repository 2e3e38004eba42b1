import {parseDice, rollDice} from './dice';
import {activeCombatant, findCombatant, updateCombatant} from './fight';
import Refusal from './Refusal';

/** Legendary actions and Legendary Resistance, spent on others' turns. */
export const isLegendary = ({name}) => /^legendary/i.test(name);

const replaceUse = (fight, id, changed) =>
  updateCombatant(fight, id, ({uses}) => ({
    uses: uses.map(use => (use.name === changed.name ? changed : use)),
  }));

/** Spends one use of a limited ability (`step` -1), or gives one back (+1). */
export const stepUse = (fight, {id, name, step}) => {
  const {displayName, uses} = findCombatant(fight, id);
  const use = uses.find(each => each.name === name);
  const left = Math.min(use.left + step, use.max);
  if (left < 0) {
    throw new Refusal(`${name}: none left`);
  }
  const verb = step < 0 ? 'used' : 'regained';
  return {
    fight: replaceUse(fight, id, {...use, left}),
    label: `${displayName} ${verb} ${name} (${left} left)`,
  };
};

/**
 * What the active combatant regains as its turn starts. A recharge rolls once a
 * round, so stepping back and forth earns no second try.
 */
export const refreshUses = (fight, random) => {
  const {id, uses} = activeCombatant(fight);
  const notes = [];
  const rolls = [];
  let next = fight;
  for (const use of uses.filter(({left, max}) => left < max)) {
    if (use.kind === 'legendary') {
      next = replaceUse(next, id, {
        ...use,
        left: use.max,
        refilled: use.max - use.left,
        rolledRound: fight.round,
      });
    }
    if (use.kind === 'recharge' && use.rolledRound < fight.round) {
      const roll = rollDice(parseDice('d6'), 'normal', random);
      const isBack = roll.total >= use.rechargeOn;
      next = replaceUse(next, id, {
        ...use,
        left: isBack ? use.max : use.left,
        rolledRound: fight.round,
      });
      const outcome = isBack ? 'recharged' : 'did not recharge';
      notes.push(`${use.name} ${outcome} (${roll.total})`);
      rolls.push({...roll, label: `${use.name} recharge`});
    }
  }
  return {fight: next, notes, rolls};
};

/** Takes back the legendary actions that the start of this turn refilled. */
export const takeBackRefill = fight => {
  const {id, uses} = activeCombatant(fight);
  const use = uses.find(
    ({refilled, rolledRound}) => refilled > 0 && rolledRound === fight.round,
  );
  return use
    ? replaceUse(fight, id, {
        ...use,
        left: Math.max(use.left - use.refilled, 0),
        refilled: 0,
      })
    : fight;
};
