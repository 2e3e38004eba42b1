import fc from 'fast-check';
import conditions from 'assets/content/conditions.json';
import items from 'assets/content/items.json';
import monsters from 'assets/content/monsters.json';
import spells from 'assets/content/spells.json';
import {allFeatures, allSpans} from 'test/statBlocks';
import {readBonuses, readRulesText} from './rulesText';

const plain = text => ({text, isBold: false, isItalic: false});

const spansIn = markdown => allSpans(readRulesText(markdown));

const shown = markdown =>
  spansIn(markdown)
    .map(({text}) => text)
    .join('');

const rollsOf = spans =>
  spans.filter(span => span.roll).map(({text, roll}) => [text, roll]);

describe('blocks', () => {
  test('a blank line starts a paragraph and a single break stays in it', () => {
    expect(readRulesText('## Title\r\n\r\none\r\ntwo')).toEqual([
      {type: 'heading', spans: [plain('Title')]},
      {type: 'paragraph', spans: ['one', '\n', 'two'].map(plain)},
    ]);
  });

  test('bold and italic can be combined', () => {
    expect(spansIn('***Curse.*** _wish_')).toEqual([
      {text: 'Curse.', isBold: true, isItalic: true},
      plain(' '),
      {text: 'wish', isBold: false, isItalic: true},
    ]);
  });

  test('list items keep their depth and the numbers that were typed', () => {
    expect(readRulesText('3. a\n\n   - b\n7. c')).toEqual([
      {type: 'listItem', marker: '3.', depth: 0, spans: [plain('a')]},
      {type: 'listItem', marker: '•', depth: 1, spans: [plain('b')]},
      {type: 'listItem', marker: '7.', depth: 0, spans: [plain('c')]},
    ]);
  });

  test('a table has spans in each cell', () => {
    expect(readRulesText('| a | b |\n|---|---|\n| c | |')).toEqual([
      {
        type: 'table',
        header: [[plain('a')], [plain('b')]],
        rows: [[[plain('c')], []]],
      },
    ]);
  });

  test('empty text has no blocks', () => {
    expect(readRulesText('')).toEqual([]);
  });
});

describe('rolls', () => {
  test.each([
    ['Hit: 5 (1d6 + 2) damage', '1d6 + 2', '1d6+2'],
    ['Roll a d20.', 'd20', '1d20'],
    ['1 (1d4 − 1)', '1d4 − 1', '1d4-1'],
    ['*Attack:* +4 to hit', '+4', '1d20+4'],
    ['*Melee Attack Roll:* +4, reach 5 ft.', '+4', '1d20+4'],
  ])('in "%s", %s rolls', (markdown, text, roll) => {
    expect(rollsOf(spansIn(markdown))).toEqual([[text, roll]]);
  });

  test.each(['2d7', '101d6', '1000d6', 'a +1 sword', 'wand20'])(
    '"%s" does not roll',
    text => {
      expect(spansIn(text)).toEqual([plain(text)]);
    },
  );

  test('each bonus of a save or a skill rolls a d20', () => {
    expect(readBonuses('Dex +5, Con −1')).toEqual([
      plain('Dex '),
      {...plain('+5'), roll: '1d20+5'},
      plain(', Con '),
      {...plain('−1'), roll: '1d20-1'},
    ]);
  });
});

describe("the user's text", () => {
  test.each([
    '<script>alert("x")</script>',
    'a <b>b</b> <!-- c -->',
    `Salt & "pepper" &amp; it's &#65; < 5`,
    '[map](https://example.com) ![map](map.png)',
    '[note]: remember',
    '`code` and ~~this~~',
    '> 50 HP',
    '---',
    '| a |\n|---|\n| b | one cell too many |',
  ])('%j is shown as typed', text => {
    expect(shown(text)).toBe(text);
  });

  test('a checkbox stays in its list item', () => {
    expect(readRulesText('- [x] done')).toMatchObject([
      {spans: [plain('[x] '), plain('done')]},
    ]);
  });

  test.each(['*', '>', '[', '_', '!', '- ', '1. ', '*a ', '=\n'])(
    '50,000 characters of %j are shown as typed',
    unit => {
      const text = `${unit.repeat(50000 / unit.length)}x`;
      expect(shown(text)).toBe(text);
    },
  );

  test.each([
    ['list', `${'- '.repeat(2000)}x`],
    ['emphasis', `${'*'.repeat(2000)}x${'*'.repeat(2000)}`],
  ])('a deeply nested %s is shown as typed', (_, text) => {
    expect(shown(text)).toBe(text);
  });

  test('a long text of ordinary paragraphs keeps its formatting', () => {
    expect(shown('**Day.** Rain.\n\n'.repeat(3000))).not.toContain('*');
  });

  test('no letter is ever lost', () => {
    const markdown = fc.string({
      unit: fc.constantFrom(
        ...'abc*_`[]()<>|#-:!&\\~= \t\n',
        '\n\n',
        '\n- ',
        '\n1. ',
        '\n-|-\n',
        '[ ] ',
        '    ',
      ),
      maxLength: 30,
      size: 'max',
    });
    const letters = text => text.replace(/[^a-z]/g, '');
    fc.assert(
      fc.property(markdown, text => {
        expect(letters(shown(text))).toBe(letters(text));
      }),
    );
  });
});

test.each([
  [
    'monster',
    monsters.flatMap(monster => [
      monster.description,
      ...allFeatures(monster).map(({text}) => text),
    ]),
  ],
  ['spell', spells.flatMap(spell => [spell.text, spell.higherLevels])],
  ['item', items.map(({text}) => text)],
  ['condition', conditions.map(({text}) => text)],
])('no bundled %s leaves stray Markdown', (_, texts) => {
  const stray = texts.map(shown).filter(text => /[*_|#`\\]|^ *- /m.test(text));
  expect(texts).not.toHaveLength(0);
  expect(stray).toEqual([]);
});
