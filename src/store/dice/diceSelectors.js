export const selectRolls = state => state.dice;
