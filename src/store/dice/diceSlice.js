import {createSlice} from '@reduxjs/toolkit';

export const HISTORY_LENGTH = 50;

const diceSlice = createSlice({
  name: 'dice',
  // The history, newest first.
  initialState: [],
  reducers: {
    rollsRead: (_, {payload}) => payload,
    rollsMade: (history, {payload}) =>
      [...payload.toReversed(), ...history].slice(0, HISTORY_LENGTH),
  },
});

export const {rollsRead, rollsMade} = diceSlice.actions;
export default diceSlice.reducer;
