import {open} from '@op-engineering/op-sqlite';
import {createDatabaseDriver} from './database';

jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));

const connect = async () => {
  const db = {execute: jest.fn(), executeBatch: jest.fn()};
  open.mockReturnValue(db);
  return {db, connection: await createDatabaseDriver().open()};
};

test('the file keeps a write-ahead log, flushed at each save', async () => {
  const {db} = await connect();

  expect(db.execute.mock.calls).toEqual([
    ['PRAGMA journal_mode = WAL'],
    ['PRAGMA synchronous = FULL'],
  ]);
});

test('a query gives its rows', async () => {
  const {db, connection} = await connect();
  db.execute.mockResolvedValue({rows: [{n: 7}], rowsAffected: 0});

  expect(await connection.execute('SELECT ? AS n', [7])).toEqual([{n: 7}]);
  expect(db.execute).toHaveBeenCalledWith('SELECT ? AS n', [7]);
});

test('a statement runs once per parameter set, even an empty one', async () => {
  const {db, connection} = await connect();
  const twice = ['DELETE FROM spells WHERE id = ?', [['a'], ['b']]];
  const once = ['PRAGMA user_version = 1', [[]]];

  await connection.executeBatch([twice, once]);

  expect(db.executeBatch).toHaveBeenCalledWith([twice, once]);
});

test('a failed batch rejects', async () => {
  const {db, connection} = await connect();
  db.executeBatch.mockRejectedValue(new Error('database or disk is full'));

  await expect(
    connection.executeBatch([['DELETE FROM spells', [[]]]]),
  ).rejects.toThrow('disk is full');
});

test("a file that can't be opened rejects instead of throwing", async () => {
  open.mockImplementation(() => {
    throw new Error('unable to open database file');
  });

  await expect(createDatabaseDriver().open()).rejects.toThrow('unable to open');
});
