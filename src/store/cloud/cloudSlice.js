import {createSlice} from '@reduxjs/toolkit';

const cloudSlice = createSlice({
  name: 'cloud',
  initialState: {isOnline: true},
  reducers: {
    networkChanged: (state, {payload}) => {
      state.isOnline = payload;
    },
  },
});

export const {networkChanged} = cloudSlice.actions;
export default cloudSlice.reducer;
