import {databaseJob} from 'store/databaseJob';
import {readSettings, settingsChange} from './settingsQueries';
import {settingsLoaded, settingsSaved} from './settingsSlice';

export const loadSettings = () =>
  databaseJob(async ({db, dispatch}) => {
    dispatch(settingsLoaded(await readSettings(db)));
  });

export const saveSettings = values =>
  databaseJob(async ({db, dispatch}) => {
    await db.write([settingsChange(values)]);
    dispatch(settingsSaved(values));
  });
