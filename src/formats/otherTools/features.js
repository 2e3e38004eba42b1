import {FEATURE_LISTS} from 'rules/entries';

const USE_LIMIT = /recharge|\d ?\/ ?[a-z]/i;
const BONUS_ACTION = / ?\(bonus action\)/i;
const LEGENDARY_COUNT =
  /can take (\d+|one|two|three|four|five) legendary action|^legendary actions? (?:\(|uses: )(\d+)/im;
const NUMBER_WORDS = {one: 1, two: 2, three: 3, four: 4, five: 5};
const USUAL_LEGENDARY_SENTENCE =
  /can take \w+ legendary action|only one (legendary action|option)|spent legendary action/i;

/** A fight counts a feature's uses by the limit in its name. */
export const withUseLimit = (name, limit) =>
  name && limit && !USE_LIMIT.test(name) ? `${name} (${limit})` : name;

/** A feature without a name goes on from the one before it. */
export const joinNameless = features => {
  const joined = [];
  for (const feature of features) {
    const last = joined.at(-1);
    if (feature.name || (feature.text && !last)) {
      joined.push({
        ...feature,
        name: feature.name.replace(/\.$/, '') || 'Note',
      });
    } else if (feature.text) {
      last.text += `\n\n${feature.text}`;
    }
  }
  return joined;
};

const isLegendaryIntro = ({name, text}) =>
  /^legendary actions?\b/i.test(name) ||
  LEGENDARY_COUNT.test(`${name}\n${text}`);

const legendaryCountIn = intros => {
  const wording = intros.flatMap(({name, text}) => [name, text]).join('\n');
  const [, inSentence, inHeading] = wording.match(LEGENDARY_COUNT) ?? [];
  const count = inSentence?.toLowerCase() ?? inHeading;
  return NUMBER_WORDS[count] ?? count;
};

const saysMoreThanUsual = ({text}) =>
  text
    .split('.')
    .some(
      sentence => sentence.trim() && !USUAL_LEGENDARY_SENTENCE.test(sentence),
    );

/**
 * Takes a monster's five lists of `{name, text}` and gives them back with
 * `legendaryCount`. The paragraph that introduces legendary actions is no
 * action: it gives the count, and becomes a trait if it has a rule of its own.
 */
export const arrangeFeatures = lists => {
  const [traits, actions, bonusActions, reactions, legendary] =
    FEATURE_LISTS.map(key => joinNameless(lists[key]));
  const isBonusAction = ({name}) => BONUS_ACTION.test(name);
  const intros = legendary.filter(isLegendaryIntro);
  return {
    traits: [...traits, ...intros.filter(saysMoreThanUsual)],
    actions: actions.filter(action => !isBonusAction(action)),
    bonusActions: [...bonusActions, ...actions.filter(isBonusAction)].map(
      ({name, text}) => ({name: name.replace(BONUS_ACTION, ''), text}),
    ),
    reactions,
    legendary: legendary.filter(action => !isLegendaryIntro(action)),
    legendaryCount: legendaryCountIn(intros),
  };
};
