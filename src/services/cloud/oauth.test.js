import {authorize, refresh, revoke} from 'react-native-app-auth';
import {refreshTokens, revokeTokens, signIn} from './oauth';

jest.mock('react-native-app-auth');

const server = {issuer: 'https://id.example.com/', clientId: 'emberturn'};
const session = {server, accessToken: 'access', refreshToken: 'a+b/c='};

const iosMessage = number =>
  `The operation couldn’t be completed. (org.openid.appauth.general error ${number}.)`;

test('sign-in uses PKCE and no secret', async () => {
  authorize.mockResolvedValue({accessToken: 'access'});

  await signIn(server);

  expect(authorize).toHaveBeenLastCalledWith({
    issuer: 'https://id.example.com',
    clientId: 'emberturn',
    redirectUrl: 'app.emberturn:/oauth',
    scopes: ['openid', 'profile', 'email', 'offline_access'],
    usePKCE: true,
    additionalParameters: {prompt: 'consent'},
  });
});

test.each([
  ['denying consent', 'access_denied', 'End-User aborted interaction'],
  ["closing Android's browser", 'authentication_error', 'User cancelled flow'],
  ["closing iOS's browser", 'authentication_failed', iosMessage(-3)],
])('%s gives no session and no error', async (_, code, message) => {
  authorize.mockRejectedValue({code, message});

  expect(await signIn(server)).toBeNull();
});

test.each([
  ['service_configuration_fetch_error', 'noSignInServer', 'Network error'],
  ['browser_not_found', 'noBrowser', 'No Activity found'],
  ['token_exchange_failed', 'signInFailed', 'Network error'],
  ['authentication_failed', 'signInFailed', iosMessage(-5)],
  ['invalid_client', 'signInFailed', 'client is invalid'],
])('a sign-in that ends in %s fails as %s', async (code, expected, message) => {
  authorize.mockRejectedValue({code, message});

  await expect(signIn(server)).rejects.toMatchObject({code: expected});
});

test.each([null, ''])(
  'a refresh that gives the refresh token %j keeps the old one',
  async refreshToken => {
    refresh.mockResolvedValue({accessToken: 'new', refreshToken});

    expect(await refreshTokens(session)).toEqual({
      ...session,
      accessToken: 'new',
    });
  },
);

test.each([
  ['invalid_grant', 'unauthorized'],
  ['invalid_client', 'unauthorized'],
  ['token_refresh_failed', 'unreachable'],
  ['service_configuration_fetch_error', 'unreachable'],
])('a refresh that ends in %s fails as %s', async (code, expected) => {
  refresh.mockRejectedValue({code});

  await expect(refreshTokens(session)).rejects.toMatchObject({code: expected});
});

test('a session without a refresh token ends with its access token', async () => {
  await expect(refreshTokens({server})).rejects.toMatchObject({
    code: 'unauthorized',
  });
});

test('a token is encoded for revocation, and sent with the client id', () => {
  revokeTokens(session);

  expect(revoke).toHaveBeenLastCalledWith(
    expect.objectContaining({clientId: 'emberturn'}),
    {tokenToRevoke: 'a%2Bb%2Fc%3D', sendClientId: true},
  );
});
