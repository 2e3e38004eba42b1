import {
  flag,
  optionalDate,
  optionalNumber,
  optionalText,
  requiredText,
  wholeNumber,
} from './fields';

const messageOf = (schema, value) =>
  schema.safeParse(value).error.issues[0].message;

test.each([
  [15, 15],
  ['15', 15],
  [' +2 ', 2],
  ['-0', 0],
  ['–3', -3],
  ['— 3', -3],
  ['−3', -3],
  ['1,100', 1100],
])('%p is the number %p', (typed, number) => {
  expect(wholeNumber(-5, 2000).parse(typed)).toBe(number);
});

test.each([0, 31, 1.5, '1,5', '1e1', '0x10', '1 5', 'ten', true, [5]])(
  '%p is not a whole number from 1 to 30',
  value => {
    expect(messageOf(optionalNumber(1, 30), value)).toBe(
      'must be a whole number from 1 to 30',
    );
  },
);

describe.each(['', '  ', null, undefined])('the blank value %p', blank => {
  test('is refused by required fields', () => {
    expect(messageOf(requiredText(5), blank)).toBe('is required');
    expect(messageOf(wholeNumber(0, 5), blank)).toBe('is required');
  });

  test('leaves optional fields empty', () => {
    expect(optionalText(5).parse(blank)).toBe('');
    expect(optionalNumber(0, 5).parse(blank)).toBeNull();
    expect(flag.parse(blank)).toBe(false);
  });
});

test('text loses stray spaces, carriage returns and NULs', () => {
  expect(optionalText(9).parse(' a\r\nb\0c ')).toBe('a\nbc');
});

test('text over the limit is refused', () => {
  expect(messageOf(requiredText(3), 'four')).toBe(
    'must be at most 3 characters',
  );
});

test.each([
  ['2027-01-31T19:00:00+0100', '2027-01-31T18:00:00.000Z'],
  ['2027-01-31', '2027-01-31T00:00:00.000Z'],
  ['2027-01-31 19:00:00+01:00', '2027-01-31T18:00:00.000Z'],
])('the date %p is stored as %p', (typed, stored) => {
  expect(optionalDate.parse(typed)).toBe(stored);
});

test('a date whose day and month could be swapped is refused', () => {
  expect(messageOf(optionalDate, '01/02/2027')).toMatch(/^must be a date/);
});
