import {capitalize, dotted} from 'rules/wording';
import {
  CLASS,
  CR,
  ITEM_TYPE,
  LEVEL,
  MONSTER_TYPE,
  RARITY,
  SOURCE,
  spellLevelTitle,
} from './filters';

const creatureOf = ({size, type}) => `${size} ${type}`.trim();

/** All that differs between the three lists. `headline` goes under an entry's name. */
export const KINDS = {
  monsters: {
    noun: 'monster',
    filters: [CR, SOURCE, MONSTER_TYPE],
    caption: monster => dotted(creatureOf(monster), monster.source),
    badge: ({cr}) => `CR ${cr}`,
    headline: monster =>
      creatureOf(monster) +
      (monster.subtype && ` (${monster.subtype})`) +
      (monster.alignment && `, ${monster.alignment}`),
  },
  spells: {
    noun: 'spell',
    filters: [CLASS, LEVEL, SOURCE],
    caption: ({school, source}) => dotted(school, source),
    badge: ({level}) => spellLevelTitle(level),
    headline: ({level, school}) => dotted(spellLevelTitle(level), school),
  },
  items: {
    noun: 'item',
    filters: [ITEM_TYPE, RARITY, SOURCE],
    caption: ({type, source}) => dotted(capitalize(type), source),
    badge: ({rarity}) => capitalize(rarity),
    headline: ({type}) =>
      type === 'wondrous' ? 'Wondrous item' : capitalize(type),
  },
};
