export const selectEncounter = (state, id) => state.encounters[id];
