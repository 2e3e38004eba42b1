import {createSlice} from '@reduxjs/toolkit';

const initialState = {
  cloudConnected: false,
  cloudTokenRef: null,
  cloudServer: null,
  cloudFileHash: null,
  lastExportAt: null,
  difficultyMethod: '2014',
  groupInitiative: false,
  rollHitPoints: false,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsLoaded: (_, {payload}) => ({...initialState, ...payload}),
    settingsSaved: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {settingsLoaded, settingsSaved} = settingsSlice.actions;
export default settingsSlice.reducer;
