import {authorize, refresh, revoke} from 'react-native-app-auth';
import ServiceError from 'services/ServiceError';
import {toBaseUrl} from './address';

// The scheme is also in Info.plist and android/app/build.gradle.
const REDIRECT_URL = 'app.emberturn:/oauth';
const SCOPES = ['openid', 'profile', 'email', 'offline_access'];

const SIGN_IN_FAILURES = {
  service_configuration_fetch_error: 'noSignInServer',
  browser_not_found: 'noBrowser',
};

// The server's own answers (RFC 6749, 5.2). Any other code may be the network.
const REFUSALS = [
  'invalid_client',
  'invalid_grant',
  'invalid_request',
  'invalid_scope',
  'unauthorized_client',
  'unsupported_grant_type',
];

// Closing the browser has no code of its own. iOS shares its code with real
// failures, and only names AppAuth's error number, -3, in the message.
const wasDeclined = ({code, message}) =>
  code === 'access_denied' ||
  code === 'authentication_error' ||
  (code === 'authentication_failed' && /[-−]3\b/.test(message));

// No clientSecret: on Android even an empty one is sent.
const clientFor = ({issuer, clientId}) => ({
  issuer: toBaseUrl(issuer),
  clientId,
  redirectUrl: REDIRECT_URL,
});

const withTokens = (session, result) => ({
  server: session.server,
  accessToken: result.accessToken,
  // An absent refresh token is null on Android and '' on iOS.
  refreshToken: result.refreshToken || session.refreshToken,
  expiresAt: result.accessTokenExpirationDate,
});

/** Opens the consent page. Gives a Session, or null if the user declines. */
export const signIn = async server => {
  try {
    const result = await authorize({
      ...clientFor(server),
      scopes: SCOPES,
      usePKCE: true,
      // Without it, some servers issue no refresh token.
      additionalParameters: {prompt: 'consent'},
    });
    return withTokens({server}, result);
  } catch (error) {
    if (wasDeclined(error)) {
      return null;
    }
    const code = SIGN_IN_FAILURES[error.code] ?? 'signInFailed';
    throw new ServiceError(code, error);
  }
};

/** Gives the Session with new tokens. */
export const refreshTokens = async session => {
  const {server, refreshToken} = session;
  if (!refreshToken) {
    throw new ServiceError('unauthorized');
  }
  try {
    const result = await refresh(clientFor(server), {refreshToken});
    return withTokens(session, result);
  } catch (error) {
    const code = REFUSALS.includes(error.code) ? 'unauthorized' : 'unreachable';
    throw new ServiceError(code, error);
  }
};

export const revokeTokens = ({server, accessToken, refreshToken}) =>
  // The library puts both values into a form without encoding them.
  revoke(
    {...clientFor(server), clientId: encodeURIComponent(server.clientId)},
    {
      tokenToRevoke: encodeURIComponent(refreshToken || accessToken),
      sendClientId: true,
    },
  );
