import {readParty} from 'store/parties/partiesQueries';
import {readTreasure} from 'store/treasure/treasureQueries';

const LIST_ORDER = `ORDER BY status = 'active' DESC, status = 'draft' DESC,
  updatedAt DESC`;

/** `{count, rows}` for the list: running fights, then drafts, then the finished. */
export const readEncounterSummaries = async (db, {limit = -1}) => {
  const [{count}] = await db.query('SELECT count(*) AS count FROM encounters');
  const rows = await db.query(
    `SELECT page.*,
      (SELECT json_group_array(json_object('level', level))
        FROM partyMembers WHERE encounterId = page.id) AS party,
      (SELECT json_group_array(
          json_object('name', name, 'xp', xp, 'count', count) ORDER BY position)
        FROM encounterMonsters JOIN monsters ON monsters.id = monsterId
        WHERE encounterId = page.id) AS monsters
    FROM (SELECT id, name, status, round, xpAward, updatedAt
      FROM encounters ${LIST_ORDER} LIMIT ?) AS page
    ${LIST_ORDER}`,
    [limit],
  );
  return {
    count,
    rows: rows.map(row => ({
      ...row,
      xpAward: JSON.parse(row.xpAward),
      party: JSON.parse(row.party),
      monsters: JSON.parse(row.monsters),
    })),
  };
};

export const readEncounterNames = (db, {onlyDrafts}) =>
  db.query(
    `SELECT id, name, status, round FROM encounters
      ${onlyDrafts ? "WHERE status = 'draft'" : ''} ${LIST_ORDER}`,
  );

/** "Encounter 3": one more than the highest default name in use. */
export const readDefaultName = async db => {
  const [{highest}] = await db.query(
    `SELECT max(CAST(substr(name, length('Encounter ') + 1, 6) AS INTEGER)) AS highest
      FROM encounters WHERE name GLOB 'Encounter [0-9]*'`,
  );
  return `Encounter ${(highest ?? 0) + 1}`;
};

/** An encounter with its party, monsters, saved party and treasure, or null. */
export const readEncounter = async (db, id) => {
  const encounter = await db.get('encounters', id);
  if (!encounter) {
    return null;
  }
  const party = await db.query(
    `SELECT partyMembers.*, currentHp FROM partyMembers
      LEFT JOIN characters ON characters.id = characterId
      WHERE encounterId = ? ORDER BY characterId IS NULL, partyMembers.position`,
    [id],
  );
  const monsters = await db.query(
    `SELECT encounterMonsters.*, name, cr, xp FROM encounterMonsters
      JOIN monsters ON monsters.id = monsterId
      WHERE encounterId = ? ORDER BY position`,
    [id],
  );
  return {
    ...encounter,
    party,
    monsters,
    savedParty: await readParty(db, encounter.partyId),
    treasure: await readTreasure(db, id),
  };
};
