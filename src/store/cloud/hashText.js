const MODULUS = 2 ** 31 - 1;
// Above every character code, yet small enough to keep each product exact.
const BASE = 1000003;

/** Tells an edited text from the original. Hermes has no digest of its own. */
export const hashText = text => {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * BASE + text.charCodeAt(index)) % MODULUS;
  }
  return `${text.length}-${hash}`;
};
