import fc from 'fast-check';
import {rollDie} from 'rules/chance';
import Refusal from 'rules/Refusal';
import {TRACKER_ID} from 'rules/tracker';
import {applyImport, buildBackup, readImport} from 'store/actions';
import {seededRandom} from 'test/dice';
import {randomVisit} from 'test/randomVisit/index';
import {startStore} from 'test/startStore';

const VISITS_A_RUN = 250;
const VISITS_A_BACKUP = 25;

// The foreign keys, then the links that none holds.
const ORPHANS = [
  'SELECT * FROM pragma_foreign_key_check',
  `SELECT ownerId, encounterId FROM effects
    UNION SELECT casterId, encounterId FROM effects WHERE casterId NOT NULL
    UNION SELECT turnOfId, encounterId FROM effects WHERE turnOfId NOT NULL
    UNION SELECT activeId, id FROM encounters WHERE activeId NOT NULL
    EXCEPT SELECT id, encounterId FROM combatants
    EXCEPT SELECT '${TRACKER_ID}', NULL`,
  `SELECT refId FROM combatants WHERE kind = 'monster' AND refId NOT NULL
    EXCEPT SELECT id FROM monsters`,
  `SELECT refId, encounterId FROM combatants WHERE kind = 'player' AND refId NOT NULL
    EXCEPT SELECT id, encounterId FROM partyMembers`,
  `SELECT characterId, partyId FROM partyMembers
      JOIN encounters ON encounters.id = encounterId WHERE characterId NOT NULL
    EXCEPT SELECT id, partyId FROM characters`,
];

const allowRefusal = error => {
  if (!(error instanceof Refusal)) {
    throw error;
  }
};

/** Wanders over the whole app. `check` is given each visit, and must `save()` it. */
const forRandomVisits = check =>
  fc.assert(
    fc.asyncProperty(fc.noShrink(fc.noBias(fc.nat())), async seed => {
      const store = await startStore();
      const random = seededRandom(seed);
      const backups = [];
      for (let count = 0; count < VISITS_A_RUN; count++) {
        const visit = await randomVisit(store, random, backups);
        const save = () => store.dispatch(visit.change).catch(allowRefusal);
        await check({...store, ...store.services, ...visit, save, random});
      }
    }),
    {numRuns: fc.readConfigureGlobal().numRuns / 50},
  );

test('what a screen shows is what a restart finds', () =>
  forRandomVisits(async ({save, shown, openIn, services}) => {
    await save();

    expect(await shown()).toEqual(await openIn(await startStore(services)));
  }));

test('no row points at one that is gone', () =>
  forRandomVisits(async ({save, database}) => {
    await save();

    for (const query of ORPHANS) {
      expect([query, await database.execute(query)]).toEqual([query, []]);
    }
  }));

test('a write that fails changes neither the screen nor the database', () =>
  forRandomVisits(async ({save, shown, database, random}) => {
    const before = [await shown(), await database.userRows()];

    database.failNextWrite(rollDie(6, random) - 1);
    await Promise.allSettled([save()]);

    expect([await shown(), await database.userRows()]).toEqual(before);
    database.stopFailing();
    await save();
  }));

const BACKED_UP = [
  'encounters',
  'partyMembers',
  'encounterMonsters',
  'combatants',
  'effects WHERE encounterId NOT NULL',
  'fightLog',
  'treasure',
  'parties',
  'characters',
  'monsters',
  'spells',
  'items',
];

const countRows = database =>
  database.execute(
    `SELECT ${BACKED_UP.map(rows => `(SELECT count(*) FROM ${rows})`)}`,
  );

test('a backup made along the way brings as many rows to a new phone', () =>
  forRandomVisits(async ({save, dispatch, database, random}) => {
    await save();
    if (rollDie(VISITS_A_BACKUP, random) > 1) {
      return;
    }

    const other = await startStore();
    const file = {name: 'backup.json', text: await dispatch(buildBackup())};
    // A backup with nothing in it is refused.
    await other
      .dispatch(readImport(file))
      .then(plan => other.dispatch(applyImport(plan, 'replace')), allowRefusal);

    expect(await countRows(other.services.database)).toEqual(
      await countRows(database),
    );
  }));
