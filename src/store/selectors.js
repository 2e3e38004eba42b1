export * from './cloud/cloudSelectors';
export * from './preferences/preferencesSelectors';
export * from './settings/settingsSelectors';
