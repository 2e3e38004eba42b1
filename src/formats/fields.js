import {z} from 'zod';
import {plainDashes} from 'rules/dice';
import {formatNumber} from 'rules/wording';

// Forms and import share these builders. Each message is a predicate, which a
// form shows after the field's label and import after the field's name.

const MAX_ID_LENGTH = 400;
const MAX_LIST_LENGTH = 100000;
const TYPED_NUMBER = /^(?:[+-] ?)?(?:\d+|\d{1,3}(?:,\d{3})+)$/;
const FLAGS = new Map([
  ['true', true],
  ['yes', true],
  ['1', true],
  ['false', false],
  ['no', false],
  ['0', false],
  ['', null],
]);

/** A single value as trimmed text. Lists and objects are left to be refused. */
const toText = value => {
  if (typeof value === 'object' && value !== null) {
    return value;
  }
  return (
    String(value ?? '')
      .replace(/\r\n?/g, '\n')
      // SQLite would cut the text off at a NUL.
      .replaceAll('\0', '')
      .trim()
  );
};

/** Gives `schema` the result of `convert`, which sees the value as text. */
export const fromText = (convert, schema) =>
  z.preprocess(value => {
    const text = toText(value);
    return typeof text === 'string' ? convert(text) : text;
  }, schema);

/** The error option of a required field whose blank value arrives as null. */
export const requiredOr = message => ({
  error: ({input}) => (input === null ? 'is required' : message),
});

const textUpTo = max =>
  z
    .string(requiredOr('must be text'))
    .max(max, `must be at most ${formatNumber(max)} characters`);

export const requiredText = max =>
  fromText(text => text || null, textUpTo(max));

/** Blank gives ''. */
export const optionalText = max => fromText(text => text, textUpTo(max));

const toNumber = text => {
  const typed = plainDashes(text);
  if (!TYPED_NUMBER.test(typed)) {
    return text || null;
  }
  // Adding zero turns "-0" into plain 0.
  return Number(typed.replace(/[ ,]/g, '')) + 0;
};

const numberBetween = (min, max) =>
  z.custom(value => Number.isInteger(value) && value >= min && value <= max, {
    error: ({input}) =>
      input === null
        ? 'is required'
        : `must be a whole number from ${min} to ${formatNumber(max)}`,
  });

export const wholeNumber = (min, max) =>
  fromText(toNumber, numberBetween(min, max));

/** Blank gives null. */
export const optionalNumber = (min, max) =>
  fromText(toNumber, numberBetween(min, max).nullable());

/** Blank gives `fallback`. */
export const numberOr = (fallback, min, max) =>
  fromText(text => toNumber(text) ?? fallback, numberBetween(min, max));

/** One of `choices`, in any case. It is required unless it has a fallback. */
export const choice = (choices, fallback = null) => {
  const byLowerCase = new Map(choices.map(name => [name.toLowerCase(), name]));
  return fromText(
    text => (text ? byLowerCase.get(text.toLowerCase()) ?? text : fallback),
    z.enum(choices, requiredOr(`must be one of: ${choices.join(', ')}`)),
  );
};

/** Blank gives null. */
export const optionalFlag = fromText(
  text =>
    FLAGS.has(text.toLowerCase()) ? FLAGS.get(text.toLowerCase()) : text,
  z.boolean('must be true or false').nullable(),
);

/** Blank gives false. */
export const flag = optionalFlag.transform(Boolean);

export const record = shape => z.object(shape, 'must be an object');

/** The part of a shape in which all of `keys` have one schema. */
export const sameFor = (keys, schema) =>
  Object.fromEntries(keys.map(key => [key, schema]));

/** A missing list is empty. One that is too long is refused unread. */
export const list = (element, max = MAX_LIST_LENGTH) =>
  z
    .preprocess(
      value => value ?? [],
      z
        .custom(Array.isArray, 'must be a list')
        .refine(
          values => values.length <= max,
          `must have at most ${formatNumber(max)} entries`,
        ),
    )
    .pipe(z.array(element));

export const requiredId = requiredText(MAX_ID_LENGTH);

/** Blank gives undefined. */
export const optionalId = fromText(
  text => text || undefined,
  textUpTo(MAX_ID_LENGTH).optional(),
);

/** Gives the date in UTC, or undefined when it is blank. */
export const optionalDate = fromText(
  text =>
    text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2') || undefined,
  z
    .union(
      [z.iso.datetime({offset: true, local: true}), z.iso.date()],
      'must be a date such as 2027-01-31T18:00:00Z',
    )
    .transform(text => new Date(text).toISOString())
    .optional(),
);
