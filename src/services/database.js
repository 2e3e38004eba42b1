import {open} from '@op-engineering/op-sqlite';

const connect = db => ({
  execute: async (sql, params) => (await db.execute(sql, params)).rows,
  executeBatch: statements => db.executeBatch(statements),
});

export const createDatabaseDriver = () => ({
  open: async () => {
    const db = open({name: 'emberturn.sqlite'});
    // A save then waits for one flush to storage rather than several, and never skips it.
    await db.execute('PRAGMA journal_mode = WAL');
    await db.execute('PRAGMA synchronous = FULL');
    return connect(db);
  },
});
