export * from './cloud/cloudSelectors';
export * from './combat/combatSelectors';
export * from './dice/diceSelectors';
export * from './encounters/encountersSelectors';
export * from './preferences/preferencesSelectors';
export * from './settings/settingsSelectors';
export * from './tracker/trackerSelectors';
