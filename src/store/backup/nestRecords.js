import {groupBy} from 'rules/groupBy';
import {sortCombatants} from 'rules/initiative';

// Turns rows into the records of a file, where children sit inside their owner.

/** Gives a function that finds the rows whose `column` has a given value. */
export const finderBy = (column, rows) => {
  const groups = groupBy(rows, row => row[column]);
  return value => groups.get(value) ?? [];
};

export const without = (row, ...columns) =>
  Object.fromEntries(
    Object.entries(row).filter(([column]) => !columns.includes(column)),
  );

const nested = row =>
  without(row, 'id', 'encounterId', 'ownerType', 'ownerId', 'position');

/** Readable ids for links inside one encounter. Import makes new ones. */
const localIds = (rows, noun) => {
  const ids = new Map(rows.map(({id}, index) => [id, `${noun}-${index + 1}`]));
  return id => ids.get(id) ?? null;
};

export const nestParty = (party, characters) => ({
  ...party,
  characters: characters.map(row => without(row, 'partyId', 'position')),
});

/** `rowsIn(table)` gives this encounter's rows of a table. */
export const nestEncounter = ({activeId, ...encounter}, rowsIn) => {
  const members = rowsIn('partyMembers');
  const combatants = sortCombatants(rowsIn('combatants'));
  const memberId = localIds(members, 'member');
  const combatantId = localIds(combatants, 'combatant');
  const effectsOf = finderBy('ownerId', rowsIn('effects'));
  return {
    ...encounter,
    currentTurnIndex: Math.max(
      combatants.findIndex(({id}) => id === activeId),
      0,
    ),
    party: members.map(row => ({id: memberId(row.id), ...nested(row)})),
    monsters: rowsIn('encounterMonsters').map(nested),
    combatants: combatants.map(row => ({
      id: combatantId(row.id),
      ...nested(row),
      refId: row.kind === 'player' ? memberId(row.refId) : row.refId,
      effects: effectsOf(row.id).map(effect => ({
        ...nested(effect),
        turnOfId: combatantId(effect.turnOfId),
        casterId: combatantId(effect.casterId),
      })),
    })),
    treasure: rowsIn('treasure').map(nested),
    log: rowsIn('fightLog').map(nested),
  };
};
