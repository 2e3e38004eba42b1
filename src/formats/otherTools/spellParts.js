import {capitalize} from 'rules/wording';

const CONCENTRATION = /\(?concentration\)?[,;]?/i;
const HIGHER_LEVELS =
  /[*_]{0,3}At Higher Levels?(?:[.:][*_]{0,3}|[*_]{1,3}[.:])/;

/** "Concentration, up to 1 minute" gives "Up to 1 minute" and true. */
export const readDuration = text => ({
  duration: capitalize(text.replace(CONCENTRATION, '').trim()),
  concentration: CONCENTRATION.test(text),
});

export const splitHigherLevels = text => {
  const heading = text.match(HIGHER_LEVELS);
  return heading
    ? {
        text: text.slice(0, heading.index).trim(),
        higherLevels: text.slice(heading.index + heading[0].length),
      }
    : {text, higherLevels: ''};
};
