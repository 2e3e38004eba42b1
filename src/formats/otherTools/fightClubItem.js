import {flag, optionalFlag} from 'formats/fields';
import {textOf} from 'formats/parseXml';
import {dotted} from 'rules/wording';
import {namesRarity} from './itemParts';
import {labelled, paragraphs, plainToMarkdown} from './markdown';
import {commaList} from './statBlock';

const TYPES = {
  LA: 'armor',
  MA: 'armor',
  HA: 'armor',
  S: 'armor (shield)',
  M: 'weapon',
  R: 'weapon',
  A: 'weapon (ammunition)',
  P: 'potion',
  RG: 'ring',
  RD: 'rod',
  SC: 'scroll',
  ST: 'staff',
  WD: 'wand',
  W: 'wondrous',
  G: 'wondrous',
  $: 'wondrous',
};
const ALWAYS_MAGIC = ['P', 'RG', 'RD', 'SC', 'ST', 'WD', 'W'];
const DAMAGE_TYPES = {
  A: 'acid',
  B: 'bludgeoning',
  C: 'cold',
  F: 'fire',
  FC: 'force',
  L: 'lightning',
  N: 'necrotic',
  P: 'piercing',
  PS: 'poison',
  PY: 'psychic',
  R: 'radiant',
  S: 'slashing',
  T: 'thunder',
};
const PROPERTIES = {
  '2H': 'two-handed',
  A: 'ammunition',
  F: 'finesse',
  H: 'heavy',
  L: 'light',
  LD: 'loading',
  M: 'martial',
  R: 'reach',
  S: 'special',
  T: 'thrown',
  V: 'versatile',
};

const decode = (names, code) => names[code.trim().toUpperCase()] ?? code;

/** Older files have a rarity tag, or a line in the text, in place of detail. */
const detailOf = element =>
  textOf(element, 'detail') ||
  textOf(element, 'rarity') ||
  (textOf(element, 'text', '\n').match(/^Rarity: (.+)/m)?.[1] ?? '');

/** Many files leave the magic tag out, and then the type or detail tells. */
export const isMagicItem = element => {
  const detail = detailOf(element);
  return (
    optionalFlag.safeParse(textOf(element, 'magic')).data ??
    (ALWAYS_MAGIC.includes(textOf(element, 'type')) ||
      namesRarity(detail) ||
      /\b(major|minor|wondrous)\b/i.test(detail))
  );
};

const figuresOf = element => {
  const field = tag => textOf(element, tag);
  const dice = [field('dmg1'), field('dmg2')].filter(Boolean).join(' or ');
  const damageType = decode(DAMAGE_TYPES, field('dmgtype'));
  const properties = field('property')
    .split(',')
    .map(code => decode(PROPERTIES, code));
  return dotted(
    labelled('Damage', dice && `${dice} ${damageType}`.trim()),
    labelled('Range', field('range')),
    labelled('Properties', commaList(properties)),
    labelled('AC', field('ac')),
    labelled('Strength', field('strength')),
    labelled(
      'Stealth',
      flag.safeParse(field('stealth')).data && 'disadvantage',
    ),
    labelled('Modifiers', field('modifier')),
    labelled(
      'Weight',
      Number(field('weight')) && `${Number(field('weight'))} lb.`,
    ),
    labelled('Value', Number(field('value')) && `${Number(field('value'))} gp`),
  );
};

/** Gives the type and rarity in the file's own words. */
export const toItem = element => ({
  type: decode(TYPES, textOf(element, 'type')),
  rarity: detailOf(element),
  attunement: '',
  text: paragraphs([
    plainToMarkdown(textOf(element, 'text', '\n')),
    figuresOf(element),
  ]),
});
