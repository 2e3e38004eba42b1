// `random` is always handed in, and works like Math.random.

export const rollDie = (sides, random) => Math.floor(random() * sides) + 1;

export const pickOne = (choices, random) =>
  choices[rollDie(choices.length, random) - 1];
