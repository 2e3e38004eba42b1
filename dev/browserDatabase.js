import {get, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {connectSqlJs} from './sqlJsConnection';

const SNAPSHOT = 'emberturn-database';
const JOURNAL = 'emberturn-journal';
// More rows than this might not fit in localStorage, so they are copied at once.
const MAX_JOURNAL_ROWS = 300;
const SNAPSHOT_AFTER_MS = 1000;

/**
 * Real SQLite that survives a reload. Copying the whole file to IndexedDB is too
 * slow to wait for, so it is done when the app falls quiet. Transactions since
 * the last copy go to localStorage as the page closes, and are replayed at open.
 */
export const createBrowserDatabase = () => ({
  open: async () => {
    const [{Database}, snapshot] = await Promise.all([
      initSqlJs({locateFile: () => wasmUrl}),
      get(SNAPSHOT),
    ]);
    const sqlite = new Database(snapshot?.file);
    const connection = connectSqlJs(sqlite);
    const enforceKeys = () => sqlite.run('PRAGMA foreign_keys = ON');

    let count = snapshot?.count ?? 0;
    let journal = [];
    let timer;

    const saveSnapshot = async () => {
      const saved = {file: sqlite.export(), count};
      // Exporting reopens the database, which turns foreign keys off.
      enforceKeys();
      await set(SNAPSHOT, saved);
      journal = journal.filter(({number}) => number > saved.count);
    };

    const executeBatch = async statements => {
      const start = performance.now();
      await connection.executeBatch(statements);
      performance.measure('database batch', {start});
      journal.push({number: ++count, statements});
      clearTimeout(timer);
      if (statements.flatMap(([, rows]) => rows).length > MAX_JOURNAL_ROWS) {
        await saveSnapshot();
      } else {
        timer = setTimeout(saveSnapshot, SNAPSHOT_AFTER_MS);
      }
    };

    enforceKeys();
    for (const {number, statements} of JSON.parse(
      localStorage.getItem(JOURNAL) ?? '[]',
    )) {
      if (number === count + 1) {
        await executeBatch(statements);
      }
    }
    window.addEventListener('pagehide', () =>
      localStorage.setItem(JOURNAL, JSON.stringify(journal)),
    );

    performance.mark('database open');
    return {...connection, executeBatch};
  },
});
