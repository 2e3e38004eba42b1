import {describeTable} from './tables';

/**
 * One step of a write. Changes are plain data, so the undo log can store them.
 * @typedef {{table: string, put: object[]}
 *   | {table: string, patch: {id: string}}
 *   | {table: string, remove: string[]}
 *   | {sql: string, params?: Array<string|number|null>}} Change
 */

/** The `db` that a job receives. */
export const createRecordAccess = connection => {
  const tables = {};

  /** Raw rows, for summaries and joins. */
  const query = (sql, params = []) => connection.execute(sql, params);

  const tableNamed = async name => {
    tables[name] ??= describeTable(
      name,
      await query(`PRAGMA table_info(${name})`),
    );
    return tables[name];
  };

  /** Whole records, with their lists and booleans decoded. */
  const select = async (table, clause = '', params = []) => {
    const {selectSql, toRecord} = await tableNamed(table);
    const rows = await query(`${selectSql} ${clause}`, params);
    return rows.map(toRecord);
  };

  /** One record, or null. */
  const get = async (table, id) => {
    const [record] = await select(table, 'WHERE id = ?', [id]);
    return record ?? null;
  };

  const toStatement = async ({table, put, patch, remove, sql, params = []}) => {
    if (put) {
      const {upsertSql, toParams} = await tableNamed(table);
      return [upsertSql, put.map(toParams)];
    }
    if (patch) {
      return (await tableNamed(table)).patchStatement(patch);
    }
    if (remove) {
      return [`DELETE FROM ${table} WHERE id = ?`, remove.map(id => [id])];
    }
    return [sql, [params]];
  };

  /**
   * Applies the changes in order, in one transaction.
   * @param {Change[]} changes
   */
  const write = async changes => {
    const statements = [];
    for (const change of changes) {
      statements.push(await toStatement(change));
    }
    // A driver would run a statement with no rows once, and refuse an empty batch.
    const batch = statements.filter(([, paramSets]) => paramSets.length > 0);
    if (batch.length > 0) {
      await connection.executeBatch(batch);
    }
  };

  return {query, select, get, write};
};
