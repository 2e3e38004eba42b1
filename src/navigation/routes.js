export const ENCOUNTER_LIST = 'EncounterList';
export const ENCOUNTER_EDITOR = 'EncounterEditor';
export const MONSTER_PICKER = 'MonsterPicker';
export const PARTY_LIST = 'PartyList';
export const PARTY_EDITOR = 'PartyEditor';
export const COMBAT = 'Combat';

export const COMPENDIUM = 'Compendium';
export const ENTRY_DETAIL = 'EntryDetail';
export const ENTRY_FORM = 'EntryForm';

export const TOOLS = 'Tools';
export const PLAYER_TRACKER = 'PlayerTracker';

export const SETTINGS = 'Settings';
export const LICENCES = 'Licences';
