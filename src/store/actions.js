export * from './cloud/cloudThunks';
export * from './preferences/preferencesThunks';
export * from './settings/settingsThunks';
export * from './startup/startupThunks';
