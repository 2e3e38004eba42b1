import {migrate} from './migrate';
import {createRecordAccess} from './records';
import {seed} from './seed';

/**
 * @typedef {object} Connection
 * @property {(sql: string, params: any[]) => Promise<object[]>} execute
 * @property {(statements: Array<[string, any[][]]>) => Promise<void>} executeBatch
 *   Runs each statement once per set of parameters, all in one transaction.
 *   There is at least one statement, and each has at least one set.
 */

/**
 * The one queue for all database work.
 * @param {{open: () => Promise<Connection>}} driver
 */
export const createDatabase = driver => {
  let db;
  let queue = Promise.resolve();

  /** Runs `job(db)` once every earlier job has ended, and gives its result. */
  const run = job => {
    const result = queue.then(() => job(db));
    // The caller hears of a failure through `result`; the queue moves on.
    queue = result.catch(() => {});
    return result;
  };

  /** Safe to call again after a failure. */
  const open = () =>
    run(async () => {
      db ??= createRecordAccess(await driver.open());
      await db.query('PRAGMA foreign_keys = ON');
      await migrate(db);
      await seed(db);
    });

  return {open, run};
};
