import {diffRecords} from 'rules/fightDiff';
import {groupBy} from 'rules/groupBy';

const toEffect = ({encounterId, ownerType, ownerId, ...effect}) => effect;

/** Gives `effectsOf(ownerId)`. The Player Tracker's have no encounter: pass null. */
export const readEffects = async (db, encounterId) => {
  const rows = await db.select(
    'effects',
    'WHERE encounterId IS ? ORDER BY position',
    [encounterId],
  );
  const byOwner = groupBy(rows, row => row.ownerId);
  return id => (byOwner.get(id) ?? []).map(toEffect);
};

const allEffects = fight => fight.combatants.flatMap(({effects}) => effects);

export const effectChanges = (before, after, {encounterId, ownerType}) => {
  const {put, remove} = diffRecords(allEffects(before), allEffects(after));
  const toRow = effect => ({
    ...effect,
    encounterId,
    ownerType,
    ownerId: after.combatants.find(({effects}) => effects.includes(effect)).id,
  });
  return [
    {table: 'effects', remove},
    {table: 'effects', put: put.map(toRow)},
  ];
};
