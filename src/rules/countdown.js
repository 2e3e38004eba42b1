import {activeIndex, indexOfCombatant, mapEffects} from './fight';

// An effect counts down once a round, at the start or the end (`countsAt`) of
// one combatant's turn. `countedRound` is the last round in which it did, so a
// change of order can't make it count twice. `addedRound` is the first value
// of `countedRound`, so stepping back can't make it longer than it was given.

const isDue = (effect, owner, id, moment) =>
  effect.roundsLeft !== null &&
  effect.countsAt === moment &&
  (effect.turnOfId ?? owner.id) === id;

/** A new effect first counts on the next turn of its combatant, never on this one. */
export const startCountdown = (fight, turnOfId, countsAt) => {
  // Before the first Next turn the order is unsettled: no turn has started.
  const isUnsettled = fight.activeId === null && countsAt === 'start';
  const hasHadTurn =
    !isUnsettled && indexOfCombatant(fight, turnOfId) <= activeIndex(fight);
  const round = hasHadTurn ? fight.round : fight.round - 1;
  return {addedRound: round, countedRound: round};
};

export const countDown = (fight, id, moment) =>
  mapEffects(fight, (effect, owner) =>
    isDue(effect, owner, id, moment) &&
    effect.roundsLeft > 0 &&
    effect.countedRound < fight.round
      ? {
          ...effect,
          roundsLeft: effect.roundsLeft - 1,
          countedRound: fight.round,
        }
      : effect,
  );

export const countBack = (fight, id, moment) =>
  mapEffects(fight, (effect, owner) =>
    isDue(effect, owner, id, moment) &&
    effect.countedRound === fight.round &&
    effect.addedRound < fight.round
      ? {
          ...effect,
          roundsLeft: effect.roundsLeft + 1,
          countedRound: fight.round - 1,
        }
      : effect,
  );
