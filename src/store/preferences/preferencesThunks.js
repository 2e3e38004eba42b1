import {selectPreferences} from './preferencesSelectors';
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

/** The only way to the crash reporter, so nothing gets past the opt-in. */
export const reportError =
  error =>
  (_, getState, {crashReporter}) => {
    if (selectPreferences(getState()).crashReportsOptIn) {
      crashReporter.report(error);
    }
  };

/** Forgetting a tab loses nothing, so a failure is not worth a message. */
export const rememberTab = lastTab => dispatch =>
  dispatch(savePreferences({lastTab})).catch(error =>
    dispatch(reportError(error)),
  );
