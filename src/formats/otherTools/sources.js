import {MAX_NAME_LENGTH} from 'rules/limits';

const HALF_AN_EMOJI = /[\ud800-\udbff]$/;

/** A long title is shortened, since it shouldn't cost the whole book. */
export const toSource = title =>
  title.slice(0, MAX_NAME_LENGTH).replace(HALF_AN_EMOJI, '').trim();

/** "Bog Book.xml" and its second download, "Bog Book (1).xml", are one book. */
export const sourceFromFileName = name =>
  toSource(
    name.replace(/(\.(json|xml|txt)){1,2}$/i, '').replace(/ ?\(\d\d?\)$/, ''),
  );

/** An id that is the same on every import, for a format that has none. */
export const idFromName = (tool, source, name) =>
  `${tool}:${source}:${name}`.toLowerCase();
