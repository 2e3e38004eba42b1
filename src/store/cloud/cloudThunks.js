import {MAX_IMPORT_BYTES} from 'rules/limits';
import Refusal from 'rules/Refusal';
import {reportError} from 'store/device/deviceThunks';
import {selectSettings} from 'store/settings/settingsSelectors';
import {saveSettings} from 'store/settings/settingsThunks';
import {CLOUD_MESSAGES} from './cloudMessages';
import {selectIsCloudConnected, selectIsOnline} from './cloudSelectors';
import {networkChanged} from './cloudSlice';
import {hashText} from './hashText';

const BACKUP_NAME = 'emberturn-backup.json';

const refusal = code => new Refusal(CLOUD_MESSAGES[code]);

/** Gives the Refusal that words a failure of the cloud store. */
const explain = error => dispatch => {
  if (error.code in CLOUD_MESSAGES) {
    return refusal(error.code);
  }
  dispatch(reportError(error));
  return refusal('unexpected');
};

/** Gives the function that stops watching. */
export const watchNetwork =
  () =>
  (dispatch, _, {network}) =>
    network.subscribe(isOnline => dispatch(networkChanged(isOnline)));

/** Works offline, and when nothing is connected. The cloud file stays. */
export const disconnectCloud =
  () =>
  async (dispatch, getState, {cloudStore}) => {
    try {
      await cloudStore.disconnect();
    } catch (error) {
      throw dispatch(explain(error));
    }
    if (selectIsCloudConnected(getState())) {
      await dispatch(
        saveSettings({cloudConnected: false, cloudTokenRef: null}),
      );
    }
  };

/** A database that moved to a new phone arrives without its token. */
export const checkCloudConnection =
  () =>
  async (dispatch, getState, {cloudStore}) => {
    if (selectIsCloudConnected(getState()) && !(await cloudStore.hasToken())) {
      await dispatch(disconnectCloud());
    }
  };

const callServer =
  call =>
  async (dispatch, getState, {cloudStore}) => {
    const refuseIfOffline = () => {
      if (!selectIsOnline(getState())) {
        throw refusal('offline');
      }
    };
    refuseIfOffline();
    try {
      return await call(cloudStore);
    } catch (error) {
      if (error.code === 'unauthorized') {
        await dispatch(disconnectCloud());
      } else {
        refuseIfOffline();
      }
      throw dispatch(explain(error));
    }
  };

const transfer = call => async (dispatch, getState) => {
  // On iOS a token outlives an uninstall, so having one is not enough.
  if (!selectIsCloudConnected(getState())) {
    throw refusal(selectIsOnline(getState()) ? 'notConnected' : 'offline');
  }
  return dispatch(callServer(call));
};

/** True while this build names no server, so the user has to. */
export const needsCloudServer =
  () =>
  (_, __, {cloudServer: {issuer, clientId, folderUrl}}) =>
    !(issuer && clientId && folderUrl);

/** Gives false when the user denies access or closes the browser. */
export const connectCloud =
  typedServer =>
  async (dispatch, _, {cloudServer}) => {
    if (typedServer) {
      // Saved before signing in, so that a failed attempt costs no retyping.
      await dispatch(saveSettings({cloudServer: typedServer}));
    }
    const server = typedServer ?? cloudServer;
    const cloudTokenRef = await dispatch(
      callServer(cloudStore => cloudStore.connect(server)),
    );
    if (cloudTokenRef === null) {
      return false;
    }
    await dispatch(saveSettings({cloudConnected: true, cloudTokenRef}));
    return true;
  };

const readBackup = cloudStore =>
  cloudStore.download(BACKUP_NAME, {maxBytes: MAX_IMPORT_BYTES});

// Some servers ignore If-Match and others misreport it, so compare the text.
const hasChanged = async (cloudStore, seenHash) => {
  try {
    const text = await readBackup(cloudStore);
    return text !== null && hashText(text) !== seenHash;
  } catch (error) {
    // A file that can't be read may still hold someone's edits.
    if (['notUtf8', 'tooLarge'].includes(error.code)) {
      return true;
    }
    throw error;
  }
};

/**
 * Gives 'uploaded', or 'changedOutside' without writing when the cloud file is
 * not the one that this device last read or wrote.
 */
export const uploadBackup =
  (text, {overwrite = false} = {}) =>
  async (dispatch, getState, {now}) => {
    if (!overwrite) {
      const {cloudFileHash} = selectSettings(getState());
      const isChanged = await dispatch(
        transfer(cloudStore => hasChanged(cloudStore, cloudFileHash)),
      );
      if (isChanged) {
        return 'changedOutside';
      }
    }
    await dispatch(
      transfer(cloudStore => cloudStore.upload(BACKUP_NAME, text)),
    );
    await dispatch(
      saveSettings({cloudFileHash: hashText(text), lastExportAt: now()}),
    );
    return 'uploaded';
  };

export const downloadBackup = () => async dispatch => {
  const text = await dispatch(transfer(readBackup));
  if (text === null) {
    throw refusal('noBackup');
  }
  return {name: BACKUP_NAME, text};
};

/** Call once a downloaded text is imported: the next export may replace it. */
export const markBackupSeen = text =>
  saveSettings({cloudFileHash: hashText(text)});
