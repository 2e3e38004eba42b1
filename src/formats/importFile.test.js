import {MAX_IMPORT_BYTES, MAX_IMPORT_RECORDS} from 'rules/limits';
import Refusal from 'rules/Refusal';
import {aMonster, backupOf, fixture} from 'test/startWithFiles';
import {fileNameFor, writeBackup} from './backupFile';
import {readImportFile} from './importFile';

const read = text => readImportFile({name: 'book.txt', text});

test.each([
  ['is empty', '\ufeff \n', 'This file is empty.'],
  ['is binary', 'PK\x03\x04\0\0', /isn't UTF-8 text/],
  ['is cut off in a list', '{\n"format": 1,\n"items": [{}', /cut off.*line 3/],
  ['is cut off in a word', '{\n"format": 1,\n"ite', /cut off.*line 3/],
  ['lacks a comma', '\n{\n"format": 1\n"items": []\n}', /broken at line 4/],
  ['has curly quotes', '{\n“format”: 1\n}', /line 2.*curly quote/],
  ['has another format number', '{"format": 2}', /^Unsupported file version$/],
  ['has no format number', '{"items": []}', /^Unsupported file version/],
  [
    'has an object for a list',
    '{"format": 1, "items": {}}',
    /"items" must be a list/,
  ],
  ['is prose', 'Buy dice', /Open5e.*Fight Club 5.*Improved Initiative/],
  ['is some other JSON', '[{"title": "Dice"}]', /isn't in a format/],
  ['is some other XML', '<html><p>Dice</p></html>', /isn't in a format/],
  ['is deep JSON', '['.repeat(1e5) + ']'.repeat(1e5), /nested too deeply/],
  ['is deep XML', `<compendium>${'<a>'.repeat(1e5)}`, /nested too deeply/],
  ['is cut-off XML', '<compendium><spell><name>Sp', /cut off/],
  [
    'has crossed tags',
    '\n<compendium>\n<a></b>\n</compendium>',
    /broken at line 3/,
  ],
  [
    'defines an XML entity',
    '<!DOCTYPE c [<!ENTITY a "aa"><!ENTITY b "&a;&a;">]><compendium>&b;</compendium>',
    /its own entities/,
  ],
  [
    'is over 20 MB in bytes',
    'é'.repeat(MAX_IMPORT_BYTES / 2 + 1),
    /limit is 20 MB/,
  ],
  [
    'has too many records',
    backupOf({items: Array(MAX_IMPORT_RECORDS + 1).fill({})}).text,
    /limit is 20,000 records/,
  ],
])('a file that %s is refused with the cause', (_, text, message) => {
  expect(() => read(text)).toThrow(message);
  expect(() => read(text)).toThrow(Refusal);
});

test.each(['format-1.json', 'fight-club.xml'])(
  '%s reads the same with a byte-order mark and CRLF',
  name => {
    const {text} = fixture(name);

    expect(read(`\ufeff${text.replaceAll('\n', '\r\n')}`)).toEqual(read(text));
  },
);

test('the commas and comments that editing leaves do no harm', () => {
  const {monsters} = read(`// For Tuesday
  {"format": "1", "monsters": [
    {"name": "Ash Rat", "ac": 12, "hp": 9, "cr": 0.5, "mood": "cross",},
  ]}`);

  expect(monsters[0].record).toMatchObject(aMonster());
});

test('brackets inside text are not nesting', () => {
  const monster = aMonster({description: `\\"${'['.repeat(100)}`});

  expect(
    readImportFile(backupOf({monsters: [monster]})).monsters[0].record,
  ).toMatchObject(monster);
});

const fightWith = fields => ({
  name: 'Ford',
  combatants: [{kind: 'monster', displayName: 'Rat', maxHp: 4, ...fields}],
});

test.each([
  ['monsters', 'a rat', 'must be an object'],
  ['monsters', aMonster({str: 31}), 'str must be a whole number from 1 to 30'],
  ['monsters', aMonster({actions: [{}]}), 'actions 1 name is required'],
  ['monsters', aMonster({actions: 'Bite'}), 'actions must be a list'],
  [
    'spells',
    {name: 'Spark', level: 0, ritual: 'maybe'},
    'ritual must be true or false',
  ],
  [
    'encounters',
    fightWith({currentHp: 5}),
    'combatants 1 currentHp must not be above maxHp',
  ],
  [
    'encounters',
    {...fightWith(), currentTurnIndex: 1},
    'currentTurnIndex is past the last combatant',
  ],
  [
    'encounters',
    {...fightWith(), status: 'draft'},
    'combatants must be empty in a draft',
  ],
  [
    'encounters',
    {name: 'Horde', combatants: Array(501).fill({})},
    'combatants must have at most 500 entries',
  ],
])('an invalid record among the %s has a reason (%#)', (kind, value, fault) => {
  expect(readImportFile(backupOf({[kind]: [value]}))[kind][0].fault).toBe(
    fault,
  );
});

test('a backup that import would refuse is not written', () => {
  const items = Array(MAX_IMPORT_RECORDS + 1).fill({});

  expect(() => writeBackup({items}, '2027-01-01')).toThrow(
    /at most 20 MB and 20,000 records/,
  );
});

test.each([
  ['../Who’s "there"?', 'emberturn-who-s-there.json'],
  ['Дракон 2', 'emberturn-дракон-2.json'],
  ['🐉', 'emberturn.json'],
])('%p is shared as %p', (name, fileName) => {
  expect(fileNameFor(name)).toBe(fileName);
});
