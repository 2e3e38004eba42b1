import {open} from '@op-engineering/op-sqlite';

const connect = db => ({
  execute: async (sql, params) => (await db.execute(sql, params)).rows,
  executeBatch: statements => db.executeBatch(statements),
});

export const createDatabaseDriver = () => ({
  open: async () => connect(open({name: 'emberturn.sqlite'})),
});
