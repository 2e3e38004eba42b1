import {MAX_NAME_LENGTH} from 'rules/limits';
import {cutTo} from 'rules/wording';

/** A long title is shortened, since it shouldn't cost the whole book. */
export const toSource = title => cutTo(title, MAX_NAME_LENGTH).trim();

/** "Bog Book.xml" and its second download, "Bog Book (1).xml", are one book. */
export const sourceFromFileName = name =>
  toSource(
    name.replace(/(\.(json|xml|txt)){1,2}$/i, '').replace(/ ?\(\d\d?\)$/, ''),
  );

/** An id that is the same on every import, for a format that has none. */
export const idFromName = (tool, source, name) =>
  `${tool}:${source}:${name}`.toLowerCase();
