const HUES = {
  Easy: 'green',
  Medium: 'yellow',
  Hard: 'orange',
  Deadly: 'red',

  Low: 'green',
  Moderate: 'yellow',
  High: 'orange',
  'Beyond High': 'red',

  Completed: 'green',

  Uncommon: 'green',
  Rare: 'blue',
  'Very rare': 'purple',
  Legendary: 'orange',
  Artifact: 'rose',
};

/** The hue of a difficulty, a status or a rarity. Anything else is grey. */
export const hueOf = title => HUES[title] ?? 'grey';
