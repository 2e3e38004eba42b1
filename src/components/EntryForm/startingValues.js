import {xpForCr} from 'rules/challengeRating';
import {LAYOUTS} from './layouts';

const blankValues = ({cards, featureLists}) =>
  Object.fromEntries([
    ...Object.values(cards)
      .flat(2)
      .map(({name, blank}) => [name, blank]),
    ...featureLists.map(list => [list, []]),
  ]);

const AS_TYPED = {
  // XP that only follows from the CR is left blank, so it follows a new CR too.
  monsters: monster => ({
    ...monster,
    xp: monster.xp === xpForCr(monster.cr) ? null : monster.xp,
  }),
  spells: spell => ({...spell, classes: spell.classes.join(', ')}),
  items: item => item,
};

export const startingValues = (kind, entry) =>
  entry ? AS_TYPED[kind](entry) : blankValues(LAYOUTS[kind]);
