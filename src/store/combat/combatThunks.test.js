import fc from 'fast-check';
import {activeIndex, indexOfCombatant} from 'rules/fight';
import {addMonsters, removeCombatant} from 'rules/roster';
import {nextTurn} from 'rules/turns';
import * as actions from 'store/actions';
import {selectFight} from 'store/selectors';
import {seededRandom} from 'test/dice';
import {member, saveFight} from 'test/encounters';
import {randomAction} from 'test/randomAction';
import {startStore} from 'test/startStore';

const FIGHT = {
  party: [member('Mira'), member('Ondry', {maxHp: null})],
  monsters: {goblin: 2, 'adult-red-dragon': 1, 'giant-spider': 1},
};
const ACTIONS_A_RUN = 60;

/** Each run plays on a database of its own, so there are a tenth of the usual number. */
const forRandomFights = check =>
  fc.assert(
    fc.asyncProperty(fc.noShrink(fc.noBias(fc.nat())), async seed => {
      const store = await startStore();
      const fight = await saveFight(store, FIGHT);
      const random = seededRandom(seed);
      const playAtRandom = async afterEach => {
        for (let count = 0; count < ACTIONS_A_RUN; count++) {
          await fight.play(...randomAction(fight.current(), random));
          await afterEach?.();
        }
      };
      await check({...store, ...fight, playAtRandom});
    }),
    {numRuns: fc.readConfigureGlobal().numRuns / 10},
  );

const loadedFrom = async ({dispatch, getState}, id) => {
  await dispatch(actions.loadFight(id));
  return selectFight(getState(), id);
};

const stateOf = ({statBlocks, ...state}) => state;

test('any run of actions undoes to where it began, step by step', () =>
  forRandomFights(async ({id, current, dispatch, playAtRandom, services}) => {
    const states = [current()];
    await playAtRandom(() => states.unshift(current()));

    for (const earlier of states.slice(1)) {
      await dispatch(actions.undoLastAction(id));
      expect(stateOf(current())).toEqual(stateOf(earlier));
    }
    const stored = await loadedFrom(await startStore(services), id);
    expect(stateOf(stored)).toEqual(stateOf(states.at(-1)));
  }));

test('HP stay between 0 and the maximum', () =>
  forRandomFights(({current, playAtRandom}) =>
    playAtRandom(() => {
      const outOfBounds = current().combatants.filter(
        ({currentHp, maxHp, tempHp}) =>
          currentHp < 0 || currentHp > maxHp || tempHp < 0,
      );
      expect(outOfBounds).toEqual([]);
    }),
  ));

test('what is shown is what a restart finds', () =>
  forRandomFights(({id, current, playAtRandom, services}) =>
    playAtRandom(async () => {
      const stored = await loadedFrom(await startStore(services), id);
      expect(stateOf(stored)).toEqual(stateOf(current()));
    }),
  ));

test('nothing is left pointing at a combatant that is gone', () =>
  forRandomFights(({playAtRandom, services}) =>
    playAtRandom(async () => {
      const orphans = await services.database.execute(
        `SELECT ownerId FROM effects UNION SELECT casterId FROM effects
          UNION SELECT turnOfId FROM effects UNION SELECT activeId FROM encounters
          EXCEPT SELECT id FROM combatants EXCEPT SELECT NULL`,
      );
      expect(orphans).toEqual([]);
    }),
  ));

// An import renumbers ids and positions, so a link is compared by where it points.
const withoutIds = fight =>
  JSON.stringify(stateOf(fight), (key, value) => {
    if (key === 'activeId') {
      return activeIndex(fight);
    }
    if (key === 'casterId' || key === 'turnOfId') {
      return indexOfCombatant(fight, value);
    }
    return ['id', 'refId', 'position'].includes(key) ? undefined : value;
  });

test('a fight exported at any moment resumes the same on another phone', () =>
  forRandomFights(async ({id, current, dispatch, playAtRandom}) => {
    const other = await startStore();
    await playAtRandom(async () => {
      const file = {
        name: 'backup.json',
        text: await dispatch(actions.buildBackup()),
      };
      const plan = await other.dispatch(actions.readImport(file));
      await other.dispatch(actions.applyImport(plan, 'replace'));

      const resumed = await loadedFrom(other, id);
      expect(JSON.parse(withoutIds(resumed))).toEqual(
        JSON.parse(withoutIds(current())),
      );
    });
  }));

test.each([
  [2, 1],
  [50, 1],
  [2, 300],
])(
  'with %i goblins, turn %i writes two rows and reads none',
  async (goblin, turns) => {
    const store = await startStore();
    const {play} = await saveFight(store, {
      party: [member('Mira')],
      monsters: {goblin},
    });
    for (let turn = 0; turn < turns; turn++) {
      await play(nextTurn);
    }
    const database = Object.assign(store.services.database, {
      reads: [],
      writes: [],
    });

    await play(nextTurn);

    expect([database.writes.length, database.reads.length]).toEqual([2, 0]);
  },
);

test('Undo brings a combatant back without its deleted monster', async () => {
  const store = await startStore();
  const {dispatch} = store;
  const {id, current, idOf, play} = await saveFight(store, FIGHT);
  const monster = {
    ...current().statBlocks['srd-goblin'],
    id: 'mine',
    name: 'Imp',
  };
  await dispatch(actions.saveEntry('monsters', monster));
  await play(addMonsters, {monster, count: 1});
  await play(removeCombatant, {id: idOf('Imp')});
  await dispatch(actions.deleteEntry({kind: 'monsters', id: 'mine'}));
  await dispatch(actions.loadFight(id));

  await dispatch(actions.undoLastAction(id));

  expect(current().combatants).toContainEqual(
    expect.objectContaining({displayName: 'Imp', refId: null}),
  );
});
