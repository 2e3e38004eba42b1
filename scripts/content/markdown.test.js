import {marked} from 'marked';
import conditions from 'assets/content/conditions.json';
import items from 'assets/content/items.json';
import monsters from 'assets/content/monsters.json';
import spells from 'assets/content/spells.json';
import {FEATURE_LISTS} from 'rules/entries';

const features = monsters.flatMap(monster =>
  FEATURE_LISTS.flatMap(list => monster[list]),
);
const texts = [
  ...[...features, ...spells, ...items, ...conditions].map(({text}) => text),
  ...spells.map(({higherLevels}) => higherLevels),
];

const tokensOf = (text, type) => {
  const tokens = [];
  marked.walkTokens(marked.lexer(text, {gfm: true, breaks: true}), token => {
    tokens.push(token);
  });
  return tokens.filter(token => token.type === type);
};

test('no Markdown sign is left for the reader to see', () => {
  const strays = texts
    .flatMap(text => tokensOf(text, 'text'))
    .filter(token => !token.tokens && /[*_|#]/.test(token.text));
  expect(strays).toEqual([]);
});

test('every row of a table has as many cells as its header', () => {
  const ragged = texts
    .flatMap(text => tokensOf(text, 'table'))
    .map(({raw}) => raw.trim().split('\n'))
    .filter(rows => new Set(rows.map(row => row.split('|').length)).size > 1);
  expect(ragged).toEqual([]);
});

test('rows that the source sets apart make one table', () => {
  const {text} = spells.find(({name}) => name === 'Confusion');
  expect(tokensOf(text, 'table').map(({rows}) => rows.length)).toEqual([4]);
});

test("each level of a monster's spells has a bullet to itself", () => {
  const level = /At will:|\d\/day|Cantrips \(|level \(\d/g;
  const runOn = features
    .filter(({name}) => name.endsWith('Spellcasting'))
    .filter(
      ({text}) =>
        tokensOf(text, 'list_item').length !== text.match(level).length,
    );
  expect(runOn).toEqual([]);
});

test("a footnote's star becomes a dagger, and a bullet's star does not", () => {
  const withFootnotes = [...features, ...items].filter(({text}) =>
    text.includes('†'),
  );
  expect(withFootnotes.map(({name}) => name)).toEqual([
    'Spellcasting',
    'Deck of Many Things',
  ]);
});

test('no dice are written with a letter or a space among their digits', () => {
  const scanningSlip = /\dd[ lIO]|\b[lI]d\d|\bd \d|\dd\d+[lIO]/;
  expect(texts.filter(text => scanningSlip.test(text))).toEqual([]);
});

test('a printed average agrees with its dice', () => {
  const roll = /(\d+) \((\d+)d(\d+)(?: ([+-]) (\d+))?\)/g;
  const wrong = [...texts.join('\n').matchAll(roll)].filter(
    ([, average, count, sides, sign = '+', bonus = '0']) =>
      Math.floor((count * (Number(sides) + 1)) / 2) + Number(sign + bonus) !==
      Number(average),
  );
  expect(wrong.map(([written]) => written)).toEqual([]);
});
