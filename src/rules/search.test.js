import {searchKey, splitCount} from './search';

test.each([
  ['Hunter’s Mark', 'hunters mark'],
  ["Will-o'-Wisp", 'will o wisp'],
  ['  ÉLAN,  Ærø ', 'elan aero'],
  ['Дракон', 'дракон'],
])('%j is searched as %j', (text, key) => {
  expect(searchKey(text)).toBe(key);
});

test.each([
  ['4 gob', 4, 'gob'],
  ['12x wolf', 12, 'wolf'],
  ['2 x orc', 2, 'orc'],
  ['2 xorn', 2, 'xorn'],
  ['gob', 1, 'gob'],
  ['0 gob', 1, '0 gob'],
])('a picker reads %j as %i of %j', (query, count, text) => {
  expect(splitCount(query)).toEqual({count, text});
});
