import {readFileSync} from 'node:fs';
import initSqlJs from 'sql.js';

const DATABASE = new URL(
  '../../node_modules/dnd-oracle/dist/data/dnd.sqlite',
  import.meta.url,
);

const rowsOf = (database, table) => {
  const [{columns, values}] = database.exec(`SELECT * FROM ${table}`);
  return values.map(row =>
    Object.fromEntries(columns.map((column, index) => [column, row[index]])),
  );
};

/** The rules dependency's rows. None of that package's code is run. */
export const readSource = async () => {
  const {Database} = await initSqlJs();
  const database = new Database(readFileSync(DATABASE));
  return {
    monsters: rowsOf(database, 'monsters'),
    spells: rowsOf(database, 'spells'),
    items: rowsOf(database, 'magic_items'),
    conditions: rowsOf(database, 'conditions'),
  };
};
