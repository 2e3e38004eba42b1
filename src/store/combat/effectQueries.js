import {diffRecords} from 'rules/fightDiff';

/** A fight's effects by owner id. The Player Tracker's have no encounter: pass null. */
export const readEffects = async (db, ofEncounterId) => {
  const rows = await db.select(
    'effects',
    'WHERE encounterId IS ? ORDER BY position',
    [ofEncounterId],
  );
  const byOwner = new Map();
  for (const {encounterId, ownerType, ownerId, ...effect} of rows) {
    byOwner.set(ownerId, [...(byOwner.get(ownerId) ?? []), effect]);
  }
  return byOwner;
};

const effectsOf = fight => fight.combatants.flatMap(({effects}) => effects);

export const effectChanges = (before, after, {encounterId, ownerType}) => {
  const {put, remove} = diffRecords(effectsOf(before), effectsOf(after));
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
