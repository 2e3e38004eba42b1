import {searchKey} from './search';
import {featuresOf} from './statBlock/features';
import {markRanges, textOf} from './statBlock/spans';
import {listedSpells} from './statBlock/spellLists';

const CASTING_NAME = /spell ?casting|\bspells\b|psionics|pact magic/i;
const CASTING_TEXT = /casting ability|spellcaster\b|following spells/i;

export const isSpellcasting = ({name, text}) =>
  CASTING_NAME.test(name) || CASTING_TEXT.test(text);

/** The distinct names that a monster's spellcasting features list. */
export const spellCandidates = monster => {
  const names = featuresOf(monster)
    .filter(isSpellcasting)
    .flatMap(({text}) => listedSpells(text))
    .map(({name}) => [searchKey(name), name]);
  return [...new Map(names).values()];
};

const linkSpans = (spans, spellIdsByKey) => {
  const ranges = listedSpells(textOf(spans))
    .filter(({name}) => Object.hasOwn(spellIdsByKey, searchKey(name)))
    .map(({name, start}) => ({
      start,
      end: start + name.length,
      mark: {spellId: spellIdsByKey[searchKey(name)]},
    }));
  return markRanges(spans, ranges);
};

/**
 * Gives each listed spell a span of its own, with a `spellId`. `spellIdsByKey`
 * is a plain object from a name's searchKey to its id.
 */
export const linkSpells = (blocks, spellIdsByKey) =>
  blocks.map(block =>
    block.type === 'table'
      ? block
      : {...block, spans: linkSpans(block.spans, spellIdsByKey)},
  );
