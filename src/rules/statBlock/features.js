import {FEATURE_LISTS} from '../entries';
import {plainText} from './plainText';

const BRACKETED = / ?\(([^()]*)\)/g;
const RECHARGE = /^recharges?:? (?:on )?(?:a )?([1-6])(?: ?(?:-|or|to) ?6)?$/i;
const PER_DAY = /^([1-9]\d?)(?: ?\/ ?| per )day(?: each)?$/i;
const PER_REST =
  /^(?:([1-9]\d?)(?: ?\/ ?| per )|recharges? (?:after|on) (?:an? )?)(?:short |or |long ){0,3}rest$/i;
const LIMIT_IN_LAIR = /^or \d+\/day in lair$/i;

/** "3/Day" gives `{kind, max, rechargeOn}`, and other text gives null. */
export const limitOf = note => {
  const text = plainText(note);
  const recharge = text.match(RECHARGE);
  if (recharge) {
    return {kind: 'recharge', max: 1, rechargeOn: Number(recharge[1])};
  }
  const perDay = text.match(PER_DAY);
  if (perDay) {
    return {kind: 'day', max: Number(perDay[1]), rechargeOn: null};
  }
  const perRest = text.match(PER_REST);
  if (perRest) {
    return {kind: 'rest', max: Number(perRest[1] ?? 1), rechargeOn: null};
  }
  return null;
};

const isAboutLimit = note => limitOf(note) || LIMIT_IN_LAIR.test(note);

const notesIn = brackets => brackets.split(/[,;]/).map(note => note.trim());

const withoutLimit = name =>
  name.replace(BRACKETED, (whole, inside) => {
    const notes = notesIn(inside);
    const kept = notes.filter(note => !isAboutLimit(note));
    if (kept.length === notes.length) {
      return whole;
    }
    return kept.length > 0 ? ` (${kept.join(', ')})` : '';
  });

const limitIn = name =>
  [...name.matchAll(BRACKETED)]
    .flatMap(([, inside]) => notesIn(inside))
    .map(limitOf)
    .find(Boolean) ?? null;

/** Every feature as `{name, text, limit}`, the use limit taken out of the name. */
export const featuresOf = (monster, lists = FEATURE_LISTS) =>
  lists
    .flatMap(list => monster[list])
    .map(({name, text}) => ({
      name: withoutLimit(name).trim().replace(/\.$/, '') || name,
      text,
      limit: limitIn(name),
    }));
