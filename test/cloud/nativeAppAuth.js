import {createHash, randomBytes} from 'crypto';
import {TEST_LOGIN} from 'dev/testLogin';

const failure = code => Object.assign(new Error(code), {code});

const post = fields => ({method: 'POST', body: new URLSearchParams(fields)});

const discover = async issuer =>
  (await fetch(`${issuer}/.well-known/openid-configuration`)).json();

/** Gives `visit`, which follows redirects to the next page or back to the app. */
const openBrowser = issuer => {
  const cookies = new Map();
  const visit = async (url, options) => {
    const response = await fetch(url, {
      ...options,
      headers: {Cookie: [...cookies.values()].join('; ')},
      redirect: 'manual',
    });
    await response.text();
    for (const header of response.headers.getSetCookie()) {
      const [cookie] = header.split(';');
      cookies.set(cookie.split('=')[0], cookie);
    }
    const location = response.headers.get('Location');
    if (!location) {
      return url;
    }
    const next = new URL(location, url);
    return next.origin === issuer ? visit(next.href) : next.href;
  };
  return visit;
};

const requestTokens = async (issuer, fields) => {
  const {token_endpoint: endpoint} = await discover(issuer);
  const reply = await (await fetch(endpoint, post(fields))).json();
  if (reply.error) {
    throw failure(reply.error);
  }
  const expiry = new Date(Date.now() + reply.expires_in * 1000);
  return {
    accessToken: reply.access_token,
    refreshToken: reply.refresh_token ?? '',
    accessTokenExpirationDate: expiry.toISOString(),
  };
};

/** The user's answer on the consent page. */
export const userConsents = jest.fn(() => true);

const passConsentPages = async (issuer, query) => {
  const {authorization_endpoint: endpoint} = await discover(issuer);
  const visit = openBrowser(issuer);
  const loginPage = await visit(`${endpoint}?${new URLSearchParams(query)}`);
  const consentPage = await visit(
    loginPage,
    post({prompt: 'login', ...TEST_LOGIN}),
  );
  const backInApp = userConsents()
    ? await visit(consentPage, post({prompt: 'consent'}))
    : await visit(`${consentPage}/abort`);
  const answer = new URL(backInApp).searchParams;
  if (answer.has('error')) {
    throw failure(answer.get('error'));
  }
  return answer.get('code');
};

const authorize = async (...args) => {
  const [issuer, redirectUrl, clientId, , scopes, parameters] = args;
  const usePKCE = args[11];
  const client = {client_id: clientId, redirect_uri: redirectUrl};
  const verifier = randomBytes(32).toString('base64url');
  const code = await passConsentPages(issuer, {
    ...client,
    ...parameters,
    response_type: 'code',
    scope: scopes.join(' '),
    ...(usePKCE && {
      code_challenge: createHash('sha256').update(verifier).digest('base64url'),
      code_challenge_method: 'S256',
    }),
  });
  return requestTokens(issuer, {
    ...client,
    grant_type: 'authorization_code',
    code,
    code_verifier: verifier,
  });
};

const refresh = (...args) => {
  const [issuer, , clientId, , refreshToken] = args;
  return requestTokens(issuer, {
    client_id: clientId,
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
  });
};

/** Does over HTTP what app-auth's iOS module does, with the same arguments. */
export const nativeAppAuth = {authorize, refresh: jest.fn(refresh)};
