import {MAX_EFFECT_ROUNDS} from './limits';
import {plainText} from './statBlock/plainText';

const ROUNDS_IN = {round: 1, minute: 10, min: 10, hour: 600, hr: 600};
const DURATION =
  /^(?:concentration[ ,;:(]{1,3})?(?:up to )?(\d+|one) ?(round|minute|min|hour|hr)s?\b/;

/** A spell's duration in rounds, or null when a fight has no use in counting it. */
export const durationInRounds = text => {
  const match = plainText(text).toLowerCase().match(DURATION);
  if (!match) {
    return null;
  }
  const [, count, unit] = match;
  const rounds = (count === 'one' ? 1 : Number(count)) * ROUNDS_IN[unit];
  return rounds >= 1 && rounds <= MAX_EFFECT_ROUNDS ? rounds : null;
};
