import {parseDice, rollDice} from 'rules/dice';
import {keepUnchanged} from 'rules/keepUnchanged';
import Refusal from 'rules/Refusal';
import {databaseJob} from 'store/databaseJob';
import {readRolls, writeWithRolls} from './diceQueries';
import {selectRolls} from './diceSelectors';
import {rollsRead} from './diceSlice';

export const loadRolls = () =>
  databaseJob(async ({db, dispatch, getState}) => {
    const rolls = keepUnchanged(selectRolls(getState()), await readRolls(db));
    dispatch(rollsRead(rolls));
  });

/** Rolls, adds the roll to the history, and gives it. */
export const rollExpression = ({expression, mode = 'normal', label = ''}) =>
  databaseJob(async job => {
    const dice = parseDice(expression);
    if (!dice) {
      throw new Refusal('Invalid expression');
    }
    const roll = {...rollDice(dice, mode, job.random), label};
    await writeWithRolls(job, [], [roll]);
    return roll;
  });
