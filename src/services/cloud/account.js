import ServiceError from 'services/ServiceError';
import {readSession, removeSession, TOKEN_REF, writeSession} from './keychain';
import {refreshTokens, revokeTokens, signIn} from './oauth';

// False when the server named no expiry.
const hasLapsed = ({expiresAt}) => Date.parse(expiresAt) <= Date.now();

const requireSession = async () => {
  const session = await readSession();
  if (!session) {
    throw new ServiceError('unauthorized');
  }
  return session;
};

/** Starts, renews and ends the one Session in the keychain. */
export const createAccount = () => {
  // Replaced by connecting or disconnecting, so a late refresh can undo neither.
  let connection = {renewal: null};

  const refreshSession = async (stale, startedOn) => {
    const stored = await requireSession();
    if (stored.accessToken !== stale.accessToken) {
      return stored;
    }
    const session = await refreshTokens(stored);
    if (startedOn !== connection) {
      throw new ServiceError('notConnected');
    }
    await writeSession(session);
    return session;
  };

  // One at a time: using a rotated refresh token again ends the whole grant.
  const renew = stale => {
    const current = connection;
    current.renewal ??= refreshSession(stale, current).finally(() => {
      current.renewal = null;
    });
    return current.renewal;
  };

  /** Runs `request(session)`, and once more if its token turns out to be stale. */
  const withSession = async request => {
    const session = await requireSession();
    if (hasLapsed(session)) {
      return request(await renew(session));
    }
    try {
      return await request(session);
    } catch (error) {
      if (error.code !== 'unauthorized') {
        throw error;
      }
      return request(await renew(session));
    }
  };

  const connect = async server => {
    const session = await signIn(server);
    if (!session) {
      return null;
    }
    connection = {renewal: null};
    await writeSession(session);
    return TOKEN_REF;
  };

  const disconnect = async () => {
    connection = {renewal: null};
    const session = await readSession();
    await removeSession();
    if (session) {
      // Not awaited: the phone has forgotten the token, reachable server or not.
      revokeTokens(session).catch(() => {});
    }
  };

  const hasToken = async () => (await readSession()) !== null;

  return {connect, disconnect, hasToken, withSession};
};
