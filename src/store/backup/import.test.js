import Refusal from 'rules/Refusal';
import {
  aMonster,
  backupOf,
  fixture,
  fullLists,
  startWithFiles,
} from 'test/startWithFiles';
import {applyImport, pickImportFile, readImport} from './backupThunks';

test('3 valid monsters and 1 without a name give 3 imported and 1 skipped', async () => {
  const {importFile} = await startWithFiles();
  const monsters = ['Rat', 'Bat', 'Cat', undefined].map(name =>
    aMonster({name}),
  );

  expect(await importFile(backupOf({monsters}))).toEqual({
    imported: 3,
    skipped: ['Monster 4: name is required'],
    counts: {encounters: 0, parties: 0, monsters: 3, spells: 0, items: 0},
  });
});

test('reading a file writes nothing', async () => {
  const {dispatch, database} = await startWithFiles();
  database.writes = [];

  await dispatch(readImport(fixture('format-1.json')));

  expect(database.writes).toEqual([]);
});

test.each([
  ['format-1.json', 7],
  ['open5e-book.json', 3],
  ['open5e-page.json', 1],
  ['fight-club.xml', 3],
  ['improved-initiative.json', 3],
])('a second import of %s conflicts on all %i records', async (name, count) => {
  const {dispatch, importFile} = await startWithFiles();

  await importFile(fixture(name));

  expect((await dispatch(readImport(fixture(name)))).conflictCount).toBe(count);
});

test.each([
  ['replace', [30]],
  ['keepBoth', [9, 30]],
])('%s leaves monsters with %p hit points', async (onConflict, hitPoints) => {
  const {importFile, exportLists} = await startWithFiles({
    monsters: [aMonster({id: 'a'})],
  });

  await importFile(
    backupOf({monsters: [aMonster({id: 'a', hp: 30})]}),
    onConflict,
  );

  expect((await exportLists()).monsters.map(({hp}) => hp)).toEqual(hitPoints);
});

test("a record with a bundled id is one custom copy, which the file's encounters use", async () => {
  const lists = {
    monsters: [aMonster({id: 'srd-goblin'})],
    encounters: [
      {id: 'ford', name: 'Ford', monsters: [{monsterId: 'srd-goblin'}]},
    ],
  };
  const {importFile, exportLists} = await startWithFiles(lists);

  await importFile(backupOf(lists), 'replace');

  expect(await exportLists()).toMatchObject({
    monsters: [{id: 'copy-1-of-srd-goblin'}],
    encounters: [{monsters: [{monsterId: 'copy-1-of-srd-goblin'}]}],
  });
});

test('records pasted with the same id all arrive', async () => {
  const {exportLists} = await startWithFiles({
    monsters: [
      aMonster({id: 'a', name: 'Bat'}),
      aMonster({id: 'a', name: 'Cat'}),
      aMonster({id: 'copy-1-of-a', name: 'Rat'}),
    ],
  });

  expect((await exportLists()).monsters.map(({name}) => name)).toEqual([
    'Bat',
    'Cat',
    'Rat',
  ]);
});

test('an import that fails at any statement changes nothing, and a retry works', async () => {
  const {dispatch, database} = await startWithFiles(fullLists());
  const plan = await dispatch(
    readImport(backupOf({...fullLists(), monsters: [aMonster()]})),
  );
  const before = await database.userRows();

  let survivors = 0;
  do {
    database.writes = [];
    database.failNextWrite(survivors++);
    await expect(dispatch(applyImport(plan, 'replace'))).rejects.toThrow(
      'aFullDisk',
    );
    expect(await database.userRows()).toEqual(before);
  } while (survivors <= database.writes.length);

  expect((await dispatch(applyImport(plan, 'replace'))).imported).toBe(7);
});

test('cancelling the picker gives no file', async () => {
  const {dispatch} = await startWithFiles();

  expect(await dispatch(pickImportFile())).toBeNull();
});

test.each([
  ['tooLarge', /limit is 20 MB/],
  ['notUtf8', /isn't UTF-8/],
  ['unreadable', /couldn't be read/],
])("the picker's %s is put in words", async (code, message) => {
  const {dispatch, services} = await startWithFiles();
  services.files.pick.mockRejectedValue(Object.assign(new Error(), {code}));

  const picking = dispatch(pickImportFile());

  await expect(picking).rejects.toThrow(message);
  await expect(picking).rejects.toThrow(Refusal);
});
