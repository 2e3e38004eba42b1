/** "Goblin 2" gives {stem: 'Goblin', number: 2}. A bare name is number 1. */
export const splitCopyName = name => {
  const [, stem, number] = name.match(/^(.*) (\d+)$/) ?? [name, name, 1];
  return {stem, number: Number(number)};
};

const copyNumber = (displayName, name) => {
  if (displayName === name) {
    return 1;
  }
  const {stem, number} = splitCopyName(displayName);
  return stem === name ? number : 0;
};

/** Names for `count` newcomers, numbered on from the highest copy present. */
export const nextCopyNames = (name, count, combatants) => {
  const highest = Math.max(
    0,
    ...combatants.map(({displayName}) => copyNumber(displayName, name)),
  );
  if (highest === 0 && count === 1) {
    return [name];
  }
  return Array.from({length: count}, (_, n) => `${name} ${highest + n + 1}`);
};
