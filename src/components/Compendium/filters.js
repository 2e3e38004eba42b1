import {ITEM_TYPES, RARITIES} from 'rules/entries';
import {capitalize} from 'rules/wording';

export const spellLevelTitle = level =>
  level === 0 ? 'Cantrip' : `Level ${level}`;

// `titleOf` words a chosen value. A filter with no `values` offers those present.

export const CR = {
  name: 'cr',
  title: 'CR',
  titleOf: ([low, high]) => (low === high ? `CR ${low}` : `CR ${low}–${high}`),
};

export const SOURCE = {name: 'source', title: 'Source', titleOf: String};

export const MONSTER_TYPE = {name: 'type', title: 'Type', titleOf: capitalize};

export const CLASS = {name: 'class', title: 'Class', titleOf: String};

export const LEVEL = {
  name: 'level',
  title: 'Level',
  titleOf: spellLevelTitle,
  values: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9],
};

export const ITEM_TYPE = {...MONSTER_TYPE, values: ITEM_TYPES};

export const RARITY = {
  name: 'rarity',
  title: 'Rarity',
  titleOf: capitalize,
  values: RARITIES,
};
