import {createSlice} from '@reduxjs/toolkit';

const trackerSlice = createSlice({
  name: 'tracker',
  initialState: null,
  reducers: {trackerStored: (_, {payload}) => payload},
});

export const {trackerStored} = trackerSlice.actions;
export default trackerSlice.reducer;
