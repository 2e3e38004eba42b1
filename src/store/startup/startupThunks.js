import {reportError} from 'store/device/deviceThunks';
import {loadPreferences} from 'store/preferences/preferencesThunks';
import {loadSettings} from 'store/settings/settingsThunks';

export const startApp =
  () =>
  async (dispatch, _, {database}) => {
    await Promise.all([
      database.open(),
      // The defaults will do: unreadable preferences must not lock out a fight.
      dispatch(loadPreferences()).catch(error => dispatch(reportError(error))),
    ]);
    await dispatch(loadSettings());
  };
