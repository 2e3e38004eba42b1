import {reportError} from 'store/device/deviceThunks';
import {preferencesChanged} from './preferencesSlice';

export const loadPreferences =
  () =>
  async (dispatch, _, {preferences}) => {
    dispatch(preferencesChanged(await preferences.load()));
  };

export const savePreferences =
  values =>
  async (dispatch, _, {preferences}) => {
    await preferences.save(values);
    dispatch(preferencesChanged(values));
  };

/** Forgetting a tab loses nothing, so a failure is not worth a message. */
export const rememberTab = lastTab => dispatch =>
  dispatch(savePreferences({lastTab})).catch(error =>
    dispatch(reportError(error)),
  );
