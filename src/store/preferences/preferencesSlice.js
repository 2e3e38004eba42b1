import {createSlice} from '@reduxjs/toolkit';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {lastTab: null, crashReportsOptIn: false},
  reducers: {
    preferencesChanged: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
export default preferencesSlice.reducer;
