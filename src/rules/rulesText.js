import {Marked} from 'marked';
import {markBonuses, markDiceAndAttacks} from './statBlock/rollableSpans';

// A tokenizer that finds nothing leaves its syntax in the text, as it was typed.
const SYNTAX_LEFT_AS_TEXT = [
  'autolink',
  'blockquote',
  'code',
  'codespan',
  'def',
  'del',
  'fences',
  'html',
  'link',
  'reflink',
  'tag',
  'url',
];
const markdownReader = new Marked({
  gfm: true,
  breaks: true,
  tokenizer: Object.fromEntries(
    SYNTAX_LEFT_AS_TEXT.map(name => [name, () => undefined]),
  ),
});

// The lexer's time can grow with the square of its input, and its stack with
// nesting. So it gets one passage at a time, and none that is past these limits.
const MAX_PASSAGE_LENGTH = 6000;
const MAX_MARKS = 500;
const MARKS = /[*_`[<!\\]/g;
const DEEP_LIST = /^(?:[ \t]{40}|(?:[ \t]*(?:[-+*]|\d{1,9}[.)])(?=[ \t])){8})/m;

// An indented line after a blank one still belongs to the list above it.
const PASSAGE_BREAK = /\n[ \t]*\n(?=\S)/;

const isTooTangled = passage =>
  passage.length > MAX_PASSAGE_LENGTH ||
  (passage.match(MARKS) ?? []).length > MAX_MARKS ||
  DEEP_LIST.test(passage);

const PLAIN = {isBold: false, isItalic: false};

const styledSpans = (tokens, style) =>
  tokens.flatMap(token => {
    switch (token.type) {
      case 'strong':
        return styledSpans(token.tokens, {...style, isBold: true});
      case 'em':
        return styledSpans(token.tokens, {...style, isItalic: true});
      case 'br':
        return {text: '\n', ...style};
      case 'escape':
        return {text: token.text, ...style};
      default:
        return {text: token.raw, ...style};
    }
  });

const spansOf = ({tokens}) => markDiceAndAttacks(styledSpans(tokens, PLAIN));

const asTyped = text => ({
  type: 'paragraph',
  spans: markDiceAndAttacks([{text: text.trim(), ...PLAIN}]),
});

const cellCount = line =>
  line
    .trim()
    .replace(/\\./g, '')
    .replace(/^\||\|$/g, '')
    .split('|').length;

// The lexer drops the cells of a row that is longer than the header.
const tableBlock = ({raw, header, rows}) =>
  raw.split('\n').some(line => cellCount(line) > header.length)
    ? asTyped(raw)
    : {
        type: 'table',
        header: header.map(spansOf),
        rows: rows.map(row => row.map(spansOf)),
      };

const listItemBlocks = (item, depth) => {
  const number = item.raw.trimStart().match(/^\d+/);
  const isCheckbox = token => token.type === 'checkbox';
  const checkbox = styledSpans(item.tokens.filter(isCheckbox), PLAIN);
  const blocks = blocksOf(
    item.tokens.filter(token => !isCheckbox(token)),
    depth + 1,
  );
  const opensWithText = blocks[0]?.type === 'paragraph';
  return [
    {
      type: 'listItem',
      marker: number ? `${number[0]}.` : '•',
      depth,
      spans: opensWithText ? [...checkbox, ...blocks[0].spans] : checkbox,
    },
    ...blocks.slice(opensWithText ? 1 : 0),
  ];
};

const blocksOf = (tokens, depth) =>
  tokens.flatMap(token => {
    switch (token.type) {
      case 'space':
        return [];
      case 'heading':
        return {type: 'heading', spans: spansOf(token)};
      case 'paragraph':
      case 'text':
        return {type: 'paragraph', spans: spansOf(token)};
      case 'list':
        return token.items.flatMap(item => listItemBlocks(item, depth));
      case 'table':
        return tableBlock(token);
      default:
        return asTyped(token.raw);
    }
  });

const readPassage = passage =>
  isTooTangled(passage)
    ? asTyped(passage)
    : blocksOf(markdownReader.lexer(passage), 0);

/**
 * Markdown as blocks: `{type: 'paragraph' | 'heading', spans}`, `{type:
 * 'listItem', marker, depth, spans}` with depths from 0, or `{type: 'table',
 * header, rows}`. A span is `{text, isBold, isItalic}`, with a dice expression
 * in `roll` when it can be rolled.
 */
export const readRulesText = markdown =>
  markdown.replace(/\r\n?/g, '\n').split(PASSAGE_BREAK).flatMap(readPassage);

/** "Dex +5, Con +3" as spans, with each bonus rollable. */
export const readBonuses = text => markBonuses([{text, ...PLAIN}]);
