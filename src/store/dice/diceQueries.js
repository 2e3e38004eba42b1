import {HISTORY_LENGTH, rollsMade} from './diceSlice';

const NEWEST_FIRST = `ORDER BY rowid DESC LIMIT ${HISTORY_LENGTH}`;

export const readRolls = db => db.select('diceRolls', NEWEST_FIRST);

/** Writes the changes and, in the same transaction, adds the rolls to the history. */
export const writeWithRolls = async (
  {db, dispatch, now, newId},
  changes,
  rolls = [],
) => {
  if (rolls.length === 0) {
    await db.write(changes);
    return;
  }
  const put = rolls.map(roll => ({...roll, id: newId(), at: now()}));
  await db.write([
    ...changes,
    {table: 'diceRolls', put},
    {
      sql: `DELETE FROM diceRolls WHERE id NOT IN (SELECT id FROM diceRolls ${NEWEST_FIRST})`,
    },
  ]);
  dispatch(rollsMade(put));
};
