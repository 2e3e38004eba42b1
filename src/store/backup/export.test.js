import {selectSettings} from 'store/selectors';
import {
  backupOf,
  fixture,
  fullLists,
  listsIn,
  startWithFiles,
} from 'test/startWithFiles';
import {buildBackup, exportToFile, shareRecord} from './backupThunks';

const share = async ({dispatch, services}, thunk) => {
  await dispatch(thunk);
  const [name, text] = services.files.share.mock.lastCall;
  return {name, text};
};

test('a format 1 export opens with nothing lost', async () => {
  const {importFile, exportLists} = await startWithFiles();

  await importFile(fixture('format-1.json'));

  expect(await exportLists()).toMatchObject(fullLists());
});

test('Export to file shares everything under a dated name', async () => {
  const {name, text} = await share(
    await startWithFiles(fullLists()),
    exportToFile(),
  );

  expect(name).toBe('emberturn-backup-2027-01-01.json');
  expect(listsIn(text)).toEqual(fullLists());
});

test('an export is remembered only once it has been shared', async () => {
  const {dispatch, getState, services} = await startWithFiles();
  services.files.share.mockRejectedValueOnce(new Error('Disk full'));

  await expect(dispatch(exportToFile())).rejects.toThrow('Disk full');
  expect(selectSettings(getState()).lastExportAt).toBeNull();

  await dispatch(exportToFile());
  expect(selectSettings(getState()).lastExportAt).toMatch(/^2027-01-01T/);
});

test('an export runs no more queries for more records', async () => {
  const {dispatch, database, importFile} = await startWithFiles(fullLists());
  const countQueries = async () => {
    database.reads = [];
    await dispatch(buildBackup());
    return database.reads.length;
  };
  const before = await countQueries();

  await importFile(backupOf(fullLists()), 'keepBoth');

  expect(await countQueries()).toBe(before);
});

test.each([
  ['entries', {status: 'draft', combatants: []}],
  ['combatants', {monsters: []}],
])(
  'a shared encounter takes along the custom monsters of its %s',
  async (_, edit) => {
    const lists = fullLists();
    Object.assign(lists.encounters[0], edit);
    const phone = await startWithFiles(lists);

    const {text} = await share(
      phone,
      shareRecord({kind: 'encounters', id: 'ford'}),
    );

    expect(listsIn(text)).toMatchObject({
      encounters: [{id: 'ford'}],
      monsters: [{id: 'ash-hound'}],
      parties: [],
      spells: [],
    });
  },
);

test('a shared bundled entry arrives as a custom copy', async () => {
  const phone = await startWithFiles();
  const file = await share(
    phone,
    shareRecord({kind: 'spells', id: 'srd-fireball'}),
  );

  await phone.importFile(file);

  expect(file.name).toBe('emberturn-fireball.json');
  expect((await phone.exportLists()).spells).toMatchObject([
    {name: 'Fireball', level: 3},
  ]);
});
