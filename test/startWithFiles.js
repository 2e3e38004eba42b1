import fs from 'fs';
import path from 'path';
import {ENTRY_KINDS} from 'rules/entries';
import {applyImport, buildBackup, readImport} from 'store/backup/backupThunks';
import {startStore} from './startStore';

/** A file in test/fixtures/, as the picker gives it. */
export const fixture = name => ({
  name,
  text: fs.readFileSync(path.join(__dirname, 'fixtures', name), 'utf8'),
});

export const jsonFile = json => ({
  name: 'notes.json',
  text: JSON.stringify(json, null, 2),
});

export const backupOf = lists => jsonFile({format: 1, ...lists});

/** The lists in a backup's text. */
export const listsIn = text => {
  const {encounters, parties, monsters, spells, items} = JSON.parse(text);
  return {encounters, parties, monsters, spells, items};
};

/** One of everything, with a fight in mid-round. Each call gives a fresh copy. */
export const fullLists = () => listsIn(fixture('format-1.json').text);

export const aMonster = fields => ({
  name: 'Ash Rat',
  ac: 12,
  hp: 9,
  cr: '1/2',
  ...fields,
});

/** The store, with import and export as one step each, holding `lists` if given. */
export const startWithFiles = async lists => {
  const store = await startStore();
  const {dispatch} = store;
  const importFile = async (file, onConflict = 'replace') =>
    dispatch(applyImport(await dispatch(readImport(file)), onConflict));
  const exportLists = async () => listsIn(await dispatch(buildBackup()));
  const wipe = () =>
    store.write([
      {sql: 'DELETE FROM encounters'},
      {sql: 'DELETE FROM parties'},
      ...ENTRY_KINDS.map(kind => ({sql: `DELETE FROM ${kind} WHERE isCustom`})),
    ]);
  if (lists) {
    await importFile(backupOf(lists));
  }
  return {
    ...store,
    database: store.services.database,
    importFile,
    exportLists,
    wipe,
  };
};
