import {
  entries,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'test/cloud/memoryKeychain';
import {readSession, removeSession, TOKEN_REF, writeSession} from './keychain';

jest.mock('react-native-keychain', () => require('test/cloud/memoryKeychain'));

const SESSION = {accessToken: 'access', refreshToken: 'refresh'};
const FAILURE = {code: 'E_STORAGE_ACCESS_ERROR'};

beforeEach(() => entries.clear());

test('an empty keychain has no session', async () => {
  expect(await readSession()).toBeNull();
});

test('a session reads back as it was written', async () => {
  await writeSession(SESSION);

  expect(await readSession()).toEqual(SESSION);
});

test('a session never leaves this device', async () => {
  await writeSession(SESSION);

  expect(entries.get(TOKEN_REF).accessible).toMatch(/ThisDeviceOnly$/);
});

test("an entry that can't be read is no session", async () => {
  await writeSession(SESSION);
  getGenericPassword.mockRejectedValueOnce(FAILURE);

  expect(await readSession()).toBeNull();
});

test.each([
  ['rejects', () => Promise.reject(FAILURE)],
  ['gives false', async () => false],
])('a write that %s is a failure', async (_, result) => {
  setGenericPassword.mockImplementationOnce(result);

  await expect(writeSession(SESSION)).rejects.toMatchObject({code: 'keychain'});
});

test("a session that can't be removed is a failure", async () => {
  resetGenericPassword.mockRejectedValueOnce(FAILURE);

  await expect(removeSession()).rejects.toMatchObject({code: 'keychain'});
});
