import {createCombatant} from './combatants';
import {mapEffects} from './fight';

export const TRACKER_ID = 'player';

/**
 * The Player Tracker is a fight with one combatant, so it shares every rule:
 * Next turn is its next round, and Previous turn the round before.
 */
export const trackerFight = ({
  characterName = 'Your character',
  round = 1,
  ...player
}) => ({
  round,
  activeId: TRACKER_ID,
  lastAttack: null,
  statBlocks: {},
  combatants: [
    createCombatant({
      ...player,
      id: TRACKER_ID,
      kind: 'player',
      displayName: characterName,
    }),
  ],
});

/** Back to round 1. Live effects keep the rounds that they have left. */
export const resetRounds = fight => ({
  fight: mapEffects({...fight, round: 1}, effect =>
    effect.roundsLeft === 0
      ? null
      : {...effect, addedRound: 1, countedRound: 1},
  ),
  label: 'Back to round 1',
});
