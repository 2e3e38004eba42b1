import {d20Plus, rollDice} from './dice';
import {nameOf, updateCombatant} from './fight';

export const DEATH_SAVES = 3;
export const NO_DEATH_SAVES = {deathSuccesses: 0, deathFailures: 0};

export const isDown = ({kind, currentHp}) =>
  kind === 'player' && currentHp === 0;

/** How a Down player is doing: 'Dead', 'Stable' or 'Dying'. */
export const downState = ({deathSuccesses, deathFailures}) => {
  if (deathFailures === DEATH_SAVES) {
    return 'Dead';
  }
  return deathSuccesses === DEATH_SAVES ? 'Stable' : 'Dying';
};

export const isDying = combatant =>
  isDown(combatant) && downState(combatant) === 'Dying';

const succeed = ({deathSuccesses}) =>
  deathSuccesses + 1 >= DEATH_SAVES
    ? {deathSuccesses: DEATH_SAVES, deathFailures: 0}
    : {deathSuccesses: deathSuccesses + 1};

/** The saves after `count` failures. A stable player starts dying afresh. */
export const failDeathSaves = ({deathSuccesses, deathFailures}, count) => ({
  deathSuccesses: deathSuccesses === DEATH_SAVES ? 0 : deathSuccesses,
  deathFailures: Math.min(deathFailures + count, DEATH_SAVES),
});

const afterRoll = (player, face) => {
  if (face === 20) {
    return {currentHp: 1, ...NO_DEATH_SAVES};
  }
  return face >= 10
    ? succeed(player)
    : failDeathSaves(player, face === 1 ? 2 : 1);
};

/** Records a save that the player rolled at the table. */
export const markDeathSave = (fight, {id, isSuccess}) => ({
  fight: updateCombatant(fight, id, player =>
    isSuccess ? succeed(player) : failDeathSaves(player, 1),
  ),
  label: `${nameOf(fight, id)} ${isSuccess ? 'made' : 'failed'} a death save`,
});

export const rollDeathSave = (fight, {id}, {random}) => {
  const roll = rollDice(d20Plus(0), 'normal', random);
  return {
    fight: updateCombatant(fight, id, player => afterRoll(player, roll.total)),
    label: `${nameOf(fight, id)} rolled ${roll.total} on a death save`,
    rolls: [{...roll, label: 'Death save'}],
  };
};
