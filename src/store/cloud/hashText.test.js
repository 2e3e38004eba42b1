import fc from 'fast-check';
import {hashText} from './hashText';

const text = fc.string({unit: 'binary', maxLength: 200});
const twoCharacters = fc.uniqueArray(
  fc.nat(0xffff).map(code => String.fromCharCode(code)),
  {minLength: 2, maxLength: 2},
);

test.each([
  ['changing a character', (a, b) => [a, b]],
  ['adding a character', a => ['', a]],
  ['swapping two characters', (a, b) => [a + b, b + a]],
])('%s changes the hash', (_, edit) => {
  fc.assert(
    fc.property(text, twoCharacters, text, (start, characters, end) => {
      const [before, after] = edit(...characters);

      expect(hashText(start + after + end)).not.toBe(
        hashText(start + before + end),
      );
    }),
  );
});
