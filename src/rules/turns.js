import {forgetConcentrationSaves} from './concentration';
import {countBack, countDown} from './countdown';
import {activeCombatant, activeIndex} from './fight';
import Refusal from './Refusal';
import {refreshUses, takeBackRefill} from './uses';
import {dotted} from './wording';

// When everyone is defeated nobody is skipped, or the turn would never land.
const isSkipped = (fight, combatant) =>
  combatant.defeated && fight.combatants.some(other => !other.defeated);

const moveMarker = (fight, step) => {
  const {length} = fight.combatants;
  const place = activeIndex(fight) + step;
  return {
    ...fight,
    round: fight.round + Math.floor(place / length),
    activeId: fight.combatants[(place + length) % length].id,
    lastAttack: null,
  };
};

const stepForward = fight => {
  const ended = countDown(fight, activeCombatant(fight).id, 'end');
  const moved = moveMarker(ended, 1);
  return countDown(moved, moved.activeId, 'start');
};

const stepBack = fight => {
  const unstarted = countBack(fight, activeCombatant(fight).id, 'start');
  const moved = moveMarker(unstarted, -1);
  return countBack(moved, moved.activeId, 'end');
};

const stepPastDefeated = (fight, step) => {
  let moved = step(fight);
  while (isSkipped(moved, activeCombatant(moved))) {
    moved = step(moved);
  }
  return moved;
};

const whoseTurn = fight => `${activeCombatant(fight).displayName}'s turn`;

export const nextTurn = (fight, _, {random}) => {
  const moved = stepPastDefeated(forgetConcentrationSaves(fight), stepForward);
  const {fight: next, notes, rolls} = refreshUses(moved, random);
  return {fight: next, label: dotted(whoseTurn(next), ...notes), rolls};
};

export const hasPreviousTurn = fight =>
  fight.combatants.length > 0 &&
  (fight.round > 1 ||
    fight.combatants
      .slice(0, activeIndex(fight))
      .some(combatant => !isSkipped(fight, combatant)));

export const previousTurn = fight => {
  if (!hasPreviousTurn(fight)) {
    throw new Refusal('This is the first turn');
  }
  const moved = stepPastDefeated(takeBackRefill(fight), stepBack);
  const isFirstTurn = moved.round === 1 && activeIndex(moved) === 0;
  return {
    fight: isFirstTurn ? {...moved, activeId: null} : moved,
    label: `Back to ${whoseTurn(moved)}`,
  };
};
