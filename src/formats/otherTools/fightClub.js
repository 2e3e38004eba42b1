import {z} from 'zod';
import {childrenOf, textOf} from 'formats/parseXml';
import {isMagicItem, toItem} from './fightClubItem';
import {toMonster} from './fightClubMonster';
import {itemFromWording} from './itemParts';
import {labelled, paragraphs, plainToMarkdown} from './markdown';
import {idFromName, toSource} from './sources';
import {readDuration, splitHigherLevels} from './spellParts';
import {commaList} from './statBlock';

const SCHOOLS = {
  A: 'Abjuration',
  C: 'Conjuration',
  D: 'Divination',
  EN: 'Enchantment',
  EV: 'Evocation',
  I: 'Illusion',
  N: 'Necromancy',
  T: 'Transmutation',
};

// "Cleric (Light)" is no class: as one, it would crowd the class filter.
const isSubclass = name => name.includes('(');

const toSpell = element => {
  const field = tag => textOf(element, tag);
  const [rules, ...credits] = plainToMarkdown(
    textOf(element, 'text', '\n'),
  ).split(/\n\n(?=Source:)/);
  const {text, higherLevels} = splitHigherLevels(rules);
  const casters = field('classes')
    .split(',')
    .map(name => name.trim())
    .filter(name => !name.startsWith('School:'));
  return {
    // A cantrip has no level.
    level: field('level') || 0,
    school: SCHOOLS[field('school').toUpperCase()] ?? field('school'),
    classes: casters.filter(name => !isSubclass(name)),
    castingTime: field('time'),
    range: field('range'),
    components: field('components'),
    ...readDuration(field('duration')),
    ritual: field('ritual'),
    text: paragraphs([
      text,
      labelled('Also for', commaList(casters.filter(isSubclass))),
      ...credits,
    ]),
    higherLevels,
  };
};

/** "Source: Bog Book p. 12, Fen Book p. 3" gives "Bog Book". */
const bookNamedIn = text =>
  (text.match(/^Source:(.+)/m)?.[1] ?? '')
    .split(/ (?:pp?\.|pg\.?|page) ?\d/)[0]
    .replace(/,$/, '');

const translatorFor = (translate, fileSource) =>
  z.transform(element => {
    const entry = translate(element);
    const name = textOf(element, 'name');
    const book =
      textOf(element, 'source') ||
      bookNamedIn(entry.text ?? entry.description) ||
      entry.source;
    const source = toSource(book || fileSource);
    return {...entry, id: idFromName('fight-club', source, name), name, source};
  });

/** Reads a compendium of Fight Club 5 or Game Master 5. */
export const readFightClub = (xml, fileSource) => {
  const roots = childrenOf(xml, 'compendium');
  if (roots.length === 0) {
    return null;
  }
  const elements = tag => roots.flatMap(root => childrenOf(root, tag));
  const found = (kind, values, translator) =>
    values.map(value => ({
      kind,
      value,
      name: textOf(value, 'name'),
      translator,
    }));
  return [
    ...found(
      'monsters',
      elements('monster'),
      translatorFor(toMonster, fileSource),
    ),
    ...found('spells', elements('spell'), translatorFor(toSpell, fileSource)),
    ...found(
      'items',
      elements('item').filter(isMagicItem),
      translatorFor(toItem, fileSource).pipe(itemFromWording),
    ),
  ];
};
