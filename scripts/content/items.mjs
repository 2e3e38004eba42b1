import {correctFields, correctWording} from './correct.mjs';
import {FIELDS, MISSING_ROWS, WORDING} from './corrections/items.mjs';
import {toBundledEntry} from './entry.mjs';
import {variantsOf} from './itemVariants.mjs';
import {repairMarkdown} from './markdown.mjs';

const RENAMED_TYPES = {Ammunition: 'weapon', 'Wondrous Items': 'wondrous'};

// The source drops the bullets of a list, such as a robe's patches. Its entries
// are the paragraphs after a colon that are not sentences.
const BARE_LIST = /(?<=:)(\n\n[^.|\n]+(?=\n\n|$)){3,}/g;
const addBullets = list => list.replaceAll('\n\n', '\n\n- ');

/**
 * The source opens each text with a heading such as "Weapon (any sword),
 * legendary (requires attunement by a paladin)". This keeps only what the
 * item's own fields don't say.
 */
const restrictionsIn = heading => {
  const form = heading.match(/^(Armor|Weapon) \(.+?\)/)?.[0];
  const attuner = heading.match(/\(requires attunement (.+)\)/)?.[1];
  const sentences = [form, attuner && `Requires attunement ${attuner}`];
  return form || attuner ? `*${sentences.filter(Boolean).join('. ')}.*` : '';
};

const toItem = row => {
  const [heading] = row.description.split('\n');
  return {
    name: row.name,
    type: RENAMED_TYPES[row.type] ?? row.type.toLowerCase(),
    rarity: row.rarity,
    attunement: Boolean(row.requires_attunement),
    text: repairMarkdown(
      row.description
        .replace(heading, restrictionsIn(heading))
        .replace(BARE_LIST, addBullets),
    ),
  };
};

const withMissingRows = rows => {
  for (const {name} of MISSING_ROWS) {
    if (rows.some(row => row.name === name)) {
      throw new Error(`This item is no longer missing: ${name}`);
    }
  }
  return [...rows, ...MISSING_ROWS];
};

export const buildItems = rows => {
  let items = withMissingRows(rows).map(toItem);
  items = correctFields(items, FIELDS);
  items = correctWording(items, WORDING);
  return items
    .flatMap(item => (item.rarity === 'varies' ? variantsOf(item) : item))
    .map(toBundledEntry);
};
