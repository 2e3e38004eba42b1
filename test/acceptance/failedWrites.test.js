import {act, screen} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {member, saveDraft, saveFight, saveParty} from 'test/encounters';
import {renderApp, tap} from 'test/renderApp';
import {startStore} from 'test/startStore';
import {WRITES} from 'test/writes';

let services;

const take = step => (typeof step === 'function' ? step(services) : tap(step));

const openAt = async steps => {
  const store = await startStore();
  await saveParty(store, 'Lanterns', [member('Mira')]);
  await saveFight(store, {
    monsters: {goblin: 1},
    initiatives: {Goblin: 19, Mira: 7},
  });
  await saveDraft(store, {monsters: {goblin: 2}});
  services = await renderApp(store.services);
  for (const step of steps) {
    await take(step);
  }
  return services.database;
};

const countStatements = async (steps, saveStep) => {
  const database = await openAt(steps);
  database.writes = [];
  await take(saveStep);
  screen.unmount();
  return database.writes.length;
};

const typedText = () =>
  screen.queryAllByDisplayValue(/./).map(({props}) => props.value);

test.each(Object.entries(WRITES))(
  '%s can fail at any statement, change nothing, and be tried again',
  async (_, path) => {
    const steps = path.slice(0, -1);
    const saveStep = path.at(-1);
    const statements = await countStatements(steps, saveStep);
    const database = await openAt(steps);
    const before = await database.userRows();
    const typed = typedText();

    for (let survivors = 0; survivors <= statements; survivors++) {
      database.failNextWrite(survivors);
      await take(saveStep);
      expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
      expect(await database.userRows()).toEqual(before);
      expect(typedText()).toEqual(typed);
      act(() => Toast.hide());
    }

    await take(saveStep);
    expect(screen.queryByText("Couldn't save")).toBeNull();
    expect(await database.userRows()).not.toEqual(before);
  },
);
