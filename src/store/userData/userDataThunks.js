import {ENTRY_KINDS} from 'rules/entries';
import {disconnectCloud} from 'store/cloud/cloudThunks';
import {databaseJob} from 'store/databaseJob';
import {userDataDeleted} from './userDataDeleted';

// The other tables' rows go with the encounter or party that owns them.
const USER_TABLES = [
  'encounters',
  'parties',
  'effects',
  'playerTracker',
  'diceRolls',
  'favoriteNames',
  'settings',
];

const deleteUserRows = () =>
  databaseJob(async ({db, dispatch}) => {
    await db.write([
      ...USER_TABLES.map(table => ({sql: `DELETE FROM ${table}`})),
      ...ENTRY_KINDS.map(table => ({
        sql: `DELETE FROM ${table} WHERE isCustom`,
      })),
    ]);
    dispatch(userDataDeleted());
  });

/** Leaves the bundled content, and the file in the cloud. */
export const deleteUserData =
  () =>
  async (dispatch, _, {files, preferences}) => {
    await dispatch(deleteUserRows());
    await Promise.all([
      dispatch(disconnectCloud()),
      preferences.clear(),
      files.clearCache(),
    ]);
  };
