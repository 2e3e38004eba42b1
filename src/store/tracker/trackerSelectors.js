/** The tracker as a fight of one, or null until it is loaded. */
export const selectTracker = state => state.tracker;
