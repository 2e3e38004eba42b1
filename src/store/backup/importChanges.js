import {byKind} from 'formats/backupFile';
import {ENTRY_KINDS} from 'rules/entries';
import {encounterRows} from './encounterRows';

// Owners come before the rows that point at them.
const ENCOUNTER_TABLES = [
  'encounters',
  'partyMembers',
  'encounterMonsters',
  'combatants',
  'effects',
  'treasure',
  'fightLog',
];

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

/** The characters whom the file's version of their party no longer has. */
const droppedCharacterIds = ({parties, characters}, storedCharacters) => {
  const partyIds = new Set(parties.map(({id}) => id));
  const keptIds = new Set(characters.map(({id}) => id));
  return [...storedCharacters.values()]
    .filter(({id, partyId}) => partyIds.has(partyId) && !keptIds.has(id))
    .map(({id}) => id);
};

/** An id in a file means the file's first record with it, or else the phone's. */
const finderFor = (incoming, stored) => {
  const byFileId = {};
  for (const [table, rows] of Object.entries(incoming)) {
    byFileId[table] = new Map(rows.map(row => [row.fileId, row]).reverse());
  }
  return (table, id) =>
    id && (byFileId[table].get(id) ?? stored[table].get(id));
};

/** The one write that stores the matched records. */
export const importChanges = ({matches, stored, onConflict}, {newId, now}) => {
  const importedAt = now();
  const records = byKind(kind =>
    matches[kind].map(({record, id, isConflict}) => ({
      ...record,
      fileId: record.id,
      id: id && (!isConflict || onConflict === 'replace') ? id : newId(),
      updatedAt: record.updatedAt ?? importedAt,
      isCustom: true,
    })),
  );
  const characters = characterRows(records.parties, stored.characters, newId);
  const incoming = {...records, characters};
  const find = finderFor(incoming, stored);
  const encounters = records.encounters.map(encounter => ({
    encounterId: encounter.id,
    rows: encounterRows(encounter, {find, newId}),
  }));

  return [
    ...ENTRY_KINDS.map(table => ({table, put: records[table]})),
    {table: 'parties', put: records.parties},
    {
      table: 'characters',
      remove: droppedCharacterIds(incoming, stored.characters),
    },
    {table: 'characters', put: characters},
    // A replaced encounter takes its rows and its undo history with it.
    {
      table: 'encounters',
      remove: records.encounters
        .map(({id}) => id)
        .filter(id => stored.encounters.has(id)),
    },
    ...ENCOUNTER_TABLES.map(table => ({
      table,
      put: encounters.flatMap(({encounterId, rows}) =>
        rows[table].map(row => ({...row, encounterId})),
      ),
    })),
  ];
};
