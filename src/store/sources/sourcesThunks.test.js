import {loadSources, removeSource} from 'store/actions';
import {aMonster, fullLists, startWithFiles} from 'test/startWithFiles';

test('the sources are those of custom entries, with their counts', async () => {
  const {dispatch} = await startWithFiles(fullLists());

  expect(await dispatch(loadSources())).toEqual([
    {source: 'Hearth Tales', monsters: 1, spells: 1, items: 0},
    {source: 'Homebrew', monsters: 0, spells: 0, items: 1},
  ]);
});

test.each([
  ['entries', {status: 'draft', combatants: []}],
  ['combatants', {monsters: []}],
])(
  "removing a source keeps the monsters among an encounter's %s",
  async (_, edit) => {
    const lists = fullLists();
    Object.assign(lists.encounters[0], edit);
    lists.monsters.push(aMonster({source: 'Hearth Tales'}));
    const {dispatch, exportLists} = await startWithFiles(lists);

    expect(await dispatch(removeSource('Hearth Tales'))).toEqual({
      removed: 2,
      kept: [{name: 'Ash Hound', encounters: ['Ambush at the ford']}],
    });
    expect(await exportLists()).toMatchObject({
      monsters: [{name: 'Ash Hound'}],
      spells: [],
      items: [{name: 'Tinder Ring'}],
    });
  },
);

test('removing the bundled source removes only the custom copies', async () => {
  const {dispatch} = await startWithFiles({
    monsters: [aMonster({source: 'SRD 5.1'})],
  });

  expect(await dispatch(removeSource('SRD 5.1'))).toEqual({
    removed: 1,
    kept: [],
  });
});

test.each([0, 1, 2, 3])(
  'a removal that fails after %i statements changes nothing',
  async survivors => {
    const {dispatch, database} = await startWithFiles({
      ...fullLists(),
      encounters: [],
    });
    const before = await database.userRows();
    database.failNextWrite(survivors);

    await expect(dispatch(removeSource('Hearth Tales'))).rejects.toThrow(
      'aFullDisk',
    );

    expect(await database.userRows()).toEqual(before);
  },
);
