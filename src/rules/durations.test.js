import {durationInRounds} from './durations';

test.each([
  ['1 round', 1],
  ['Up to 1 minute', 10],
  ['Concentration, up to 10 minutes', 100],
  ['Up to one minute', 10],
  ['1 hour', 600],
  ['999 Rounds', 999],
])('"%s" is %i rounds', (text, rounds) => {
  expect(durationInRounds(text)).toBe(rounds);
});

test.each(['', 'Instantaneous', 'Until dispelled', '1d4 rounds', '0 rounds'])(
  '"%s" has no count of rounds',
  text => {
    expect(durationInRounds(text)).toBeNull();
  },
);

test.each(['1000 rounds', '2 hours', '10 days'])(
  '"%s" is too long to count',
  text => {
    expect(durationInRounds(text)).toBeNull();
  },
);
