import {selectSettings} from 'store/settings/settingsSelectors';

export const selectIsOnline = state => state.cloud.isOnline;

export const selectIsCloudConnected = state =>
  selectSettings(state).cloudConnected;
