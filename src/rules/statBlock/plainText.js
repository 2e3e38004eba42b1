import {plainDashes} from '../dice';

/** One line of text, without Markdown emphasis or typographic dashes. */
export const plainText = text =>
  plainDashes(text)
    .replace(/[*_\\]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
