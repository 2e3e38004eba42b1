import {beginConcentration, endConcentration} from './concentration';
import {CONDITIONS, INCAPACITATING} from './conditions';
import {startCountdown} from './countdown';
import {findCombatant, liveEffects, nameOf, updateCombatant} from './fight';
import {nextPosition} from './nextPosition';
import {countOf, listOf} from './wording';

const isSameName = (a, b) => a.toLowerCase() === b.toLowerCase();

const lengthOf = effect => effect.roundsLeft ?? Infinity;

// Effects of one name don't stack: the longer one stays. One that hangs on
// someone else's concentration is kept apart, since either may end first.
const withEffect = (effects, added) => {
  const twin = effects.find(
    ({name, casterId}) =>
      isSameName(name, added.name) && casterId === added.casterId,
  );
  if (twin && lengthOf(twin) > lengthOf(added)) {
    return effects;
  }
  const position = nextPosition(effects);
  return [...effects.filter(effect => effect !== twin), {...added, position}];
};

/**
 * Puts an effect on each owner. `rounds` is null for one that lasts until it is
 * removed, `turnOfId` names another's turn to count on, and `casterId` names
 * who concentrates on it.
 */
export const addEffect = (fight, input, {newId}) => {
  const {
    ownerIds,
    rounds = null,
    countsAt = 'start',
    turnOfId = null,
    casterId = null,
  } = input;
  const condition = CONDITIONS.find(each => isSameName(each, input.name));
  const effect = {
    name: condition ?? input.name,
    isCondition: condition !== undefined,
    roundsLeft: rounds,
    countsAt,
    turnOfId,
    casterId,
  };

  let next = casterId === null ? fight : beginConcentration(fight, effect);
  for (const ownerId of ownerIds) {
    const added = {
      ...effect,
      ...startCountdown(fight, turnOfId ?? ownerId, countsAt),
      id: newId(),
    };
    next = updateCombatant(next, ownerId, ({effects}) => ({
      effects: withEffect(effects, added),
    }));
    if (INCAPACITATING.includes(effect.name)) {
      next = endConcentration(next, ownerId);
    }
  }

  const owners = listOf(ownerIds.map(id => nameOf(fight, id)));
  const duration = rounds === null ? '' : ` for ${countOf(rounds, 'round')}`;
  return {fight: next, label: `${effect.name} on ${owners}${duration}`};
};

/** A combatant's live effects, with a condition from two sources as its longer one. */
export const shownEffects = combatant => {
  const live = liveEffects(combatant);
  const longestNamed = name =>
    live
      .filter(effect => effect.name === name)
      .reduce((a, b) => (lengthOf(b) > lengthOf(a) ? b : a));
  return live.filter(
    effect => !effect.isCondition || effect === longestNamed(effect.name),
  );
};

/** Removing a condition frees its owner of it, whatever its sources. */
export const removeEffect = (
  fight,
  {ownerId, effect: {id, name, isCondition}},
) => ({
  fight: updateCombatant(fight, ownerId, ({effects}) => ({
    effects: effects.filter(effect =>
      isCondition ? effect.name !== name : effect.id !== id,
    ),
  })),
  label: `Effect removed from ${nameOf(fight, ownerId)}`,
});

/** What an action ended, as "Bless and Poisoned ended for Mira", or null. */
export const endedNotice = (before, after) => {
  const stillLive = new Set(after.combatants.flatMap(liveEffects));
  const hasEnded = (effect, ownerId) => {
    const owner = !stillLive.has(effect) && findCombatant(after, ownerId);
    return (
      owner &&
      !liveEffects(owner).some(({name}) => isSameName(name, effect.name))
    );
  };
  const ended = before.combatants.flatMap(owner =>
    liveEffects(owner)
      .filter(effect => hasEnded(effect, owner.id))
      .map(({name}) => ({name, owner: owner.displayName})),
  );
  if (ended.length === 0) {
    return null;
  }
  const all = key => listOf([...new Set(ended.map(each => each[key]))]);
  return before.combatants.length > 1
    ? `${all('name')} ended for ${all('owner')}`
    : `${all('name')} ended`;
};
