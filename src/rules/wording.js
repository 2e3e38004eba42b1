// Made once: on Hermes, toLocaleString builds a native formatter for every call.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** 1600 gives "1,600". */
export const formatNumber = number => NUMBER_FORMAT.format(number);

/** 2 gives "+2", and -1 gives "-1". */
export const signed = number => (number < 0 ? `${number}` : `+${number}`);

/** (1, 'round') gives "1 round", and (3, 'round') gives "3 rounds". */
export const countOf = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

export const capitalize = text => text.charAt(0).toUpperCase() + text.slice(1);

/** ['a', 'b', 'c'] gives "a, b and c". */
export const listOf = names =>
  names.length > 1
    ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`
    : names.join('');

/** Joins the parts that are present: "Level 3 · AC 15". */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

const HALF_AN_EMOJI = /[\ud800-\udbff]$/;

export const cutTo = (text, length) =>
  text.slice(0, length).replace(HALF_AN_EMOJI, '');
