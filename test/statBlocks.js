import {FEATURE_LISTS} from 'rules/entries';

/** The parts of a monster that the readers of stat block text look at. */
export const statBlock = fields => ({
  ...Object.fromEntries(FEATURE_LISTS.map(list => [list, []])),
  legendaryCount: 0,
  ...fields,
});

export const allFeatures = monster =>
  FEATURE_LISTS.flatMap(list => monster[list]);

export const allSpans = blocks =>
  blocks.flatMap(block => block.spans ?? [block.header, ...block.rows].flat(2));
