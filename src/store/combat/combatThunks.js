import {endedNotice} from 'rules/effects';
import {applyDiff, diffFights} from 'rules/fightDiff';
import {keepUnchanged} from 'rules/keepUnchanged';
import Refusal from 'rules/Refusal';
import {dotted} from 'rules/wording';
import {databaseJob} from 'store/databaseJob';
import {writeWithRolls} from 'store/dice/diceQueries';
import {
  fightChanges,
  readFight,
  readFightLog,
  readLogEnd,
  withStatBlocks,
} from './combatQueries';
import {selectFight} from './combatSelectors';
import {fightStored} from './combatSlice';

const stored = (fight, lastLine) =>
  fightStored({
    fight,
    lastAction: lastLine
      ? {label: lastLine.label, canUndo: lastLine.undo !== null}
      : null,
  });

export const loadFight = encounterId =>
  databaseJob(async ({db, dispatch, getState}) => {
    const fight = keepUnchanged(
      selectFight(getState(), encounterId),
      await readFight(db, encounterId),
    );
    const [line] = await readLogEnd(db, encounterId);
    dispatch(stored(fight, line));
  });

/**
 * Applies an action from rules/ to the open fight, and saves it together with
 * the log line that can take it back. Gives `{label, notice}`.
 */
export const playFight = (encounterId, action, input) =>
  databaseJob(async job => {
    const before = selectFight(job.getState(), encounterId);
    const outcome = action(before, input, job);
    const fight = await withStatBlocks(job.db, outcome.fight);
    const notice = endedNotice(before, fight);
    const label = dotted(outcome.label, notice);
    const line = {
      encounterId,
      round: fight.round,
      label,
      undo: diffFights(fight, before),
    };
    await writeWithRolls(
      job,
      [
        ...fightChanges(before, fight, job.now()),
        {table: 'fightLog', put: [line]},
      ],
      outcome.rolls,
    );
    job.dispatch(stored(fight, line));
    return {label, notice};
  });

/** Gives the label of the action that was taken back. */
export const undoLastAction = encounterId =>
  databaseJob(async ({db, dispatch, getState, now}) => {
    const [line, lineBefore] = await readLogEnd(db, encounterId);
    if (!line?.undo) {
      throw new Refusal('Nothing to undo');
    }
    const before = selectFight(getState(), encounterId);
    const fight = await withStatBlocks(db, applyDiff(before, line.undo));
    await db.write([
      ...fightChanges(before, fight, now()),
      {table: 'fightLog', remove: [line.id]},
    ]);
    dispatch(stored(fight, lineBefore));
    return line.label;
  });

/** Every line of a fight's log, newest first. */
export const loadFightLog = encounterId =>
  databaseJob(({db}) => readFightLog(db, encounterId));
