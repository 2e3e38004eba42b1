import {createSlice} from '@reduxjs/toolkit';

const encountersSlice = createSlice({
  name: 'encounters',
  // The encounters that have been opened, by id. One that is gone is null.
  initialState: {},
  reducers: {
    encounterRead: (state, {payload: {id, encounter}}) => ({
      ...state,
      [id]: encounter,
    }),
  },
});

export const {encounterRead} = encountersSlice.actions;
export default encountersSlice.reducer;
