import {crToNumber} from 'rules/challengeRating';
import {searchKey} from 'rules/search';

const SUMMARY_COLUMNS = {
  monsters: 'size, type, subtype, cr, xp',
  spells: 'level, school, duration, concentration',
  items: 'type, rarity',
};

// Each gives a condition, then its parameters.
const FILTERS = {
  cr: range => ['crValue BETWEEN ? AND ?', ...range.map(crToNumber)],
  class: name => ['instr(classes, ?)', JSON.stringify(name)],
  level: level => ['level = ?', level],
  rarity: rarity => ['rarity = ?', rarity],
  source: source => ['source = ?', source],
  type: type => ['type = ?', type],
};

const NO_LIMIT = -1;

const where = (filters, firstCondition = ['TRUE']) => {
  const conditions = [
    firstCondition,
    ...Object.entries(filters)
      .filter(([, value]) => value !== null)
      .map(([name, value]) => FILTERS[name](value)),
  ];
  return {
    sql: `WHERE ${conditions.map(([sql]) => sql).join(' AND ')}`,
    params: conditions.flatMap(([, ...values]) => values),
  };
};

// instr() has no wildcards, so nothing that a user types needs escaping.
const findIn = async (
  db,
  nameColumn,
  needle,
  {kind, filters = {}, limit = NO_LIMIT},
) => {
  const {sql, params} = where(filters, [`instr(${nameColumn}, ?)`, needle]);
  const matches = `FROM ${kind} ${sql}`;
  const [{count}] = await db.query(
    `SELECT count(*) AS count ${matches}`,
    params,
  );
  const rows = await db.query(
    `SELECT id, name, source, ${SUMMARY_COLUMNS[kind]} ${matches}
      ORDER BY instr(${nameColumn}, ?) > 1, searchName LIMIT ?`,
    [...params, needle, limit],
  );
  return {count, rows};
};

/** `{count, rows}` of summaries. Names that start with the text come first. */
export const findEntries = async (db, {text = '', ...search}) => {
  const key = searchKey(text);
  if (key === '') {
    // Punctuation alone can only be looked for as it was typed.
    return findIn(db, 'name', text.trim(), search);
  }
  const found = await findIn(db, 'searchName', key, search);
  // Failing that, spacing is ignored, so that "firebolt" finds Fire Bolt.
  return found.count > 0
    ? found
    : findIn(
        db,
        "replace(searchName, ' ', '')",
        key.replaceAll(' ', ''),
        search,
      );
};

/** What a suggestion chooses from. Thousands come back quicker as one JSON text. */
export const readCandidates = async (db, filters) => {
  const {sql, params} = where(filters);
  const [{monsters}] = await db.query(
    `SELECT json_group_array(json_object(
      'id', id, 'name', name, 'type', type, 'subtype', subtype, 'cr', cr, 'xp', xp
    )) AS monsters FROM monsters ${sql}`,
    params,
  );
  return JSON.parse(monsters);
};

/** The sources, monster types or spell classes that are present, sorted. */
export const readFilterValues = async (db, {kind, filter}) => {
  const values =
    filter === 'class'
      ? 'SELECT DISTINCT value FROM spells, json_each(classes)'
      : `SELECT DISTINCT ${filter} AS value FROM ${kind}`;
  const rows = await db.query(`${values} ORDER BY value COLLATE NOCASE`);
  return rows.map(({value}) => value).filter(Boolean);
};

/** Spell ids by search key. Among namesakes, the bundled spell wins. */
export const readSpellIds = async (db, names) => {
  const rows = await db.query(
    `SELECT searchName, id FROM spells
      WHERE searchName IN (SELECT value FROM json_each(?))
      ORDER BY isCustom DESC`,
    [JSON.stringify(names.map(searchKey))],
  );
  return Object.fromEntries(rows.map(({searchName, id}) => [searchName, id]));
};

/** Every pair of a monster and an encounter that uses it. */
export const MONSTER_USES = `
  SELECT monsterId, encounterId FROM encounterMonsters
  UNION SELECT refId, encounterId FROM combatants
    WHERE kind = 'monster' AND refId IS NOT NULL`;

export const readEncountersUsing = async (db, monsterId) => {
  const rows = await db.query(
    `SELECT name FROM (${MONSTER_USES}) JOIN encounters ON id = encounterId
      WHERE monsterId = ? ORDER BY name`,
    [monsterId],
  );
  return rows.map(({name}) => name);
};
