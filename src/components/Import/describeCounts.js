import {countOf, listOf} from 'rules/wording';

const NOUNS = {
  encounters: 'encounter',
  parties: 'party',
  monsters: 'monster',
  spells: 'spell',
  items: 'item',
};

/** "3 monsters and 1 spell" */
export const describeCounts = counts =>
  listOf(
    Object.entries(NOUNS)
      .filter(([kind]) => counts[kind] > 0)
      .map(([kind, noun]) => countOf(counts[kind], noun, kind)),
  );
