import {childrenOf, textOf, textsOf} from 'formats/parseXml';
import {signed} from 'rules/wording';
import {joinNameless, withUseLimit} from './features';
import {labelled, paragraphs, plainToMarkdown} from './markdown';
import {commaList} from './statBlock';

const RESTS = new Map([
  ['SHORT', 'Recharges after a Short or Long Rest'],
  ['LONG', 'Recharges after a Long Rest'],
]);
const LEVELS = ['1st', '2nd', '3rd', '4th', '5th', '6th', '7th', '8th', '9th'];

const toUseLimit = code =>
  RESTS.get(code) ??
  code
    .replace(/^D6$/, 'Recharge 6')
    .replace(/^D(\d)$/, 'Recharge $1-6')
    .replace('/DAY', '/Day')
    .replace('/TURN', '/Turn')
    .replace('/SHORT', '/Short Rest')
    .replace('/LONG', '/Long Rest');

/** Spells out a roll such as "Bite|4|1d6+2", unless the text already does. */
const describeRoll = (roll, text) => {
  const [label, bonus = '', dice = ''] = roll
    .split('|')
    .map(part => part.trim());
  if (/\dd\d|to hit|attack roll:/i.test(text) || !dice) {
    return '';
  }
  return /^[+-]?\d+$/.test(bonus)
    ? `Attack: ${signed(Number(bonus))} to hit. Hit: ${dice} damage.`
    : labelled(label || 'Roll', dice);
};

const toFeature = element => {
  const text = plainToMarkdown(textOf(element, 'text', '\n'));
  const limit = toUseLimit(textOf(element, 'recharge').toUpperCase());
  const rolls = textsOf(element, 'attack').map(roll =>
    describeRoll(roll, text),
  );
  return {
    name: withUseLimit(textOf(element, 'name'), limit),
    text: paragraphs([text, ...rolls]),
    category: element.attributes.category,
  };
};

export const featuresOf = (monster, tag) =>
  joinNameless(childrenOf(monster, tag).map(toFeature));

/** Adds the monster's spells and slots that its features' text leaves out. */
export const withSpells = (monster, traits, actions) => {
  const said = [...traits, ...actions]
    .map(({text}) => text.toLowerCase())
    .join('\n');
  const saidWords = new Set(said.split(/\W+/));
  const spells = textOf(monster, 'spells')
    .split(',')
    .map(name => name.trim());
  const areListed = spells
    .flatMap(name => name.toLowerCase().split(/\W+/))
    .every(word => !word || saidWords.has(word));
  const counts = textOf(monster, 'slots').split(',').map(Number);
  const slots = LEVELS.map(
    (level, index) => counts[index] > 0 && `${level} level (${counts[index]})`,
  );
  const missing = paragraphs([
    !areListed && labelled('Spells', commaList(spells)),
    !/\d slots?\)|level slots?\)/.test(said) &&
      labelled('Slots', commaList(slots)),
  ]);
  if (!missing) {
    return traits;
  }
  const owner = traits.findLast(({name}) => /spellcasting/i.test(name));
  return owner
    ? traits.map(trait =>
        trait === owner
          ? {...trait, text: paragraphs([trait.text, missing])}
          : trait,
      )
    : [...traits, {name: 'Spellcasting', text: missing}];
};
