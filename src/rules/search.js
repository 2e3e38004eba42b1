const ACCENTS = /[\u0300-\u036f]/g;
const PUNCTUATION_AND_SPACES = /[\p{P}\s`´ʼ]/gu;

// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ß: 'ss',
  đ: 'd',
  ł: 'l',
  ς: 'σ',
};
const UNSPLIT_LETTERS = new RegExp(Object.keys(PLAIN_LETTERS).join('|'), 'g');

/** A name or a query without its case, accents, punctuation or spaces. */
export const searchKey = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNSPLIT_LETTERS, letter => PLAIN_LETTERS[letter])
    .replace(PUNCTUATION_AND_SPACES, '');
