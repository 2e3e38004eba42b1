import budgets from 'assets/tables/xpBudgets.json';
import thresholds from 'assets/tables/xpThresholds.json';
import {sum} from './sum';

const MULTIPLIERS = [0.5, 1, 1.5, 2, 2.5, 3, 4, 5];
const MONSTER_COUNTS_THAT_STEP_UP = [2, 3, 7, 11, 15];

const LABELS = {
  2014: ['Easy', 'Medium', 'Hard', 'Deadly'],
  2024: ['Low', 'Moderate', 'High'],
};

/** The difficulties that a GM can ask for, easiest first. */
export const suggestableLabels = method => LABELS[method];

const stepForPartySize = partySize => {
  if (partySize >= 6) {
    return -1;
  }
  return partySize === 1 || partySize === 2 ? 1 : 0;
};

export const xpMultiplier = (monsterCount, partySize, method) => {
  if (method === '2024' || monsterCount === 0) {
    return 1;
  }
  const stepsUp = MONSTER_COUNTS_THAT_STEP_UP.filter(
    count => monsterCount >= count,
  ).length;
  return MULTIPLIERS[
    MULTIPLIERS.indexOf(1) + stepsUp + stepForPartySize(partySize)
  ];
};

const partyTotal = (table, levels, label) =>
  sum(levels.map(level => table[level - 1][label.toLowerCase()]));

const thresholdBands = levels => [
  {label: 'Trivial', from: 0, limit: 0},
  ...LABELS[2014].map(label => {
    const threshold = partyTotal(thresholds, levels, label);
    return {label, from: threshold, limit: threshold};
  }),
];

const budgetBands = levels => {
  const ceilings = LABELS[2024].map(label =>
    partyTotal(budgets, levels, label),
  );
  return [...LABELS[2024], 'Beyond High'].map((label, index) => ({
    label,
    from: index === 0 ? 0 : ceilings[index - 1] + 1,
    limit: ceilings[index] ?? null,
  }));
};

/**
 * A party's `[{label, from, limit}]` in rising order. `from` is the least
 * adjusted XP that earns the label, and `limit` is the figure the rules print.
 */
export const difficultyBands = (levels, method) =>
  method === '2024' ? budgetBands(levels) : thresholdBands(levels);

/**
 * Gives `{label, rawXp, multiplier, adjustedXp, bands}` by the '2014' or '2024'
 * method. The label is null without a party or without monsters.
 */
export const rateEncounter = ({levels, monsters}, method) => {
  const monsterCount = sum(monsters.map(({count}) => count));
  const rawXp = sum(monsters.map(({xp, count}) => xp * count));
  const multiplier = xpMultiplier(monsterCount, levels.length, method);
  const adjustedXp = Math.floor(rawXp * multiplier);
  const bands = difficultyBands(levels, method);
  const label =
    levels.length > 0 && monsterCount > 0
      ? bands.findLast(band => adjustedXp >= band.from).label
      : null;
  return {label, rawXp, multiplier, adjustedXp, bands};
};
