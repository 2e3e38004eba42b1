import fc from 'fast-check';
import {arbitraryRows} from 'test/arbitraryRows';
import {startWithFiles} from 'test/startWithFiles';
import {buildBackup} from './backupThunks';

const UNLINKED_TABLES = [
  'encounterMonsters',
  'effects',
  'treasure',
  'fightLog',
];

/** Import gives an encounter's rows new ids, so this names them by their place. */
const comparable = tables => {
  const places = new Map(
    [...tables.partyMembers, ...tables.combatants].map(row => [
      row.id,
      [row.encounterId, row.position, row.order],
    ]),
  );
  const withPlaces = (_, value) => places.get(value) ?? value;
  return Object.entries(tables).map(([table, rows]) =>
    rows
      .map(row => (UNLINKED_TABLES.includes(table) ? {...row, id: null} : row))
      .map(row => JSON.stringify(row, withPlaces))
      .sort(),
  );
};

test('export, wipe and import gives back the same data, whatever the names and wherever the turn', async () => {
  const {dispatch, database, write, wipe, importFile} = await startWithFiles();

  await fc.assert(
    fc.asyncProperty(arbitraryRows, async changes => {
      await wipe();
      await write(changes);
      const before = comparable(await database.userRows());

      const text = await dispatch(buildBackup());
      await wipe();
      await importFile({name: 'backup.json', text});

      expect(comparable(await database.userRows())).toEqual(before);
    }),
  );
});
