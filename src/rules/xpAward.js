export const defeatedMonsters = combatants =>
  combatants.filter(({kind, defeated}) => kind === 'monster' && defeated);

/** The raw XP of the defeated, shared among every player in the fight. */
export const awardXp = combatants => {
  const total = defeatedMonsters(combatants).reduce((sum, {xp}) => sum + xp, 0);
  const players = combatants.filter(({kind}) => kind === 'player').length;
  return {total, players, each: players ? Math.floor(total / players) : 0};
};
