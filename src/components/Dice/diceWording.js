export const MODE_TITLES = {adv: 'Advantage', dis: 'Disadvantage'};

const NATURAL_TONES = {1: 'danger', 20: 'good'};

/** The tone that marks a natural 20 or 1, or undefined for any other die. */
export const naturalTone = ({sides, value, isDropped}) =>
  sides === 20 && !isDropped ? NATURAL_TONES[value] : undefined;

/** "Natural 20", once for each kind of natural that a roll holds. */
export const naturalsOf = ({dice}) => [
  ...new Set(dice.filter(naturalTone).map(({value}) => `Natural ${value}`)),
];
