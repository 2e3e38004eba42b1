import {byKind, fileNameFor, writeBackup} from 'formats/backupFile';
import {NOT_UTF8, TOO_LARGE} from 'formats/fileLimits';
import {readImportFile} from 'formats/importFile';
import {MAX_IMPORT_BYTES} from 'rules/limits';
import Refusal from 'rules/Refusal';
import {databaseJob} from 'store/databaseJob';
import {saveSettings} from 'store/settings/settingsThunks';
import {readAllRecords, readSharedRecords} from './exportQueries';
import {importChanges} from './importChanges';
import {readStored} from './importQueries';
import {matchRecords} from './matchRecords';

const PICK_FAULTS = {
  tooLarge: TOO_LARGE,
  notUtf8: NOT_UTF8,
  unreadable:
    "This file couldn't be read. Save it to this phone and try again.",
};

/** Resolves the text of a file that holds all of the user's records. */
export const buildBackup = () =>
  databaseJob(async ({db, now}) =>
    writeBackup(await readAllRecords(db), now()),
  );

export const exportToFile =
  () =>
  async (dispatch, _, {files, now}) => {
    const text = await dispatch(buildBackup());
    const exportedAt = now();
    const [day] = exportedAt.split('T');
    const {isCancelled} = await files.share(fileNameFor(`backup ${day}`), text);
    if (!isCancelled) {
      await dispatch(saveSettings({lastExportAt: exportedAt}));
    }
  };

export const shareRecord =
  ({kind, id}) =>
  async (dispatch, _, {files, now}) => {
    // The share sheet may stay open for long, so it waits outside the queue.
    const records = await dispatch(
      databaseJob(({db}) => readSharedRecords(db, {kind, id})),
    );
    const [{name}] = records[kind];
    await files.share(fileNameFor(name), writeBackup(records, now()));
  };

/** Resolves `{name, text}`, or null when the user cancels. */
export const pickImportFile =
  () =>
  async (_dispatch, _getState, {files}) => {
    try {
      return await files.pick({maxBytes: MAX_IMPORT_BYTES});
    } catch (error) {
      throw error.code in PICK_FAULTS
        ? new Refusal(PICK_FAULTS[error.code])
        : error;
    }
  };

/** Checks a file without writing anything, and resolves a plan for applyImport. */
export const readImport = file =>
  databaseJob(async ({db}) => {
    const stored = await readStored(db);
    const contents = readImportFile(file);
    const {matches} = matchRecords(contents, stored);
    const conflicts = Object.values(matches)
      .flat()
      .filter(({isConflict}) => isConflict);
    return {contents, conflictCount: conflicts.length};
  });

/** @param {'replace' | 'keepBoth'} onConflict */
export const applyImport = ({contents}, onConflict) =>
  databaseJob(async ({db, newId, now}) => {
    // Rows may have come or gone since the plan was made.
    const stored = await readStored(db);
    const {matches, skipped} = matchRecords(contents, stored);
    await db.write(importChanges({matches, stored, onConflict}, {newId, now}));
    return {
      imported: Object.values(matches).flat().length,
      skipped,
      counts: byKind(kind => matches[kind].length),
    };
  });
