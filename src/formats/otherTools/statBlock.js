import {SIZES} from 'rules/entries';
import {capitalize, signed} from 'rules/wording';

// Puts the lines of another tool's stat block in the bundled monsters' wording.

const PHYSICAL = '(?:bludgeoning|piercing|slashing)';
const COMMA_BEFORE_QUALIFIED_GROUP = new RegExp(
  `(?<!${PHYSICAL}), (?=(?:${PHYSICAL},? (?:and )?){1,3}(?:damage )?(?:from|that) )`,
  'i',
);
const SIZE = `(?:${SIZES.join('|')})`;
const LEADING_SIZES = new RegExp(`^(${SIZE})( or ${SIZE})?\\b`, 'i');

export const commaList = parts => parts.filter(Boolean).join(', ');

/** [['sleight_of_hand', 4], ['stealth', null]] gives "Sleight of Hand +4". */
export const bonusList = pairs =>
  commaList(
    pairs.map(([name, bonus]) => {
      const words = name
        .split(/[_ ]/)
        .map(word => (word === 'of' ? word : capitalize(word)));
      return bonus !== null && `${words.join(' ')} ${signed(bonus)}`;
    }),
  );

/** A fight needs the semicolon to tell which types a qualifier covers. */
export const toDefences = text =>
  text.replace(COMMA_BEFORE_QUALIFIED_GROUP, '; ');

export const toLanguages = text => text.replace(/^[-–—]+$/, '');

export const withPassivePerception = (senses, score) =>
  score === '' || /passive/i.test(senses)
    ? senses
    : commaList([senses, `passive Perception ${score}`]);

/** "(natural armor), 11 while prone" gives "natural armor, 11 while prone". */
export const toNote = text => text.trim().replace(/^\(([^()]*)\)/, '$1');

export const toHitDice = text =>
  toNote(text).replace(/^(\d+d\d+) ?([+-]) ?(\d+)$/, '$1$2$3');

/** Splits at the first comma that is outside brackets. */
export const splitAtComma = text => {
  const masked = text.replace(/\([^()]*\)/g, note => ' '.repeat(note.length));
  const comma = masked.includes(',') ? masked.indexOf(',') : text.length;
  return [text.slice(0, comma).trim(), text.slice(comma + 1).trim()];
};

/** Reads "Small humanoid (goblinoid)" or "swarm of Tiny beasts". */
export const readCreatureType = text => {
  const [sizes = '', size, otherSize] = text.match(LEADING_SIZES) ?? [];
  const [kind, ...tags] = text
    .slice(sizes.length)
    .split(/[()]/)
    .map(part => part.trim());
  const members = kind.match(/^swarm of \w+ (\w+)$/i)?.[1];
  return {
    size,
    type: members ? members.replace(/ies$/, 'y').replace(/s$/, '') : kind,
    subtype: commaList([members && kind, ...tags, otherSize && sizes]),
  };
};
