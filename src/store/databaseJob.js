/**
 * A thunk whose whole body waits its turn in the database queue. Reading,
 * writing and publishing inside one job is what makes a fast second tap count.
 * A job must not await another job, which would wait for it in turn.
 */
export const databaseJob = job => (dispatch, getState, services) =>
  services.database.run(db => job({...services, db, dispatch, getState}));
