import {MAX_NAME_LENGTH} from './limits';

const SUFFIX = ' (copy)';
const HALF_AN_EMOJI = /[\ud800-\udbff]$/;

/** The name of a duplicate, shortened to stay within the limit. */
export const copyTitle = name =>
  name.slice(0, MAX_NAME_LENGTH - SUFFIX.length).replace(HALF_AN_EMOJI, '') +
  SUFFIX;
