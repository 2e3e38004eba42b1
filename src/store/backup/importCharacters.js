import {finderBy} from './nestRecords';

/**
 * A character keeps its id, and so its place in other encounters, unless that
 * id belongs to another party.
 */
const characterRows = (parties, storedCharacters, newId) => {
  const taken = new Set();
  return parties.flatMap(party =>
    party.characters.map((character, position) => {
      const fileId = character.id;
      const ownerId = storedCharacters.get(fileId)?.partyId ?? party.id;
      const isFree = fileId && ownerId === party.id && !taken.has(fileId);
      const id = isFree ? fileId : newId();
      taken.add(id);
      return {...character, id, fileId, partyId: party.id, position};
    }),
  );
};

/**
 * Gives the `changes` that store these parties' characters, and a function
 * that finds who an id in the file stands for among one party's characters.
 */
export const importCharacters = (parties, storedCharacters, newId) => {
  const rows = characterRows(parties, storedCharacters, newId);
  const rowIds = new Set(rows.map(({id}) => id));
  const partyIds = new Set(parties.map(({id}) => id));
  const stored = [...storedCharacters.values()];
  const dropped = stored.filter(
    ({id, partyId}) => partyIds.has(partyId) && !rowIds.has(id),
  );
  const untouched = stored
    .filter(({partyId}) => !partyIds.has(partyId))
    .map(row => ({...row, fileId: row.id}));
  const charactersOf = finderBy('partyId', [...rows, ...untouched]);
  return {
    changes: [
      {table: 'characters', remove: dropped.map(({id}) => id)},
      {table: 'characters', put: rows},
    ],
    findCharacter: (partyId, id) =>
      id && charactersOf(partyId).find(({fileId}) => fileId === id),
  };
};
