export const selectPreferences = state => state.preferences;
