import {generateNames} from 'rules/names';
import {databaseJob} from 'store/databaseJob';

const table = 'favoriteNames';

/** Gives ten `{name, ancestry}`. */
export const inventNames =
  ({ancestry, gender}) =>
  (_, __, {random}) =>
    generateNames({ancestry, gender}, random).map(name => ({name, ancestry}));

export const loadFavoriteNames = () =>
  databaseJob(({db}) => db.select(table, 'ORDER BY rowid DESC'));

export const toggleFavoriteName = ({name, ancestry}) =>
  databaseJob(async ({db, newId}) => {
    const [favorite] = await db.select(
      table,
      'WHERE name = ? AND ancestry = ?',
      [name, ancestry],
    );
    await db.write([
      favorite
        ? {table, remove: [favorite.id]}
        : {table, put: [{id: newId(), name, ancestry}]},
    ]);
  });
