import {z} from 'zod';
import {ITEM_TYPES, RARITIES} from 'rules/entries';
import {capitalize} from 'rules/wording';
import {paragraphs} from './markdown';

const ANY_RARITY = `(${RARITIES.join('|')})`;
const RARITY_WORD = new RegExp(`\\b${ANY_RARITY}\\b`, 'gi');
// In running text "common" may be a language, so only a rarity that stands
// alone in brackets, a table cell or a line counts.
const RARITY_LABEL = new RegExp(`(?:^|[(|] ?)${ANY_RARITY}(?= ?[)|]|$)`, 'gim');
const TYPE_WORD = new RegExp(`\\b(${ITEM_TYPES.join('|')})`, 'i');
const ARMOR = /shield|armour|mail|plate|leather/i;
const WEAPON =
  /ammunition|arrow|axe|bolt|bow\b|club|dagger|dart|flail|glaive|halberd|hammer|javelin|lance|mace|maul|morningstar|pike|quarterstaff|rapier|scimitar|sickle|sling|spear|sword|trident|whip/i;
const SAID_BY_A_FIELD = new RegExp(
  `^(${ITEM_TYPES.join(
    '|',
  )}|wondrous item|${ANY_RARITY})? ?\\(?(requires attunement)?\\)?$`,
  'i',
);

const lowestRarity = (text, pattern) => {
  const named = [...text.matchAll(pattern)].map(([, word]) =>
    word.toLowerCase(),
  );
  return RARITIES.find(rarity => named.includes(rarity));
};

export const namesRarity = text => Boolean(lowestRarity(text, RARITY_WORD));

const toItemType = wording => {
  const named = wording.match(TYPE_WORD)?.[1];
  if (named) {
    return named;
  }
  if (ARMOR.test(wording)) {
    return 'armor';
  }
  return WEAPON.test(wording) ? 'weapon' : 'wondrous';
};

/**
 * Takes an item whose type, rarity and attunement are in a book's own words.
 * Wording that says more than our fields can opens the item's text.
 */
export const itemFromWording = z
  .transform(({type, rarity, attunement, text, ...item}) => {
    // "(any sword), rare" goes on from the type.
    const heading = rarity.startsWith('(')
      ? [`${type} ${rarity}`]
      : [type, rarity];
    const wording = [...heading, attunement]
      .filter(part => !SAID_BY_A_FIELD.test(part))
      .map(capitalize)
      .join('. ');
    return {
      ...item,
      type: toItemType(type),
      rarity:
        lowestRarity(rarity, RARITY_WORD) ?? lowestRarity(text, RARITY_LABEL),
      attunement:
        /attunement/i.test(`${rarity} ${attunement}`) ||
        /^requires attunement/im.test(text),
      text: paragraphs([wording && `*${wording}.*`, text]),
    };
  })
  .refine(item => item.rarity, 'names no rarity');
