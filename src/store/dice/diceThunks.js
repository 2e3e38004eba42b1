import {parseDice, rollDice} from 'rules/dice';
import Refusal from 'rules/Refusal';
import {databaseJob} from 'store/databaseJob';
import {readRolls, writeWithRolls} from './diceQueries';
import {rollsRead} from './diceSlice';

export const loadRolls = () =>
  databaseJob(async ({db, dispatch}) => {
    dispatch(rollsRead(await readRolls(db)));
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
