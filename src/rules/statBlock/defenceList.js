import {DAMAGE_TYPES, PHYSICAL_TYPES, typesNamedIn} from './damageTypes';
import {plainText} from './plainText';

const PLAIN_WORDS = [...DAMAGE_TYPES, 'and', 'or', 'damage', ''];
const ABOUT_WEAPONS = /weapon|attack|magic|silver|adamantine/i;
const ANY_DAMAGE = /^(?:all\b|damage (?:from|by|dealt)|spells?\b)/i;

const QUALIFIER_START =
  '\\(|(?:from|that|except|but|only|unless|while|when|if)\\b';
const ONLY_QUALIFIES = new RegExp(`^ ?(?:${QUALIFIER_START})`, 'i');

// A semicolon ends a group, except where it was typed in place of a comma.
const PHYSICAL = `(?:${PHYSICAL_TYPES.join('|')})`;
const RUNS_ON = new RegExp(
  `${PHYSICAL}; ?${PHYSICAL}; ?(?:and )?${PHYSICAL}|; ?(?:and |or |${QUALIFIER_START})`,
  'gi',
);

const isOnlyTypes = item =>
  item
    .toLowerCase()
    .split(/[ ./&]/)
    .every(word => PLAIN_WORDS.includes(word));

const isPhysical = item =>
  typesNamedIn(item).some(type => PHYSICAL_TYPES.includes(type));

// "From nonmagical weapons" reaches back over the physical types alone. Any
// other qualifier may mean the whole list, so the GM decides on all of it.
const isWeaponQualifier = item =>
  ABOUT_WEAPONS.test(item) &&
  (isPhysical(item) || typesNamedIn(item).length === 0);

const readGroup = group => {
  const items = group.split(',');
  const qualifier = items.find(item => !isOnlyTypes(item));
  if (!qualifier) {
    return [{types: typesNamedIn(group), wording: null}];
  }
  const sparesOtherTypes =
    isWeaponQualifier(qualifier) &&
    (items.some(isPhysical) || !ONLY_QUALIFIES.test(qualifier));
  const isPlain = item =>
    sparesOtherTypes && isOnlyTypes(item) && !isPhysical(item);
  const wording = items
    .filter(item => !isPlain(item))
    .join(',')
    .trim()
    .replace(/^and /i, '');
  return [
    {types: typesNamedIn(items.filter(isPlain).join()), wording: null},
    {
      types: ANY_DAMAGE.test(wording) ? DAMAGE_TYPES : typesNamedIn(wording),
      wording,
    },
  ];
};

/**
 * A stat block's line of resistances, or the like, as `[{types, wording}]`.
 * `wording` is the text of a qualified defence, and null for a plain one.
 */
export const readDefenceList = text =>
  plainText(text)
    .replace(RUNS_ON, found => found.replaceAll(';', ','))
    .split(';')
    .flatMap(readGroup);
