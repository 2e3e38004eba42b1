import * as actions from 'store/actions';
import {selectEncounter} from 'store/selectors';
import {member, saveDraft, saveParty} from 'test/encounters';
import {startStore} from 'test/startStore';

test.each([
  ['encounters', actions.loadEncounters({})],
  ['parties', actions.loadParties()],
  ['monsters', actions.searchEntries({kind: 'monsters'})],
])('the list of %s takes two queries, whatever its length', async (_, load) => {
  const store = await startStore();
  for (const name of ['Lanterns', 'Crows', 'Tides']) {
    await saveParty(store, name, [member('Mira'), member('Sable')]);
    await saveDraft(store, {monsters: {goblin: 2, orc: 1}});
  }
  store.services.database.reads = [];

  await store.dispatch(load);

  expect(store.services.database.reads).toHaveLength(2);
});

test('a fight of over 500 does not start', async () => {
  const store = await startStore();
  const slugs = 'goblin orc ogre wolf cat rat bat imp ape elk'.split(' ');
  const id = await saveDraft(store, {
    party: [member('Mira')],
    monsters: Object.fromEntries(slugs.map(slug => [slug, 50])),
  });

  await expect(store.dispatch(actions.startFight(id))).rejects.toThrow(
    'at most 500 combatants',
  );
});

test('in saved treasure, a deleted item keeps its name and loses its link', async () => {
  const store = await startStore();
  const id = await saveDraft(store, {});
  const rolled = await store.dispatch(
    actions.generateTreasure({kind: 'hoard', crBand: '0-4'}),
  );
  const itemNames = ['Ember Ring', 'Bag of Holding'];

  await store.dispatch(
    actions.saveTreasure(id, {
      ...rolled,
      itemNames,
      itemIds: ['deleted', 'srd-bag-of-holding'],
    }),
  );

  expect(selectEncounter(store.getState(), id).treasure).toMatchObject([
    {itemNames, itemIds: [null, 'srd-bag-of-holding']},
  ]);
});
