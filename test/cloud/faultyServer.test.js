import {once} from 'events';
import http from 'http';
import {authorize, refresh} from 'react-native-app-auth';
import {MAX_IMPORT_BYTES} from 'rules/limits';
import {createCloudStore} from 'services/cloud/cloudStore';
import {connectCloud, downloadBackup, uploadBackup} from 'store/actions';
import {selectIsCloudConnected, selectSettings} from 'store/selectors';
import {createTestServices} from 'test/services';
import {startStore} from 'test/startStore';

jest.mock('react-native-keychain', () => require('./memoryKeychain'));
jest.mock('react-native-app-auth', () => ({
  authorize: jest.fn(async () => ({accessToken: 'first', refreshToken: 'r'})),
  refresh: jest.fn(async () => ({accessToken: 'second'})),
  revoke: async () => {},
}));

let server;
beforeEach(() => jest.clearAllMocks());
afterEach(() => server.close().closeAllConnections());

/** A connected app whose file server answers with `handle`. */
const startAgainst = async handle => {
  server = http.createServer(handle).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  const app = await startStore(
    createTestServices({
      cloudStore: createCloudStore(),
      cloudServer: {issuer: origin, clientId: 'id', folderUrl: `${origin}/dav`},
    }),
  );
  await app.dispatch(connectCloud());
  const put = () => app.dispatch(uploadBackup('{}', {overwrite: true}));
  return {...app, put, get: () => app.dispatch(downloadBackup())};
};

const answering = (status, body) => (_, response) =>
  response.writeHead(status).end(body);

test.each([
  [403, "isn't allowed"],
  [405, 'is a WebDAV folder'],
  [413, 'larger than the server accepts'],
  [423, /^Try again$/],
  [429, /^Try again$/],
  [503, /^Try again$/],
  [507, 'Your cloud storage is full.'],
])('a %i is explained and changes no setting', async (status, message) => {
  const {put, getState} = await startAgainst(answering(status));
  const settings = selectSettings(getState());

  await expect(put()).rejects.toThrow(message);
  expect(selectSettings(getState())).toEqual(settings);
});

test('a 401 after one refresh clears the connection', async () => {
  const {get, getState} = await startAgainst(answering(401));

  await expect(get()).rejects.toThrow('Reconnect');
  expect(refresh).toHaveBeenCalledTimes(1);
  expect(selectIsCloudConnected(getState())).toBe(false);
});

test('a network failure keeps the connection', async () => {
  const {put, getState} = await startAgainst(({socket}) => socket.destroy());

  await expect(put()).rejects.toThrow("Couldn't reach the server.");
  expect(selectIsCloudConnected(getState())).toBe(true);
});

test('nothing is written when the check for outside edits fails', async () => {
  const handle = jest.fn(answering(500));
  const {dispatch} = await startAgainst(handle);

  await expect(dispatch(uploadBackup('{}'))).rejects.toThrow('Try again');
  expect(handle.mock.calls.map(([{method}]) => method)).toEqual(['GET']);
});

test.each([200, 401, 404])(
  'a %i after a redirect is not trusted',
  async status => {
    const {put, get} = await startAgainst(({url}, response) =>
      response
        .writeHead(url === '/login' ? status : 303, {Location: '/login'})
        .end(),
    );

    await expect(put()).rejects.toThrow('The folder address redirects');
    await expect(get()).rejects.toThrow('The folder address redirects');
  },
);

test('a stalled transfer is dropped after 20 seconds', async () => {
  const {put} = await startAgainst();
  const upload = put();
  const [, response] = await once(server, 'request');
  const dropped = once(response, 'close');

  jest.advanceTimersByTime(20000);

  await expect(upload).rejects.toThrow(/^Try again$/);
  await dropped;
});

test('an answer just inside 20 seconds counts', async () => {
  const {put} = await startAgainst();
  const upload = put();
  const [, response] = await once(server, 'request');

  jest.advanceTimersByTime(19999);
  response.writeHead(204).end();

  expect(await upload).toBe('uploaded');
});

test('the consent page has no time limit', async () => {
  const {dispatch} = await startAgainst();
  authorize.mockImplementationOnce(async () => {
    jest.advanceTimersByTime(600000);
    return {accessToken: 'slow'};
  });

  expect(await dispatch(connectCloud())).toBe(true);
});

test('a download is never answered from a cache', async () => {
  const {get} = await startAgainst(({headers}, response) =>
    response.end(headers['cache-control']),
  );

  expect((await get()).text).toBe('no-cache, no-store');
});

test('a backup over the import limit is refused', async () => {
  const body = Buffer.alloc(MAX_IMPORT_BYTES + 1);
  const {get} = await startAgainst(answering(200, body));

  await expect(get()).rejects.toThrow('larger than the limit of 20 MB');
});
