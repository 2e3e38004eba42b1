import {authorize, refresh, revoke} from 'react-native-app-auth';
import {createCloudStore} from './cloudStore';
import {readSession} from './keychain';

jest.mock('react-native-app-auth');
jest.mock('react-native-keychain', () => require('test/cloud/memoryKeychain'));

const SERVER = {
  issuer: 'https://id.example.com',
  clientId: 'emberturn',
  folderUrl: 'https://cloud.example.com/dav',
};
const LAPSED = {
  accessToken: 'lapsed',
  refreshToken: 'first',
  accessTokenExpirationDate: '2020-01-01T00:00:00Z',
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(global, 'fetch').mockRejectedValue(new TypeError('No network'));
  authorize.mockResolvedValue(LAPSED);
  revoke.mockRejectedValue(new Error('Failed to revoke token'));
});

const connectStore = async () => {
  const store = createCloudStore();
  await store.connect(SERVER);
  return store;
};

/** Lets an upload time out while its refresh is still under way. */
const timeOutInRefresh = async store => {
  let answer;
  refresh.mockReturnValue(new Promise(resolve => (answer = resolve)));
  await Promise.all([
    expect(store.upload('a.json', '{}')).rejects.toThrow('timeout'),
    jest.advanceTimersByTimeAsync(20000),
  ]);
  return async () => {
    answer({accessToken: 'late', refreshToken: 'second'});
    await jest.advanceTimersByTimeAsync(0);
  };
};

test('a refresh that arrives late is still saved', async () => {
  const finishRefresh = await timeOutInRefresh(await connectStore());

  await finishRefresh();

  expect(await readSession()).toMatchObject({refreshToken: 'second'});
});

test('an upload that timed out stays aborted after a late refresh', async () => {
  const finishRefresh = await timeOutInRefresh(await connectStore());

  await finishRefresh();

  const [, {signal}] = fetch.mock.lastCall;
  expect(signal.aborted).toBe(true);
});

test('a late refresh does not undo a disconnect', async () => {
  const store = await connectStore();
  const finishRefresh = await timeOutInRefresh(store);

  await store.disconnect();
  await finishRefresh();

  expect(await store.hasToken()).toBe(false);
});

test('a late refresh does not replace a newer sign-in', async () => {
  const store = await connectStore();
  const finishRefresh = await timeOutInRefresh(store);
  authorize.mockResolvedValue({accessToken: 'newer'});

  await store.connect(SERVER);
  await finishRefresh();

  expect(await readSession()).toMatchObject({accessToken: 'newer'});
});

test('disconnecting forgets the token even if revoking it fails', async () => {
  const store = await connectStore();

  await store.disconnect();

  await expect(store.upload('a.json', '{}')).rejects.toThrow('unauthorized');
});

test('the token outlives a restart', async () => {
  await connectStore();

  expect(await createCloudStore().hasToken()).toBe(true);
});
