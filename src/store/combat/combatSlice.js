import {createSlice} from '@reduxjs/toolkit';

const combatSlice = createSlice({
  name: 'combat',
  // The open fight as it is stored, and its newest log line, `{label, canUndo}`.
  initialState: {fight: null, lastAction: null},
  reducers: {fightStored: (_, {payload}) => payload},
});

export const {fightStored} = combatSlice.actions;
export default combatSlice.reducer;
