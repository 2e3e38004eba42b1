import * as screens from 'components/index';
import * as routes from './routes';

// An entry opens within the tab that links to it, so Back returns there.
const ENTRY_SCREENS = {
  [routes.ENTRY_DETAIL]: screens.EntryDetail,
  [routes.ENTRY_FORM]: screens.EntryForm,
};

/** Each tab has its own stack, which starts at its first screen. */
export const TABS = [
  {
    name: 'EncountersTab',
    title: 'Encounters',
    icon: 'swords',
    screens: {
      [routes.ENCOUNTER_LIST]: screens.EncounterList,
      [routes.ENCOUNTER_EDITOR]: screens.EncounterEditor,
      [routes.MONSTER_PICKER]: screens.MonsterPicker,
      [routes.PARTY_LIST]: screens.PartyList,
      [routes.PARTY_EDITOR]: screens.PartyEditor,
      [routes.COMBAT]: screens.Combat,
      ...ENTRY_SCREENS,
    },
  },
  {
    name: 'CompendiumTab',
    title: 'Compendium',
    icon: 'book',
    screens: {[routes.COMPENDIUM]: screens.Compendium, ...ENTRY_SCREENS},
  },
  {
    name: 'ToolsTab',
    title: 'Tools',
    icon: 'dice',
    screens: {[routes.TOOLS]: screens.Tools, ...ENTRY_SCREENS},
  },
  {
    name: 'PlayerTrackerTab',
    title: 'Player Tracker',
    icon: 'hourglass',
    screens: {[routes.PLAYER_TRACKER]: screens.PlayerTracker},
  },
  {
    name: 'SettingsTab',
    title: 'Settings',
    icon: 'settings',
    screens: {
      [routes.SETTINGS]: screens.Settings,
      [routes.LICENCES]: screens.Licences,
    },
  },
];
