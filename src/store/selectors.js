export * from './preferences/preferencesSelectors';
export * from './settings/settingsSelectors';
