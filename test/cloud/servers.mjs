// A sign-in server and a WebDAV server on loopback. They are ES modules, so
// startServers.js runs them in a child process.
import {once} from 'node:events';
import http from 'node:http';
import FileSystemAdapter from '@nephele/adapter-file-system';
import express from 'express';
import nephele, {UnauthorizedError} from 'nephele';
import Provider from 'oidc-provider';

const CLIENT_ID = 'emberturn';
const [root] = process.argv.slice(2);

const listen = async server => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
};

const signInServer = http.createServer();
const issuer = await listen(signInServer);
const provider = new Provider(issuer, {
  clients: [
    {
      client_id: CLIENT_ID,
      application_type: 'native',
      token_endpoint_auth_method: 'none',
      grant_types: ['authorization_code', 'refresh_token'],
      redirect_uris: ['app.emberturn:/oauth'],
    },
  ],
  claims: {profile: ['name'], email: ['email']},
  features: {revocation: {enabled: true}},
  pkce: {required: () => true},
});
signInServer.on('request', provider.callback());

const authenticator = {
  authenticate: async request => {
    const [scheme, value] = (request.get('Authorization') ?? '').split(' ');
    const token =
      scheme === 'Bearer' && (await provider.AccessToken.find(value));
    if (!token) {
      throw new UnauthorizedError('The token is not valid.');
    }
    return {username: token.accountId};
  },
  cleanAuthentication: async () => {},
};
const webDav = nephele({adapter: new FileSystemAdapter({root}), authenticator});
const origin = await listen(http.createServer(express().use('/dav', webDav)));

const tokens = [];
provider.on('access_token.saved', token => tokens.push(token));
provider.on('refresh_token.saved', token => tokens.push(token));

const destroy = list => Promise.all(list.map(token => token.destroy()));

const COMMANDS = {
  expireAccessTokens: () =>
    destroy(tokens.filter(({kind}) => kind === 'AccessToken')),
  revokeAllTokens: () => destroy(tokens),
};

process.on('message', async command => {
  await COMMANDS[command]();
  process.send('done');
});
process.on('disconnect', () => process.exit());
process.send({issuer, clientId: CLIENT_ID, davUrl: `${origin}/dav`});
