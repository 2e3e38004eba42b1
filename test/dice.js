const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/**
 * A repeatable stand-in for Math.random. `random.willRoll(20, 13, 2)` makes the
 * next two d20s show 13 and 2.
 */
export const seededRandom = (seed = 1) => {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  const scripted = [];

  const next = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  // A small seed's first value is always near zero.
  next();

  const random = () => scripted.shift() ?? next();
  random.willRoll = (sides, ...faces) => {
    scripted.push(...faces.map(face => (face - 0.5) / sides));
    return random;
  };
  return random;
};
