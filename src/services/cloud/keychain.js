import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import ServiceError from 'services/ServiceError';

/**
 * The server is kept with its tokens, so they can never be sent to another.
 * @typedef {object} Session
 * @property {{issuer: string, clientId: string, folderUrl: string}} server
 * @property {string} accessToken
 * @property {string} [refreshToken]
 * @property {string} [expiresAt]
 */

/** The name of the keychain entry, which is all that settings hold. */
export const TOKEN_REF = 'app.emberturn.cloud';

const fail = cause => {
  throw new ServiceError('keychain', cause);
};

/** @returns {Promise<Session|null>} */
export const readSession = async () => {
  // An entry that moved phones without its key can only be replaced.
  const entry = await getGenericPassword({service: TOKEN_REF}).catch(
    () => false,
  );
  return entry ? JSON.parse(entry.password) : null;
};

export const writeSession = async session => {
  const saved = await setGenericPassword('cloud', JSON.stringify(session), {
    service: TOKEN_REF,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  }).catch(fail);
  if (!saved) {
    fail();
  }
};

export const removeSession = () =>
  resetGenericPassword({service: TOKEN_REF}).catch(fail);
