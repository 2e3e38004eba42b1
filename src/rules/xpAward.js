import {crToNumber} from './challengeRating';
import {statBlockOf} from './fight';
import {sum} from './sum';

export const defeatedMonsters = combatants =>
  combatants.filter(({kind, defeated}) => kind === 'monster' && defeated);

/** The raw XP of the defeated, shared among every player in the fight. */
export const awardXp = combatants => {
  const total = sum(defeatedMonsters(combatants).map(({xp}) => xp));
  const players = combatants.filter(({kind}) => kind === 'player').length;
  return {total, players, each: players ? Math.floor(total / players) : 0};
};

/** A fight's treasure goes by its strongest monster. */
export const highestCr = fight =>
  fight.combatants
    .map(combatant => statBlockOf(fight, combatant)?.cr ?? '0')
    .reduce((a, b) => (crToNumber(a) > crToNumber(b) ? a : b), '0');
