import Refusal from 'rules/Refusal';
import {
  connectCloud,
  disconnectCloud,
  downloadBackup,
  markBackupSeen,
  savePreferences,
  uploadBackup,
} from 'store/actions';
import {selectIsCloudConnected, selectSettings} from 'store/selectors';
import {startConnected} from 'test/cloud/startWithFakeCloud';

const NAME = 'emberturn-backup.json';

const startWithOutsideEdit = async () => {
  const app = await startConnected();
  await app.dispatch(uploadBackup('first'));
  app.cloud.files.set(NAME, 'edited');
  return app;
};

test('an upload is what the next download gives', async () => {
  const {dispatch} = await startConnected();

  expect(await dispatch(uploadBackup('first'))).toBe('uploaded');
  expect(await dispatch(downloadBackup())).toEqual({name: NAME, text: 'first'});
});

test('an upload counts as the last export', async () => {
  const {dispatch, getState} = await startConnected();

  await dispatch(uploadBackup('first'));

  expect(selectSettings(getState()).lastExportAt).toMatch(/^2027-01-01T/);
});

test('with no cloud file there is no backup to download', async () => {
  const {dispatch} = await startConnected();

  await expect(dispatch(downloadBackup())).rejects.toThrow(
    new Refusal('No backup found'),
  );
});

test('a device replaces its own upload unasked, also after reconnecting', async () => {
  const {dispatch} = await startConnected();
  await dispatch(uploadBackup('first'));
  await dispatch(disconnectCloud());
  await dispatch(connectCloud());

  expect(await dispatch(uploadBackup('second'))).toBe('uploaded');
});

test('a file edited outside is not overwritten', async () => {
  const {dispatch, cloud} = await startWithOutsideEdit();

  expect(await dispatch(uploadBackup('second'))).toBe('changedOutside');
  expect(cloud.files.get(NAME)).toBe('edited');
});

test("a first export does not overwrite another phone's backup", async () => {
  const {dispatch, cloud} = await startConnected();
  cloud.files.set(NAME, 'from another phone');

  expect(await dispatch(uploadBackup('first'))).toBe('changedOutside');
});

test('a file edited outside is overwritten when the user says so', async () => {
  const {dispatch, cloud} = await startWithOutsideEdit();

  await dispatch(uploadBackup('second', {overwrite: true}));

  expect(cloud.files.get(NAME)).toBe('second');
});

test('edits that were downloaded but not imported stay protected', async () => {
  const {dispatch} = await startWithOutsideEdit();
  await dispatch(downloadBackup());

  expect(await dispatch(uploadBackup('second'))).toBe('changedOutside');
});

test('edits that were imported may be replaced', async () => {
  const {dispatch} = await startWithOutsideEdit();
  const {text} = await dispatch(downloadBackup());
  await dispatch(markBackupSeen(text));

  expect(await dispatch(uploadBackup('second'))).toBe('uploaded');
});

test.each([
  ['Try again', cloud => cloud.failWith('timeout')],
  ["You're offline", cloud => cloud.setOnline(false)],
  [
    'Your cloud storage is full. Free some space and try again.',
    cloud => cloud.failWith('full'),
  ],
])('an upload that ends in "%s" changes nothing', async (message, fail) => {
  const {dispatch, services, cloud} = await startConnected();
  const rowsBefore = await services.database.userRows();
  fail(cloud);

  const upload = dispatch(uploadBackup('first'));

  await expect(upload).rejects.toBeInstanceOf(Refusal);
  await expect(upload).rejects.toHaveProperty('message', message);
  expect(await services.database.userRows()).toEqual(rowsBefore);
});

test('losing the network during a transfer reads as being offline', async () => {
  const {dispatch, cloud} = await startConnected();
  cloud.failWith('timeout');

  const download = dispatch(downloadBackup());
  cloud.setOnline(false);

  await expect(download).rejects.toThrow("You're offline");
});

test('a refused token clears the connection and asks to reconnect', async () => {
  const {dispatch, getState, cloud} = await startConnected();
  cloud.failWith('unauthorized');

  await expect(dispatch(downloadBackup())).rejects.toThrow('Reconnect');
  expect(selectIsCloudConnected(getState())).toBe(false);
  expect(await cloud.hasToken()).toBe(false);
});

test('an unforeseen failure is reported, and reads "Try again"', async () => {
  const {dispatch, services, cloud} = await startConnected();
  await dispatch(savePreferences({crashReportsOptIn: true}));
  const error = new RangeError('Out of memory');
  jest.spyOn(cloud, 'download').mockRejectedValue(error);

  await expect(dispatch(downloadBackup())).rejects.toThrow('Try again');
  expect(services.crashReporter.reports).toEqual([error]);
});
