import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createPreferences} from './preferences';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const storage = createAsyncStorage('preferences');

beforeEach(() => storage.clear());

test('values keep their types over a restart', async () => {
  const values = {lastTab: 'true', crashReportsOptIn: false, unset: null};
  await createPreferences().save(values);

  expect(await createPreferences().load()).toEqual(values);
});

test('two quick saves of different keys both count', async () => {
  const {save, load} = createPreferences();

  await Promise.all([
    save({lastTab: 'Tools'}),
    save({crashReportsOptIn: true}),
  ]);

  expect(await load()).toEqual({lastTab: 'Tools', crashReportsOptIn: true});
});

test('clearing leaves no preference', async () => {
  const {save, load, clear} = createPreferences();
  await save({lastTab: 'Tools'});

  await clear();

  expect(await load()).toEqual({});
});

test('a failed save rejects', async () => {
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));

  await expect(createPreferences().save({lastTab: 'Tools'})).rejects.toThrow(
    'Disk full',
  );
});
