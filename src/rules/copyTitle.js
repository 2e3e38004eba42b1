import {MAX_NAME_LENGTH} from './limits';
import {cutTo} from './wording';

const SUFFIX = ' (copy)';

/** The name of a duplicate, shortened to stay within the limit. */
export const copyTitle = name =>
  cutTo(name, MAX_NAME_LENGTH - SUFFIX.length) + SUFFIX;
