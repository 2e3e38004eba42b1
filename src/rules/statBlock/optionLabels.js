import {ABILITIES} from '../abilities';
import {capitalize} from '../wording';

const MAX_LABEL_LENGTH = 24;

const USUAL_LABELS = [
  [/shillelagh/i, 'Shillelagh'],
  [/\b(?:two|both|2)[- ]hand|versatile/i, 'Two hands'],
  [/\bhalf\b.{0,20}(?:hit points|hp)|swarm is bloodied/i, 'Half HP'],
  [/\badvantage/i, 'Had advantage'],
  [/\bmove[ds]\b.{0,30}straight/i, 'Charge'],
  [/critical hit/i, 'Critical hit'],
];

const SAVE_ABILITY = new RegExp(
  `\\b(${ABILITIES.join('|')})[a-z]{0,9} sav(?:e|ing)`,
  'gi',
);

const shorten = text =>
  text.length > MAX_LABEL_LENGTH
    ? `${text.slice(0, MAX_LABEL_LENGTH - 1).replace(/ \S*$/, '')}…`
    : text;

/** "if used with two hands to make a melee attack" gives "Two hands". */
export const conditionLabel = condition => {
  const usual = USUAL_LABELS.find(([wording]) => wording.test(condition));
  if (usual) {
    return usual[1];
  }
  const [clause] = condition
    .replace(/^[ ,(-]+(?:and )?/, '')
    .split(/[,;()]| - | (?:plus|or) $/);
  const gist = clause
    .replace(/(?:the )?(?:target|creature) (?:is|was) |\bthe /gi, '')
    .trim();
  return shorten(capitalize(gist)) || 'Alternative';
};

const lastFound = (pattern, text) => [...text.matchAll(pattern)].at(-1)?.[1];

/** Names the last saving throw in the text: "DC 11 Con save". */
export const saveLabel = text => {
  const dc = lastFound(/\bDC ?(\d\d?)\b/gi, text);
  const ability = lastFound(SAVE_ABILITY, text);
  const words = [
    dc && `DC ${dc}`,
    ability && capitalize(ability.toLowerCase()),
  ];
  return `${words.filter(Boolean).join(' ') || 'Failed'} save`;
};
