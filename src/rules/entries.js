/** The kinds of compendium entry. Each names a table and a list in a backup. */
export const ENTRY_KINDS = ['monsters', 'spells', 'items'];

export const DEFAULT_SOURCE = 'Homebrew';

export const SIZES = ['Tiny', 'Small', 'Medium', 'Large', 'Huge', 'Gargantuan'];

/** A monster's lists of `{name, text}`, in stat block order. */
export const FEATURE_LISTS = [
  'traits',
  'actions',
  'bonusActions',
  'reactions',
  'legendary',
];

export const ITEM_TYPES = [
  'armor',
  'potion',
  'ring',
  'rod',
  'scroll',
  'staff',
  'wand',
  'weapon',
  'wondrous',
];

export const RARITIES = [
  'common',
  'uncommon',
  'rare',
  'very rare',
  'legendary',
  'artifact',
];
