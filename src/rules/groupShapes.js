import {groupBy} from './groupBy';
// Each shape gives the first group that it can make from a pool, or null. Its
// `search` is `{maxCount, isPicky, compare, isNew}`, where `compare(rawXp,
// headCount)` is below 0 for too easy, above 0 for too hard and 0 for a fit.

// A lich may lead any undead, but a shark leads no camels.
const TYPES_THAT_KEEP_TO_FAMILY = [
  'aberration',
  'beast',
  'dragon',
  'monstrosity',
];
const SIZE_OR_AGE =
  /\b(?:giant|dire|greater|lesser|elder|alpha|queen|ancient|adult|young|wyrmling)\b/g;

const kindOf = ({name, type, subtype}, isPicky) => {
  if (isPicky && TYPES_THAT_KEEP_TO_FAMILY.includes(type)) {
    const family = name.toLowerCase().replace(SIZE_OR_AGE, '').trim();
    return `${type}/${subtype}/${family}`;
  }
  return `${type}/${subtype}`;
};

const groupsOf = (monsters, keyOf) => [...groupBy(monsters, keyOf).values()];

const byXp = monsters => groupsOf(monsters, ({xp}) => xp);

export const firstFound = (choices, find) => {
  for (const choice of choices) {
    const found = find(choice);
    if (found) {
      return found;
    }
  }
  return null;
};

// Adds the fewest of one of the peers, who all have the same XP, that fit.
const fillUp = ({leader, peers, least, most}, {compare, isNew}) => {
  const head = leader ? [{monster: leader, count: 1}] : [];
  const fitOf = count =>
    compare((leader?.xp ?? 0) + peers[0].xp * count, head.length + count);
  if (fitOf(most) < 0) {
    return null;
  }
  for (let count = least; count <= most && fitOf(count) <= 0; count++) {
    const groupWith = monster => [...head, {monster, count}];
    const chosen =
      fitOf(count) === 0 && peers.find(peer => isNew(groupWith(peer)));
    if (chosen) {
      return groupWith(chosen);
    }
  }
  return null;
};

const loneMonster = (pool, search) =>
  firstFound(byXp(pool), peers => fillUp({peers, least: 1, most: 1}, search));

const pack = (pool, search) =>
  firstFound(byXp(pool), peers =>
    fillUp({peers, least: 2, most: search.maxCount}, search),
  );

const leaderAmong = (kin, search) => {
  const ranks = byXp(kin);
  const least = search.isPicky ? 2 : 1;
  const headCount = search.maxCount + 1;
  const isStrongEnough = ({xp}) =>
    search.compare(xp * headCount, headCount) >= 0;
  return firstFound(kin.filter(isStrongEnough), leader =>
    firstFound(
      ranks.filter(peers => peers[0].xp < leader.xp),
      peers => fillUp({leader, peers, least, most: search.maxCount}, search),
    ),
  );
};

const leaderWithFollowers = (pool, search) =>
  firstFound(
    groupsOf(pool, monster => kindOf(monster, search.isPicky)),
    kin => leaderAmong(kin, search),
  );

/** Simplest first. */
export const GROUP_SHAPES = [loneMonster, pack, leaderWithFollowers];
