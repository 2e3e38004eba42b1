import Refusal from 'rules/Refusal';
import {
  checkCloudConnection,
  connectCloud,
  disconnectCloud,
  needsCloudServer,
  uploadBackup,
} from 'store/actions';
import {
  selectIsCloudConnected,
  selectIsOnline,
  selectSettings,
} from 'store/selectors';
import {
  SERVER,
  startConnected,
  startWithFakeCloud,
} from 'test/cloud/startWithFakeCloud';
import {startStore} from 'test/startStore';

const BLANK = {issuer: '', clientId: '', folderUrl: ''};

test('the store follows the network until it stops watching', async () => {
  const {getState, cloud, stopWatching} = await startWithFakeCloud();

  cloud.setOnline(false);
  stopWatching();
  cloud.setOnline(true);

  expect(selectIsOnline(getState())).toBe(false);
});

test('consent connects, and settings keep a reference to the token', async () => {
  const {dispatch, getState} = await startWithFakeCloud();

  expect(await dispatch(connectCloud())).toBe(true);
  expect(selectSettings(getState())).toMatchObject({
    cloudConnected: true,
    cloudTokenRef: 'fake-token-ref',
  });
});

test('a connection survives a restart', async () => {
  const {services} = await startConnected();

  const {dispatch, getState} = await startStore(services);
  await dispatch(checkCloudConnection());

  expect(selectIsCloudConnected(getState())).toBe(true);
});

test('a connection whose token is gone is cleared', async () => {
  const {dispatch, getState, cloud} = await startConnected();
  await cloud.disconnect();

  await dispatch(checkCloudConnection());

  expect(selectIsCloudConnected(getState())).toBe(false);
});

test('denied consent leaves the app not connected', async () => {
  const {dispatch, getState, cloud} = await startWithFakeCloud();
  cloud.failWith('denied');

  expect(await dispatch(connectCloud())).toBe(false);
  expect(selectIsCloudConnected(getState())).toBe(false);
});

test('connecting offline is refused', async () => {
  const {dispatch, cloud} = await startWithFakeCloud();
  cloud.setOnline(false);

  await expect(dispatch(connectCloud())).rejects.toThrow(
    new Refusal("You're offline"),
  );
});

test.each([
  ['blank', true, BLANK],
  ['partly filled', true, {...SERVER, folderUrl: ''}],
  ['filled', false, SERVER],
])('with a %s config, needing a server is %s', async (_, expected, config) => {
  const {dispatch} = await startWithFakeCloud(config);

  expect(dispatch(needsCloudServer())).toBe(expected);
});

test('with a blank config, the typed server is the one connected', async () => {
  const {dispatch, cloud} = await startWithFakeCloud(BLANK);
  jest.spyOn(cloud, 'connect');

  await dispatch(connectCloud(SERVER));

  expect(cloud.connect).toHaveBeenCalledWith(SERVER);
});

test('a typed server is remembered even when consent is denied', async () => {
  const {dispatch, getState, cloud} = await startWithFakeCloud(BLANK);
  cloud.failWith('denied');

  await dispatch(connectCloud(SERVER));

  expect(selectSettings(getState()).cloudServer).toEqual(SERVER);
});

test('disconnecting works offline', async () => {
  const {dispatch, getState, cloud} = await startConnected();
  cloud.setOnline(false);

  await dispatch(disconnectCloud());

  expect(await cloud.hasToken()).toBe(false);
  expect(selectSettings(getState())).toMatchObject({
    cloudConnected: false,
    cloudTokenRef: null,
  });
});

test('disconnecting removes a token left by an earlier install', async () => {
  const {dispatch, cloud} = await startWithFakeCloud();
  await cloud.connect();

  await dispatch(disconnectCloud());

  expect(await cloud.hasToken()).toBe(false);
});

test('a token left by an earlier install is never used', async () => {
  const {dispatch, cloud} = await startWithFakeCloud();
  await cloud.connect();

  await expect(dispatch(uploadBackup('{}'))).rejects.toThrow(
    'Connect cloud storage first.',
  );
});
