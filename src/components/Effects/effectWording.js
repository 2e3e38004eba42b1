import {countOf} from 'rules/wording';

export const timeLeft = ({roundsLeft}) =>
  roundsLeft === null ? 'Until removed' : countOf(roundsLeft, 'round');
