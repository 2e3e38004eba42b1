import {byKind} from 'formats/backupFile';
import {ENTRY_KINDS} from 'rules/entries';
import {FOLLOW_IN_DRAFTS} from 'store/parties/partiesQueries';
import {encounterRows} from './encounterRows';
import {importCharacters} from './importCharacters';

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

/** An id in a file means the file's first record with it, or else the phone's. */
const finderFor = (records, stored) => {
  const byFileId = byKind(
    kind => new Map(records[kind].map(row => [row.fileId, row]).reverse()),
  );
  return (kind, id) => id && (byFileId[kind].get(id) ?? stored[kind].get(id));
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
  const {changes: characterChanges, findCharacter} = importCharacters(
    records.parties,
    stored.characters,
    newId,
  );
  const find = finderFor(records, stored);
  const encounters = records.encounters.map(encounter => ({
    encounterId: encounter.id,
    rows: encounterRows(encounter, {find, findCharacter, newId}),
  }));

  return [
    ...ENTRY_KINDS.map(table => ({table, put: records[table]})),
    {table: 'parties', put: records.parties},
    ...characterChanges,
    // Before the file's own drafts, which stay as they are written.
    ...(records.parties.length > 0 ? [FOLLOW_IN_DRAFTS] : []),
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
