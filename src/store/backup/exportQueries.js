import Refusal from 'rules/Refusal';
import {MONSTER_USES} from 'store/compendium/compendiumQueries';
import {finderBy, nestEncounter, nestParty, without} from './nestRecords';

const CHILD_ORDER = {
  partyMembers: 'position',
  encounterMonsters: 'position',
  combatants: '"order"',
  effects: 'position',
  treasure: 'rowid',
};

const readEntries = async (db, kind, condition, params) => {
  const clause = `WHERE ${condition} ORDER BY searchName, id`;
  const rows = await db.select(kind, clause, params);
  return rows.map(row => without(row, 'isCustom'));
};

/** One encounter, or all of them when `id` is null. */
const readEncounters = async (db, id) => {
  const where = column => `WHERE ? IS NULL OR ${column} = ?`;
  const params = [id, id];
  const children = {};
  for (const [table, order] of Object.entries(CHILD_ORDER)) {
    const clause = `${where('encounterId')} ORDER BY ${order}`;
    children[table] = finderBy(
      'encounterId',
      await db.select(table, clause, params),
    );
  }
  children.fightLog = finderBy(
    'encounterId',
    await db.query(
      `SELECT encounterId, round, label FROM fightLog
        ${where('encounterId')} ORDER BY id`,
      params,
    ),
  );
  const rows = await db.select(
    'encounters',
    `${where('id')} ORDER BY rowid`,
    params,
  );
  return rows.map(row => nestEncounter(row, table => children[table](row.id)));
};

const readParties = async db => {
  const characters = await db.select('characters', 'ORDER BY position');
  const charactersOf = finderBy('partyId', characters);
  const rows = await db.select('parties', 'ORDER BY rowid');
  return rows.map(party => nestParty(party, charactersOf(party.id)));
};

export const readAllRecords = async db => ({
  encounters: await readEncounters(db, null),
  parties: await readParties(db),
  monsters: await readEntries(db, 'monsters', 'isCustom'),
  spells: await readEntries(db, 'spells', 'isCustom'),
  items: await readEntries(db, 'items', 'isCustom'),
});

/** One record, with the custom monsters that an encounter needs. */
export const readSharedRecords = async (db, {kind, id}) => {
  const isUsed = `isCustom AND id IN
    (SELECT monsterId FROM (${MONSTER_USES}) WHERE encounterId = ?)`;
  const records =
    kind === 'encounters'
      ? {
          encounters: await readEncounters(db, id),
          monsters: await readEntries(db, 'monsters', isUsed, [id]),
        }
      : {[kind]: await readEntries(db, kind, 'id = ?', [id])};
  if (records[kind].length === 0) {
    throw new Refusal("This has been deleted, so it can't be shared.");
  }
  return records;
};
