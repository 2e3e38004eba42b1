import {textOf} from 'formats/parseXml';
import {ABILITIES} from 'rules/abilities';
import {SIZES} from 'rules/entries';
import {capitalize} from 'rules/wording';
import {arrangeFeatures} from './features';
import {featuresOf, withSpells} from './fightClubFeatures';
import {labelled, paragraphs, plainToMarkdown} from './markdown';
import {
  readCreatureType,
  splitAtComma,
  toDefences,
  toHitDice,
  toLanguages,
  toNote,
  withPassivePerception,
} from './statBlock';

const ABILITY_NAME = new RegExp(`\\b(${ABILITIES.join('|')})[a-z]*`, 'gi');

/** "15 (hide)" gives ['15', ' (hide)']. */
const splitNumber = text => {
  const [number = text] = text.match(/^\d+(?:[.,]\d+)?(?![\dd])/) ?? [];
  return [number, text.slice(number.length)];
};

const isSource = ({name}) => name === 'Source';

// The format keeps these among the legendary actions, but they cost none.
const isOfLair = ({name, category}) =>
  category === 'lair' || /^(lair action|regional effect)/i.test(name);

export const toMonster = element => {
  const field = tag => textOf(element, tag);
  const [creatureType, book] = splitAtComma(field('type'));
  const [ac, acNote] = splitNumber(field('ac'));
  const [hp, hitDice] = splitNumber(field('hp'));
  const size = field('size');
  const traits = featuresOf(element, 'trait');
  const actions = featuresOf(element, 'action');
  const legendary = featuresOf(element, 'legendary');
  const lair = [...legendary.filter(isOfLair), ...featuresOf(element, 'lair')];
  return {
    source: book,
    ...readCreatureType(creatureType),
    size: SIZES.find(name => name[0] === size.toUpperCase()) ?? size,
    alignment: field('alignment'),
    ac,
    acNote: toNote(acNote),
    hp,
    hitDice: toHitDice(hitDice),
    speed: field('speed').replace(/^walk /i, ''),
    ...Object.fromEntries(ABILITIES.map(key => [key, field(key)])),
    saves: field('save').replace(ABILITY_NAME, (_, key) =>
      capitalize(key.toLowerCase()),
    ),
    skills: field('skill'),
    vulnerabilities: toDefences(field('vulnerable')),
    resistances: toDefences(field('resist')),
    immunities: toDefences(field('immune')),
    conditionImmunities: field('conditionimmune'),
    senses: withPassivePerception(field('senses'), field('passive')),
    languages: toLanguages(field('languages')),
    cr: field('cr'),
    ...arrangeFeatures({
      traits: withSpells(
        element,
        traits.filter(trait => !isSource(trait)),
        actions,
      ),
      actions,
      bonusActions: featuresOf(element, 'bonus'),
      reactions: featuresOf(element, 'reaction'),
      legendary: [
        ...legendary.filter(action => !isOfLair(action)),
        ...featuresOf(element, 'mythic'),
      ],
    }),
    description: paragraphs([
      ...lair.flatMap(({name, text}) => [`**${name}**`, text.trim()]),
      plainToMarkdown(textOf(element, 'description', '\n')),
      labelled('Initiative', field('init')),
      labelled('Environment', field('environment')),
      ...traits.filter(isSource).map(({text}) => `Source: ${text}`),
    ]),
  };
};
