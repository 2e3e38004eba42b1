import {line, rulesText} from 'formats/entrySchemas';
import {flag, record, sameFor} from 'formats/fields';
import {itemFromWording} from './itemParts';
import {labelled, paragraphs, tidyMarkdown} from './markdown';
import {MONSTER_FIELDS, toMonster} from './open5eMonster';
import {idFromName, toSource} from './sources';
import {readDuration} from './spellParts';
import {commaList, toNote} from './statBlock';

// Fields that only this kind of entry has. Other kinds aren't ours to import.
const TELLTALES = {
  monsters: ['challenge_rating', 'hit_points'],
  spells: ['casting_time', 'spell_level'],
  items: ['rarity', 'requires_attunement'],
};

const SPELL_FIELDS = {
  ...sameFor(['spell_level', 'level_int', 'school', 'dnd_class'], line),
  ...sameFor(['casting_time', 'range', 'duration', 'archetype'], line),
  ...sameFor(['components', 'material'], line),
  ...sameFor(['concentration', 'requires_concentration'], flag),
  ...sameFor(['ritual', 'can_be_cast_as_ritual'], flag),
  requires_verbal_components: flag,
  requires_somatic_components: flag,
  requires_material_components: flag,
  higher_level: rulesText,
};

const componentsOf = spell => {
  const letters =
    spell.components ||
    commaList([
      spell.requires_verbal_components && 'V',
      spell.requires_somatic_components && 'S',
      (spell.requires_material_components || spell.material) && 'M',
    ]);
  const material = toNote(spell.material).replace(/\.$/, '');
  return material ? `${letters} (${material})` : letters;
};

const toSpell = spell => {
  const {duration, concentration} = readDuration(spell.duration);
  return {
    level: spell.spell_level || spell.level_int,
    school: spell.school,
    // Some books misspell it, which would hide their spells from the filter.
    classes: spell.dnd_class.replace(/sorceror/i, 'Sorcerer'),
    castingTime: spell.casting_time,
    range: spell.range,
    components: componentsOf(spell),
    duration,
    concentration:
      concentration || spell.concentration || spell.requires_concentration,
    ritual: spell.ritual || spell.can_be_cast_as_ritual,
    text: paragraphs([spell.desc, labelled('Also for', spell.archetype)]),
    higherLevels: tidyMarkdown(spell.higher_level),
  };
};

const ITEM_FIELDS = sameFor(['type', 'rarity', 'requires_attunement'], line);

const toItem = item => ({
  type: item.type,
  rarity: item.rarity,
  attunement: item.requires_attunement,
  text: item.desc,
});

const translatorsFor = fileSource => {
  const translator = (fields, translate) =>
    record({
      ...sameFor(['name', 'slug', 'document__title'], line),
      desc: rulesText.transform(tidyMarkdown),
      ...fields,
    }).transform(entry => {
      const {name, slug} = entry;
      const source = toSource(entry.document__title) || fileSource;
      // A slug is unique across books, and the same in a book and in the API.
      const id = slug ? `open5e:${slug}` : idFromName('open5e', source, name);
      return {id, name, source, ...translate(entry)};
    });
  return {
    monsters: translator(MONSTER_FIELDS, toMonster),
    spells: translator(SPELL_FIELDS, toSpell),
    items: translator(ITEM_FIELDS, toItem).pipe(itemFromWording),
  };
};

const isBookRow = row =>
  typeof row?.model === 'string' && row.model.startsWith('api.');

/** A book's row as the API gives it, where `speed_json` is `speed`. */
const toApiEntry = ({pk, fields}) =>
  Object.fromEntries(
    Object.entries({slug: pk, ...fields}).map(([key, value]) => [
      key.replace(/_json$/, ''),
      value,
    ]),
  );

const kindOf = entry =>
  Object.keys(TELLTALES).find(kind =>
    TELLTALES[kind].some(field => entry?.[field] !== undefined),
  );

const isApiEntry = row => row?.slug && (row.document__slug || kindOf(row));

/** Reads a book file, a saved page of the v1 API, or one entry from it. */
export const readOpen5e = (json, fileSource) => {
  const rows = [json.results ?? json].flat();
  if (!rows.some(row => isBookRow(row) || isApiEntry(row))) {
    return null;
  }
  const translators = translatorsFor(fileSource);
  return rows.flatMap(row => {
    const value = isBookRow(row) ? toApiEntry(row) : row;
    const kind = kindOf(value);
    return kind ? {kind, value, translator: translators[kind]} : [];
  });
};
