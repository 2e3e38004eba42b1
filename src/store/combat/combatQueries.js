import {mapCombatants} from 'rules/fight';
import {diffFights} from 'rules/fightDiff';
import {sortCombatants} from 'rules/initiative';
import {effectChanges, readEffects} from './effectQueries';

/** The fight, with the stat block of any monster that is new to it. */
export const withStatBlocks = async (db, fight) => {
  const missing = fight.combatants
    .filter(
      ({kind, refId}) =>
        kind === 'monster' && refId && !fight.statBlocks[refId],
    )
    .map(({refId}) => refId);
  if (missing.length === 0) {
    return fight;
  }
  const monsters = await db.select(
    'monsters',
    'WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(missing)],
  );
  const found = Object.fromEntries(
    monsters.map(monster => [monster.id, monster]),
  );
  // Undo can bring back a combatant whose monster has been deleted since.
  const isDeleted = ({refId}) => missing.includes(refId) && !found[refId];
  return mapCombatants(
    {...fight, statBlocks: {...fight.statBlocks, ...found}},
    combatant =>
      isDeleted(combatant) ? {...combatant, refId: null} : combatant,
  );
};

/** The fight of an active encounter, or null. */
export const readFight = async (db, id) => {
  const encounter = await db.get('encounters', id);
  if (encounter?.status !== 'active') {
    return null;
  }
  const {name, round, activeId, lastAttack} = encounter;
  const rows = await db.select('combatants', 'WHERE encounterId = ?', [id]);
  const effectsOf = await readEffects(db, id);
  const combatants = sortCombatants(
    rows.map(({encounterId, ...combatant}) => ({
      ...combatant,
      effects: effectsOf(combatant.id),
    })),
  );
  return withStatBlocks(db, {
    id,
    name,
    round,
    activeId,
    lastAttack,
    combatants,
    statBlocks: {},
  });
};

/** The rows that differ between two states of a fight, and no others. */
export const fightChanges = (before, after, updatedAt) => {
  const encounterId = after.id;
  const {turn, put, remove} = diffFights(before, after);
  return [
    {table: 'encounters', patch: {id: encounterId, ...turn, updatedAt}},
    {table: 'combatants', remove},
    {
      table: 'combatants',
      put: put.map(combatant => ({...combatant, encounterId})),
    },
    ...effectChanges(before, after, {encounterId, ownerType: 'combatant'}),
  ];
};

/** The last two lines of the log: the one to undo, and the one that is last after that. */
export const readLogEnd = (db, encounterId) =>
  db.select('fightLog', 'WHERE encounterId = ? ORDER BY id DESC LIMIT 2', [
    encounterId,
  ]);

export const readFightLog = (db, encounterId) =>
  db.query(
    'SELECT id, round, label FROM fightLog WHERE encounterId = ? ORDER BY id DESC',
    [encounterId],
  );
