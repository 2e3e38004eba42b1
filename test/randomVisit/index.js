import {pickOne, rollDie} from 'rules/chance';
import {
  anyEditor,
  combat,
  draftEditor,
  encounterList,
  parties,
} from './encountersTab';
import {compendium, dice, names, settings, tracker} from './otherTabs';

// Each gives the thunk that `load`s it, a `select` if it follows the store, and
// the thunks that it `offers`. With nothing to show, it gives nothing.
const SCREENS = [
  ...Array(4).fill(combat),
  ...Array(4).fill(draftEditor),
  encounterList,
  anyEditor,
  parties,
  compendium,
  dice,
  names,
  tracker,
  settings,
];

/**
 * Opens any screen that has something on it. `change` is a thunk that it offers,
 * `shown()` what it now shows, and `openIn(store)` what it shows in another store.
 * `backups` gathers the exports that a later visit may import.
 */
export const randomVisit = async (store, random, backups) => {
  const any = choices => pickOne(choices, random);
  const upTo = highest => rollDie(highest, random);
  const screen = await any(SCREENS)({...store, any, upTo, random, backups});
  if (!screen) {
    return randomVisit(store, random, backups);
  }

  // A screen either follows the store or runs its query again after a change.
  const {load, select, offers} = screen;
  const openIn = async ({dispatch, getState}) => {
    const loaded = await dispatch(load);
    return select ? select(getState()) : loaded;
  };
  return {
    openIn,
    shown: () => (select ? select(store.getState()) : openIn(store)),
    change: any(offers(await openIn(store)).filter(Boolean)),
  };
};
