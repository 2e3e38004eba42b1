import TestDatabase from 'test/TestDatabase';
import {createDatabase} from './index';

const ITEM = {
  id: 'mine',
  name: 'Ember Ring',
  source: 'Homebrew',
  type: 'ring',
  rarity: 'rare',
  attunement: true,
  text: '',
  isCustom: true,
  updatedAt: '2027-01-01T00:00:00.000Z',
};

const openOn = async driver => {
  const database = createDatabase(driver);
  await database.open();
  return database.run(db => db);
};

test('a record comes back as it was put', async () => {
  const db = await openOn(new TestDatabase());

  await db.write([{table: 'items', put: [ITEM]}]);

  expect(await db.get('items', 'mine')).toEqual(ITEM);
});

test('a change with no rows never reaches the driver', async () => {
  const driver = new TestDatabase();
  const db = await openOn(driver);
  const executeBatch = jest.spyOn(driver, 'executeBatch');
  const nothing = {table: 'items', put: []};

  await db.write([nothing]);
  await db.write([nothing, {sql: 'DELETE FROM settings'}]);

  expect(executeBatch.mock.calls).toEqual([[[['DELETE FROM settings', [[]]]]]]);
});

test('a job waits for the one before it, even if that one fails', async () => {
  const database = createDatabase(new TestDatabase());
  const ended = [];

  const slow = database.run(async () => {
    await new Promise(resolve => setTimeout(resolve, 10));
    ended.push('slow');
    throw new Error('full');
  });
  const quick = database.run(() => ended.push('quick'));
  await Promise.allSettled([slow, quick, jest.runAllTimersAsync()]);

  expect(ended).toEqual(['slow', 'quick']);
});

test.each([
  ['replaced', {table: 'items', put: [{...ITEM, id: 'srd-bag-of-holding'}]}],
  ['deleted', {table: 'items', remove: ['srd-bag-of-holding']}],
])('a bundled row cannot be %s', async (_, change) => {
  const db = await openOn(new TestDatabase());

  await expect(db.write([change])).rejects.toThrow('read-only');
});

test('a later launch does not load the content', async () => {
  const driver = new TestDatabase();
  await openOn(driver);
  const loadMonsters = jest.fn(() => []);
  jest.doMock('assets/content/monsters.json', loadMonsters);

  await openOn(driver);

  jest.dontMock('assets/content/monsters.json');
  expect(loadMonsters).not.toHaveBeenCalled();
});

describe('a content update', () => {
  let driver;

  beforeEach(async () => {
    driver = new TestDatabase();
    const db = await openOn(driver);
    await db.write([
      {table: 'items', put: [ITEM]},
      {
        table: 'encounters',
        put: [
          {
            id: 'ford',
            name: 'The ford',
            status: 'draft',
            round: 1,
            notes: '',
            createdAt: '',
            updatedAt: '',
          },
        ],
      },
      {
        table: 'encounterMonsters',
        put: [
          {
            id: 'entry',
            encounterId: 'ford',
            position: 0,
            monsterId: 'srd-goblin',
            count: 2,
          },
        ],
      },
      {table: 'monsters', patch: {id: 'srd-goblin', hp: 1}},
      {sql: "UPDATE bundledContent SET version = 'older'"},
    ]);
  });

  test('corrects bundled rows', async () => {
    const db = await openOn(driver);

    expect(await db.get('monsters', 'srd-goblin')).toMatchObject({hp: 7});
  });

  test('keeps custom entries and encounters', async () => {
    const before = await driver.userRows();

    await openOn(driver);

    expect(await driver.userRows()).toEqual(before);
  });

  test('that is interrupted starts over at the next launch', async () => {
    driver.failNextWrite(100);
    await expect(openOn(driver)).rejects.toThrow();

    const db = await openOn(driver);

    expect(await db.get('monsters', 'srd-goblin')).toMatchObject({hp: 7});
  });
});

test("a file that won't open is never written to", async () => {
  const driver = new TestDatabase(
    new TextEncoder().encode('no database'.repeat(100)),
  );

  await expect(openOn(driver)).rejects.toThrow('not a database');

  expect(driver.writes).toEqual([]);
});
