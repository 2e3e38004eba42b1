import nameSounds from 'assets/tables/nameSounds.json';
import {pickOne} from './chance';
import {shuffled} from './shuffled';

export const ANCESTRIES = Object.keys(nameSounds);
export const GENDERS = ['any', 'feminine', 'masculine'];

const NAMES_AT_A_TIME = 10;

// Quill and ling make Quilling, with no third l.
const join = (start, end) => `${start}${end}`.replace(/(.)\1\1/, '$1$1');

/** Ten full names. No two start with the same sound, so players can tell them apart. */
export const generateNames = ({ancestry, gender}, random) => {
  const sounds = part => nameSounds[ancestry][part].split(' ');
  const pick = (...parts) => pickOne(parts.flatMap(sounds), random);

  return shuffled(sounds('starts'), random)
    .slice(0, NAMES_AT_A_TIME)
    .map(start => {
      const ending =
        gender === 'any' ? pick('feminine', 'masculine') : pick(gender);
      const family = join(pick('familyStarts'), pick('familyEnds'));
      return `${join(start, ending)} ${family}`;
    });
};
