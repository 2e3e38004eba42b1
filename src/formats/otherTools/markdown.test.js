import {plainToMarkdown, tidyMarkdown} from './markdown';

const TABLE = '| d4 | Fish |\n| --- | --- |\n| 1 | Eel |';

test.each([
  [
    'a table is parted from the text that it touches',
    `Roll. ${TABLE} Eat.`,
    `Roll.\n\n${TABLE}\n\nEat.`,
  ],
  [
    'two tables that touch are parted',
    `${TABLE} Or: ${TABLE}`,
    `${TABLE}\n\nOr:\n\n${TABLE}`,
  ],
  [
    'two tables with a gap stay two',
    `${TABLE}\n\n${TABLE}`,
    `${TABLE}\n\n${TABLE}`,
  ],
  ['blank lines between rows go', TABLE.replaceAll('\n', '\n\n'), TABLE],
  ['rows without a rule become a table', 'd4 | Fish\n1 | Eel', TABLE],
  [
    'every cell gets a heading',
    '|d4|\n|-|\n|1|Eel|',
    '| d4 |  |\n| --- | --- |\n| 1 | Eel |',
  ],
  ['a no-break space is a space', '+4 to\u00a0hit', '+4 to hit'],
  ['an indent starts a paragraph', 'One.\n    Two.', 'One.\n\nTwo.'],
  [
    'bullets become a list that ends',
    'Bait:\n• worm\n• fly\nCast.',
    'Bait:\n\n- worm\n- fly\n\nCast.',
  ],
  [
    'a link keeps only its words',
    'An [eel](https://example.com/eel).',
    'An eel.',
  ],
])('%s', (_, text, tidy) => {
  expect(tidyMarkdown(text)).toBe(tidy);
});

test("plain text's footnote stars are not emphasis", () => {
  expect(plainToMarkdown('ward*\n* cast at dawn')).toBe(
    'ward\\*\n\n\\* cast at dawn',
  );
});
