import {keepUnchanged} from 'rules/keepUnchanged';
import Refusal from 'rules/Refusal';
import {databaseJob} from 'store/databaseJob';
import {readEncounter} from './encountersQueries';
import {selectEncounter} from './encountersSelectors';
import {encounterRead} from './encountersSlice';

export const publishEncounter = async ({db, dispatch, getState}, id) => {
  const encounter = keepUnchanged(
    selectEncounter(getState(), id),
    await readEncounter(db, id),
  );
  dispatch(encounterRead({id, encounter}));
};

/** Saves the changes that `changesFor(encounter, job)` gives, and publishes the result. */
export const editEncounter = (id, changesFor) =>
  databaseJob(async job => {
    const changes = await changesFor(await readEncounter(job.db, id), job);
    await job.db.write([
      ...changes,
      {table: 'encounters', patch: {id, updatedAt: job.now()}},
    ]);
    await publishEncounter(job, id);
  });

/** The party and the monsters are settled once the fight has started. */
export const editDraft = (id, changesFor) =>
  editEncounter(id, (encounter, job) => {
    if (encounter.status !== 'draft') {
      throw new Refusal('This fight has already started');
    }
    return changesFor(encounter, job);
  });
