import fs from 'fs';
import path from 'path';
import {revoke} from 'react-native-app-auth';
import {createCloudStore} from 'services/cloud/cloudStore';
import {readSession} from 'services/cloud/keychain';
import {refreshTokens} from 'services/cloud/oauth';
import {
  connectCloud,
  disconnectCloud,
  downloadBackup,
  uploadBackup,
} from 'store/actions';
import {selectIsCloudConnected} from 'store/selectors';
import {createTestServices} from 'test/services';
import {startStore} from 'test/startStore';
import {entries} from './memoryKeychain';
import {nativeAppAuth, userConsents} from './nativeAppAuth';
import {startServers} from './startServers';

jest.mock('react-native-keychain', () => require('./memoryKeychain'));
jest.mock('react-native-app-auth', () => {
  const {NativeModules} = require('react-native');
  NativeModules.RNAppAuth = require('./nativeAppAuth').nativeAppAuth;
  const library = jest.requireActual('react-native-app-auth');
  return {...library, revoke: jest.fn(library.revoke)};
});

const BACKUP = '{"format": 1, "monsters": [{"name": "Höhlenbär 竜 🐉"}]}';
const DAY = 24 * 60 * 60 * 1000;

let servers;
beforeAll(async () => {
  servers = await startServers();
});
afterAll(() => servers.stop());
beforeEach(() => {
  entries.clear();
  jest.clearAllMocks();
});

const startPhone = async () => {
  const {root, issuer, clientId, davUrl} = servers;
  const folder = fs.mkdtempSync(path.join(root, 'Mes règles '));
  const folderUrl = `${davUrl}/${path.basename(folder)}/`;
  const app = await startStore(
    createTestServices({
      cloudStore: createCloudStore(),
      cloudServer: {issuer, clientId, folderUrl},
    }),
  );
  return {...app, folder, file: path.join(folder, 'emberturn-backup.json')};
};

const startConnected = async () => {
  const phone = await startPhone();
  await phone.dispatch(connectCloud());
  return phone;
};

test('connecting puts the tokens in the keychain and nowhere else', async () => {
  const {dispatch, getState, services} = await startPhone();

  expect(await dispatch(connectCloud())).toBe(true);

  const {accessToken, refreshToken} = await readSession();
  const elsewhere = JSON.stringify([
    getState(),
    await services.database.userRows(),
    await services.preferences.load(),
  ]);
  expect(elsewhere).not.toMatch(accessToken);
  expect(elsewhere).not.toMatch(refreshToken);
});

test('denied consent stores no token', async () => {
  const {dispatch} = await startPhone();
  userConsents.mockReturnValueOnce(false);

  expect(await dispatch(connectCloud())).toBe(false);
  expect(await readSession()).toBeNull();
});

test('an upload replaces the last one, and downloads unchanged', async () => {
  const {dispatch, file} = await startConnected();
  await dispatch(uploadBackup(`${BACKUP} and more`));

  expect(await dispatch(uploadBackup(BACKUP))).toBe('uploaded');
  expect(fs.readFileSync(file, 'utf8')).toBe(BACKUP);
  expect((await dispatch(downloadBackup())).text).toBe(BACKUP);
});

test('an empty folder has no backup', async () => {
  const {dispatch} = await startConnected();

  await expect(dispatch(downloadBackup())).rejects.toThrow('No backup found');
});

test('an upload to a missing folder says so', async () => {
  const {dispatch, folder} = await startConnected();
  fs.rmdirSync(folder);

  await expect(dispatch(uploadBackup(BACKUP))).rejects.toThrow(
    "The cloud folder doesn't exist.",
  );
});

test.each(['utf8', 'latin1', 'utf16le'])(
  'an outside edit saved as %s is not overwritten',
  async encoding => {
    const {dispatch, file} = await startConnected();
    await dispatch(uploadBackup(BACKUP));
    fs.writeFileSync(file, 'édité', encoding);

    expect(await dispatch(uploadBackup(BACKUP))).toBe('changedOutside');
    expect(fs.readFileSync(file, encoding)).toBe('édité');
  },
);

test("a backup that isn't UTF-8 is refused, not garbled", async () => {
  const {dispatch, file} = await startConnected();
  fs.writeFileSync(file, '{"name": "Höhlenbär"}', 'latin1');

  await expect(dispatch(downloadBackup())).rejects.toThrow("isn't UTF-8");
});

test('a replacement character that the user pasted is still UTF-8', async () => {
  const {dispatch} = await startConnected();
  await dispatch(uploadBackup('"\uFFFD"'));

  expect((await dispatch(downloadBackup())).text).toBe('"\uFFFD"');
});

test.each([
  ['the server', () => servers.expireAccessTokens()],
  ["the phone's clock", () => jest.setSystemTime(Date.now() + DAY)],
])('a token that lapses by %s is refreshed each time', async (_, lapse) => {
  const {dispatch} = await startConnected();

  await lapse();
  await dispatch(uploadBackup(BACKUP));
  await lapse();

  expect((await dispatch(downloadBackup())).text).toBe(BACKUP);
  expect(nativeAppAuth.refresh).toHaveBeenCalledTimes(2);
});

test('transfers that overlap share one refresh', async () => {
  const {dispatch} = await startConnected();
  await dispatch(uploadBackup(BACKUP));
  await servers.expireAccessTokens();

  await Promise.all([dispatch(downloadBackup()), dispatch(downloadBackup())]);

  expect(nativeAppAuth.refresh).toHaveBeenCalledTimes(1);
});

test('revoked access clears the connection and asks to reconnect', async () => {
  const {dispatch, getState} = await startConnected();
  await servers.revokeAllTokens();

  await expect(dispatch(uploadBackup(BACKUP))).rejects.toThrow('Reconnect');
  expect(selectIsCloudConnected(getState())).toBe(false);
  expect(await readSession()).toBeNull();
});

test('disconnecting ends the grant on the server too', async () => {
  const {dispatch} = await startConnected();
  const session = await readSession();

  await dispatch(disconnectCloud());
  await revoke.mock.results[0].value;

  await expect(refreshTokens(session)).rejects.toThrow('unauthorized');
});
