import fs from 'fs';
import {
  aMonster,
  backupOf,
  fullLists,
  startWithFiles,
} from 'test/startWithFiles';

const importedEncounter = async encounter => {
  const {exportLists} = await startWithFiles({encounters: [encounter]});
  return (await exportLists()).encounters[0];
};

test("the manual's example imports whole", async () => {
  const [, text] = fs
    .readFileSync('docs/files.md', 'utf8')
    .match(/```json\n([^`]+)/);
  const {importFile} = await startWithFiles();

  expect(await importFile({name: 'example.json', text})).toMatchObject({
    imported: 5,
    skipped: [],
  });
});

test('an encounter whose monster is unknown is skipped with that reason', async () => {
  const {importFile} = await startWithFiles();

  const {skipped} = await importFile(
    backupOf({
      encounters: [{name: 'Ford', monsters: [{monsterId: 'rat'}]}],
      monsters: [aMonster({id: 'rat', hp: ''})],
    }),
  );

  expect(skipped).toEqual([
    'Encounter 1 (Ford): monster "rat" is unknown',
    'Monster 1 (Ash Rat): hp is required',
  ]);
});

test("an encounter is skipped when only a combatant's monster is unknown", async () => {
  const {importFile} = await startWithFiles();
  const combatants = [{kind: 'monster', displayName: 'Rat', refId: 'rat'}];

  const {skipped} = await importFile(
    backupOf({encounters: [{name: 'Ford', combatants}]}),
  );

  expect(skipped).toEqual(['Encounter 1 (Ford): monster "rat" is unknown']);
});

test('an encounter whose effect names a stranger is skipped', async () => {
  const lists = fullLists();
  lists.encounters[0].combatants[0].effects[0].casterId = 'bard';
  const {importFile} = await startWithFiles();

  expect((await importFile(backupOf(lists))).skipped).toEqual([
    'Encounter 1 (Ambush at the ford): an effect\'s combatant "bard" is unknown',
  ]);
});

test('a monster listed twice is one entry', async () => {
  const entry = {monsterId: 'srd-goblin', count: 2};

  const {monsters} = await importedEncounter({
    name: 'Ford',
    monsters: [entry, entry],
  });

  expect(monsters).toEqual([{monsterId: 'srd-goblin', count: 4}]);
});

test('a completed fight written by hand gets its XP award', async () => {
  const {xpAward} = await importedEncounter({
    name: 'Ford',
    status: 'Completed',
    combatants: [
      {kind: 'player', displayName: 'Cleric'},
      {kind: 'player', displayName: 'Rogue'},
      {
        kind: 'monster',
        displayName: 'Goblin',
        refId: 'srd-goblin',
        maxHp: 7,
        currentHp: 0,
      },
    ],
  });

  expect(xpAward).toEqual({total: 50, players: 2, each: 25});
});

test('treasure written by hand gets the names of its items', async () => {
  const {treasure} = await importedEncounter({
    name: 'Ford',
    treasure: [{kind: 'hoard', crBand: '0-4', itemIds: ['srd-bag-of-holding']}],
  });

  expect(treasure[0].itemNames).toEqual(['Bag of Holding']);
});

test('Keep both points the new encounter at the new monster and item', async () => {
  const {importFile, exportLists} = await startWithFiles(fullLists());

  await importFile(backupOf(fullLists()), 'keepBoth');

  const {encounters, monsters, items} = await exportLists();
  const hound = monsters.find(({id}) => id !== 'ash-hound');
  const ring = items.find(({id}) => id !== 'tinder-ring');
  expect(encounters[3].monsters[0].monsterId).toBe(hound.id);
  expect(encounters[3].combatants[1].refId).toBe(hound.id);
  expect(encounters[3].treasure[0].itemIds[0]).toBe(ring.id);
  expect(encounters.slice(0, 3)).toEqual(fullLists().encounters);
});

test("Replace leaves none of the old encounter's rows or undo history", async () => {
  const lists = fullLists();
  const {database, importFile, write} = await startWithFiles({
    ...lists,
    encounters: [lists.encounters[0]],
  });
  await write([
    {
      table: 'fightLog',
      put: [{encounterId: 'ford', round: 2, label: 'Hit', undo: {}}],
    },
  ]);

  await importFile(backupOf({encounters: [{id: 'ford', name: 'Quiet ford'}]}));

  expect(await database.userRows()).toMatchObject({
    encounters: [{name: 'Quiet ford', status: 'draft', activeId: null}],
    partyMembers: [],
    encounterMonsters: [],
    combatants: [],
    effects: [],
    treasure: [],
    fightLog: [],
  });
});

test("a child's id can't take a row from another encounter", async () => {
  const {database, importFile, exportLists} = await startWithFiles(fullLists());
  const {partyMembers, combatants} = await database.userRows();
  const encounter = {
    name: 'Thief',
    party: [
      {id: partyMembers[0].id, encounterId: 'ford', name: 'Bard', level: 1},
    ],
    combatants: [{id: combatants[0].id, kind: 'player', displayName: 'Bard'}],
  };

  await importFile(backupOf({encounters: [encounter]}));

  expect((await exportLists()).encounters).toMatchObject([
    ...fullLists().encounters,
    {name: 'Thief'},
  ]);
});

test.each([
  [1, null],
  [2, expect.any(String)],
])(
  'the top row in round %i has the turn by the id %p',
  async (round, activeId) => {
    const combatants = [{kind: 'player', displayName: 'Bard'}];
    const {database} = await startWithFiles({
      encounters: [{name: 'Ford', round, combatants}],
    });

    expect((await database.userRows()).encounters).toMatchObject([{activeId}]);
  },
);
