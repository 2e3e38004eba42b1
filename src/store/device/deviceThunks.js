import {selectPreferences} from 'store/preferences/preferencesSelectors';

export const copyText =
  text =>
  (_, __, {clipboard}) =>
    clipboard.copy(text);

export const keepScreenAwake =
  isOn =>
  (_, __, {display}) => {
    display.keepAwake(isOn);
  };

/** The only way to the crash reporter, so nothing gets past the opt-in. */
export const reportError =
  error =>
  (_, getState, {crashReporter}) => {
    if (selectPreferences(getState()).crashReportsOptIn) {
      crashReporter.report(error);
    }
  };
