import {z} from 'zod';
import {ABILITIES} from 'rules/abilities';
import {CHALLENGE_RATINGS, crToNumber, xpForCr} from 'rules/challengeRating';
import {
  DEFAULT_SOURCE,
  FEATURE_LISTS,
  ITEM_TYPES,
  RARITIES,
  SIZES,
} from 'rules/entries';
import {MAX_HIT_POINTS, MAX_NAME_LENGTH} from 'rules/limits';
import {capitalize} from 'rules/wording';
import {
  choice,
  flag,
  fromText,
  list,
  numberOr,
  optionalDate,
  optionalId,
  optionalNumber,
  optionalText,
  record,
  requiredOr,
  requiredText,
  sameFor,
  wholeNumber,
} from './fields';

export const MAX_ARMOR_CLASS = 99;
export const MAX_XP = 9999999;
const MAX_LINE_LENGTH = 1000;
const MAX_TEXT_LENGTH = 100000;
const MAX_LEGENDARY_COUNT = 10;
const USUAL_LEGENDARY_COUNT = 3;

export const line = optionalText(MAX_LINE_LENGTH);
export const requiredLine = requiredText(MAX_LINE_LENGTH);
export const rulesText = optionalText(MAX_TEXT_LENGTH);

const ENTRY_FIELDS = {
  name: requiredText(MAX_NAME_LENGTH),
  source: optionalText(MAX_NAME_LENGTH).transform(
    source => source || DEFAULT_SOURCE,
  ),
  id: optionalId,
  updatedAt: optionalDate,
};

/** "0.5", "½" and "1 / 2" all give "1/2". */
const toChallengeRating = text => {
  const typed = text
    .normalize('NFKD')
    .replace('⁄', '/')
    .replace(/ ?\/ ?/, '/');
  const number = /^[\d.]+$/.test(typed) ? Number(typed) : NaN;
  return CHALLENGE_RATINGS.find(cr => crToNumber(cr) === number) ?? typed;
};

const challengeRating = fromText(
  text => toChallengeRating(text) || null,
  z.enum(
    CHALLENGE_RATINGS,
    requiredOr('must be 0, 1/8, 1/4, 1/2 or a whole number from 1 to 30'),
  ),
);

const feature = record({name: requiredLine, text: rulesText});

const monsterSchema = record({
  ...ENTRY_FIELDS,
  size: choice(SIZES, 'Medium'),
  type: line.transform(type => type.toLowerCase()),
  subtype: line,
  alignment: line,
  ac: wholeNumber(0, MAX_ARMOR_CLASS),
  acNote: line,
  hp: wholeNumber(1, MAX_HIT_POINTS),
  hitDice: line,
  speed: line,
  ...sameFor(ABILITIES, numberOr(10, 1, 30)),
  saves: line,
  skills: line,
  vulnerabilities: line,
  resistances: line,
  immunities: line,
  conditionImmunities: line,
  senses: line,
  languages: line,
  cr: challengeRating,
  xp: optionalNumber(0, MAX_XP),
  ...sameFor(FEATURE_LISTS, list(feature)),
  legendaryCount: numberOr(0, 0, MAX_LEGENDARY_COUNT),
  description: rulesText,
}).transform(monster => ({
  ...monster,
  xp: monster.xp ?? xpForCr(monster.cr),
  legendaryCount:
    monster.legendaryCount ||
    (monster.legendary.length > 0 ? USUAL_LEGENDARY_COUNT : 0),
}));

/** A list of names, or the names in one line with commas between them. */
const classNames = z
  .preprocess(
    value => (typeof value === 'string' ? value.split(',') : value),
    list(optionalText(MAX_NAME_LENGTH)),
  )
  .transform(names => [...new Set(names.filter(Boolean).map(capitalize))]);

const spellSchema = record({
  ...ENTRY_FIELDS,
  level: wholeNumber(0, 9),
  school: line.transform(capitalize),
  classes: classNames,
  castingTime: line,
  range: line,
  components: line,
  duration: line,
  concentration: flag,
  ritual: flag,
  text: rulesText,
  higherLevels: rulesText,
});

const itemSchema = record({
  ...ENTRY_FIELDS,
  type: fromText(
    text => text.replace(/^armour$/i, 'armor').replace(/ item$/i, ''),
    choice(ITEM_TYPES),
  ),
  rarity: choice(RARITIES),
  attunement: flag,
  text: rulesText,
});

/** Each gives a whole record, except `isCustom` and a missing id or date. */
export const ENTRY_SCHEMAS = {
  monsters: monsterSchema,
  spells: spellSchema,
  items: itemSchema,
};
