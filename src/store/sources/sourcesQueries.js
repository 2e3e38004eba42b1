import {ENTRY_KINDS} from 'rules/entries';
import {groupBy} from 'rules/groupBy';
import {MONSTER_USES} from 'store/compendium/compendiumQueries';

const CUSTOM_ENTRIES = ENTRY_KINDS.map(
  kind => `SELECT source, '${kind}' AS kind FROM ${kind} WHERE isCustom`,
).join(' UNION ALL ');

const COUNTS = ENTRY_KINDS.map(kind => `SUM(kind = '${kind}') AS ${kind}`);

export const readSources = db =>
  db.query(
    `SELECT source, ${COUNTS.join(', ')} FROM (${CUSTOM_ENTRIES})
      GROUP BY source ORDER BY source COLLATE NOCASE`,
  );

export const countEntries = async (db, source) => {
  const [{total}] = await db.query(
    `SELECT COUNT(*) AS total FROM (${CUSTOM_ENTRIES}) WHERE source = ?`,
    [source],
  );
  return total;
};

/** A source's monsters that encounters use, each with those encounters' names. */
export const readUsedMonsters = async (db, source) => {
  const uses = await db.query(
    `SELECT monsterId, monsters.name, encounters.name AS encounter
      FROM (${MONSTER_USES})
      JOIN monsters ON monsters.id = monsterId
      JOIN encounters ON encounters.id = encounterId
      WHERE isCustom AND source = ?
      ORDER BY searchName, encounter`,
    [source],
  );
  return [...groupBy(uses, use => use.monsterId).values()].map(rows => ({
    name: rows[0].name,
    encounters: rows.map(({encounter}) => encounter),
  }));
};

/** Deletes a source's custom entries, except the monsters that are in use. */
export const sourceRemoval = source =>
  [
    `DELETE FROM monsters WHERE isCustom AND source = ?
      AND id NOT IN (SELECT monsterId FROM (${MONSTER_USES}))`,
    'DELETE FROM spells WHERE isCustom AND source = ?',
    'DELETE FROM items WHERE isCustom AND source = ?',
  ].map(sql => ({sql, params: [source]}));
