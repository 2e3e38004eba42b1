import {backupOf, fullLists, startWithFiles} from 'test/startWithFiles';

const linksOf = ({partyId, party}) => [
  partyId,
  ...party.map(({characterId}) => characterId),
];
const idsOf = ({id, characters}) => [
  id,
  ...characters.map(character => character.id),
];

const [, draft] = fullLists().encounters;
const [party] = fullLists().parties;
const [cleric, rogue] = party.characters;

test('an encounter whose party is nowhere has a one-off party', async () => {
  const {exportLists} = await startWithFiles({encounters: [draft]});

  expect(linksOf((await exportLists()).encounters[0])).toEqual([
    null,
    null,
    null,
  ]);
});

test('an encounter links to a party that is only on the phone', async () => {
  const {importFile, exportLists} = await startWithFiles({parties: [party]});

  await importFile(backupOf({encounters: [draft]}));

  expect(linksOf((await exportLists()).encounters[0])).toEqual(idsOf(party));
});

test('Keep both links each encounter to its own party', async () => {
  const lists = {encounters: [draft], parties: [party]};
  const {importFile, exportLists} = await startWithFiles(lists);

  await importFile(backupOf(lists), 'keepBoth');

  const {encounters, parties} = await exportLists();
  expect(encounters.map(linksOf)).toEqual([idsOf(party), idsOf(parties[1])]);
});

test('drafts stay linked to a party that is replaced', async () => {
  const {importFile, exportLists} = await startWithFiles({
    encounters: [draft],
    parties: [party],
  });

  await importFile(
    backupOf({parties: [{...party, characters: [rogue, cleric]}]}),
  );

  expect(linksOf((await exportLists()).encounters[0])).toEqual(idsOf(party));
});

test("the phone's drafts follow a party that was levelled up in a file", async () => {
  const {importFile, exportLists} = await startWithFiles({
    encounters: [draft],
    parties: [party],
  });

  await importFile(
    backupOf({
      parties: [{...party, characters: [{...cleric, level: 4}, rogue]}],
    }),
  );

  expect((await exportLists()).encounters[0].party).toMatchObject([
    {level: 4},
    {level: 3},
  ]);
});

test('a character taken out of the file stays in encounters as a one-off', async () => {
  const {importFile, exportLists} = await startWithFiles({parties: [party]});

  await importFile(
    backupOf({
      encounters: [draft],
      parties: [{...party, characters: [cleric]}],
    }),
  );

  const {encounters, parties} = await exportLists();
  expect(parties[0].characters).toEqual([cleric]);
  expect(linksOf(encounters[0])).toEqual(['tuesday', 'cleric', null]);
});

test("a new party can't take another party's characters", async () => {
  const {importFile, exportLists} = await startWithFiles({parties: [party]});

  await importFile(backupOf({parties: [{...party, id: 'friday'}]}));

  expect((await exportLists()).parties).toMatchObject([
    party,
    {id: 'friday', characters: [{name: 'Cleric'}, {name: 'Rogue'}]},
  ]);
});
