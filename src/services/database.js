import {open} from '@op-engineering/op-sqlite';

const connect = db => ({
  execute: async (sql, params) => (await db.execute(sql, params)).rows,

  executeBatch: async statements => {
    // op-sqlite runs a statement with no parameter sets once, with nothing
    // bound, and it rejects an empty batch.
    const batch = statements.filter(([, paramSets]) => paramSets.length > 0);
    if (batch.length > 0) {
      await db.executeBatch(batch);
    }
  },
});

export const createDatabaseDriver = () => ({
  open: async () => connect(open({name: 'emberturn.sqlite'})),
});
