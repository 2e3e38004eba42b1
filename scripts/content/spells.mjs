import {correctFields, correctWording} from './correct.mjs';
import {FIELDS} from './corrections/spells.mjs';
import {RESTATED, WORDING} from './corrections/spellText.mjs';
import {toBundledEntry} from './entry.mjs';
import {repairMarkdown} from './markdown.mjs';

/** "A feather." gives "a feather". */
const asPhrase = sentence =>
  sentence[0].toLowerCase() + sentence.slice(1).replace(/\.$/, '');

const componentsOf = row =>
  [
    row.components_v && 'V',
    row.components_s && 'S',
    row.components_m &&
      `M (${asPhrase(repairMarkdown(row.material_description))})`,
  ]
    .filter(Boolean)
    .join(', ');

const toSpell = row => ({
  name: row.name,
  level: row.level,
  school: row.school,
  classes: JSON.parse(row.classes),
  concentration: Boolean(row.concentration),
  ritual: Boolean(row.ritual),
  castingTime: row.casting_time,
  range: row.range,
  components: componentsOf(row),
  duration: row.duration,
  text: repairMarkdown(row.description),
  higherLevels: repairMarkdown(row.higher_level ?? ''),
});

export const buildSpells = rows => {
  let spells = rows.map(toSpell);
  spells = correctFields(spells, [...FIELDS, ...RESTATED]);
  spells = correctWording(spells, WORDING);
  return spells.map(toBundledEntry);
};
