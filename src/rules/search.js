const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['‘’`´ʼ]/g;
const PUNCTUATION_AND_SPACES = /[\p{P}\s]+/gu;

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

/** A name or a query as bare words: no case, accents or punctuation. */
export const searchKey = text =>
  text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNSPLIT_LETTERS, letter => PLAIN_LETTERS[letter])
    .replace(PUNCTUATION_AND_SPACES, ' ')
    .trim();

/** A monster picker reads "4 gob" as four of whatever "gob" finds. */
export const splitCount = query => {
  const [, count, text] = query.match(/^ *([1-9]\d*) ?[x×]? (.*)$/i) ?? [];
  return count ? {count: Number(count), text} : {count: 1, text: query};
};
