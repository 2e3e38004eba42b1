import {CHALLENGE_RATINGS, crToNumber} from './challengeRating';
import {difficultyBands, xpMultiplier} from './difficulty';
import {firstFound, GROUP_SHAPES} from './groupShapes';
import {MAX_MONSTER_COUNT} from './limits';
import {shuffled} from './shuffled';
import {sum} from './sum';

const isSurvivable = (cr, level) => cr <= level * 1.5 + 1;
const isThreat = (cr, level) => cr > 0 && isSurvivable(cr, level);
const isWorthyFoe = (cr, level) => cr >= level / 12 && isSurvivable(cr, level);
const isAnyCr = () => true;

// The best standard that any group meets decides. The top and bottom labels are
// open-ended, so `slack` is the factor by which XP may stray from their figure.
const STANDARDS = [
  {allowsCr: isWorthyFoe, maxCount: 8, slack: 1.5, isPicky: true},
  {allowsCr: isThreat, maxCount: 16, slack: 1.5, isPicky: true},
  {allowsCr: isThreat, maxCount: 16, slack: 4, isPicky: false},
  {allowsCr: isSurvivable, maxCount: 4, slack: 4, isPicky: false},
  {allowsCr: isThreat, maxCount: MAX_MONSTER_COUNT, slack: 4, isPicky: false},
  ...[4, 16, 64, Infinity].map(slack => ({
    allowsCr: isAnyCr,
    maxCount: MAX_MONSTER_COUNT,
    slack,
    isPicky: false,
  })),
];

const xpRange = ({levels, label, method}, slack) => {
  const bands = difficultyBands(levels, method);
  const index = bands.findIndex(band => band.label === label);
  const {from, limit} = bands[index];
  const next = bands[index + 1];
  return {
    least: from === 0 ? limit / slack : from,
    most: next ? next.from - 1 : from * slack,
  };
};

const xpComparer = (request, slack) => {
  const {least, most} = xpRange(request, slack);
  const multipliers = [];
  return (rawXp, headCount) => {
    multipliers[headCount] ??= xpMultiplier(
      headCount,
      request.levels.length,
      request.method,
    );
    const adjustedXp = Math.floor(rawXp * multipliers[headCount]);
    return adjustedXp < least ? -1 : Number(adjustedXp > most);
  };
};

const isSameGroup = (group, other) =>
  group.length === other.length &&
  group.every(({monster, count}) =>
    other.some(
      entry => entry.monster.id === monster.id && entry.count === count,
    ),
  );

const findGroup = (request, isNew, random) => {
  const level = sum(request.levels) / request.levels.length;

  return firstFound(STANDARDS, ({allowsCr, maxCount, slack, isPicky}) => {
    const compare = xpComparer(request, slack);
    const allowedCrs = new Set(
      CHALLENGE_RATINGS.filter(cr => allowsCr(crToNumber(cr), level)),
    );
    const pool = shuffled(
      request.monsters.filter(
        ({cr, xp}) => allowedCrs.has(cr) && compare(xp, 1) <= 0,
      ),
      random,
    );
    const shapes = isPicky ? shuffled(GROUP_SHAPES, random) : GROUP_SHAPES;
    return firstFound(shapes, shape =>
      shape(pool, {maxCount, isPicky, compare, isNew}),
    );
  });
};

/**
 * A believable group with the difficulty asked for, as `[{monster, count}]`, or
 * null when none fits. The request is `{levels, label, method, monsters, avoid}`.
 * `avoid` is the last suggestion, and comes back only when no other fits.
 */
export const suggestEncounter = (request, random) => {
  const {levels, avoid} = request;
  if (levels.length === 0) {
    return null;
  }
  const another =
    avoid && findGroup(request, group => !isSameGroup(group, avoid), random);
  return another ?? findGroup(request, () => true, random);
};
