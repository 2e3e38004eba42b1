import initSqlJs from 'sql.js';
import {connectSqlJs} from 'dev/sqlJsConnection';

const BROKEN_STATEMENT = ['INSERT INTO aFullDisk VALUES (1)', [[]]];

/** A database driver on real, in-memory SQLite, which can be told to fail. */
export default class TestDatabase {
  /** The SQL of every read, and of every written row, in order. */
  reads = [];
  writes = [];

  /** @param {Uint8Array} [file] A database file to start from. */
  constructor(file) {
    this.file = file;
  }

  /** The next transaction breaks after running this many of its statements. */
  failNextWrite(afterStatements = 0) {
    this.failAfter = afterStatements;
  }

  stopFailing() {
    this.failAfter = undefined;
  }

  /** Opening again is a restart: only what reached the file is there. */
  async open() {
    const {Database} = await initSqlJs();
    if (this.sqlite) {
      this.file = this.sqlite.export();
      this.sqlite.close();
    }
    this.sqlite = new Database(this.file);
    this.connection = connectSqlJs(this.sqlite);
    return this;
  }

  execute(sql, params = []) {
    this.reads.push(sql);
    return this.connection.execute(sql, params);
  }

  executeBatch(batch) {
    const statements = batch.flatMap(([sql, paramSets]) =>
      paramSets.map(params => [sql, [params]]),
    );
    statements.forEach(([sql]) => this.writes.push(sql));
    if (this.failAfter === undefined) {
      return this.connection.executeBatch(batch);
    }
    const survivors = statements.slice(0, this.failAfter);
    this.stopFailing();
    return this.connection.executeBatch([...survivors, BROKEN_STATEMENT]);
  }

  /** Every row that is not bundled content, by table. */
  async userRows() {
    const tables = await this.connection.execute(
      `SELECT name, sql FROM sqlite_master WHERE type = 'table'
        AND name NOT IN ('conditions', 'bundledContent')`,
    );
    const rows = {};
    for (const {name, sql} of tables) {
      const onlyCustom = sql.includes('isCustom') ? 'WHERE isCustom' : '';
      rows[name] = await this.connection.execute(
        `SELECT * FROM ${name} ${onlyCustom} ORDER BY id`,
      );
    }
    return rows;
  }
}
