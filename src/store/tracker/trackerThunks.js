import {endedNotice} from 'rules/effects';
import {databaseJob} from 'store/databaseJob';
import {writeWithRolls} from 'store/dice/diceQueries';
import {readTracker, trackerChanges} from './trackerQueries';
import {selectTracker} from './trackerSelectors';
import {trackerStored} from './trackerSlice';

export const loadTracker = () =>
  databaseJob(async ({db, dispatch}) => {
    dispatch(trackerStored(await readTracker(db)));
  });

/** Applies an action from rules/ to the tracker. Gives `{label, notice}`. */
export const playTracker = (action, input) =>
  databaseJob(async job => {
    const before = selectTracker(job.getState());
    const {fight, label, rolls} = action(before, input, job);
    await writeWithRolls(job, trackerChanges(before, fight), rolls);
    job.dispatch(trackerStored(fight));
    return {label, notice: endedNotice(before, fight)};
  });
