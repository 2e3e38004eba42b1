import {toOptions} from 'common/Choices/toOptions';
import FormInput from 'common/Form/FormInput';
import FormSelect from 'common/Form/FormSelect';
import FormSwitch from 'common/Form/FormSwitch';
import {ABILITIES} from 'rules/abilities';
import {CHALLENGE_RATINGS} from 'rules/challengeRating';
import {
  DEFAULT_SOURCE,
  FEATURE_LISTS,
  ITEM_TYPES,
  RARITIES,
  SIZES,
} from 'rules/entries';

const input = (name, label, props) => ({
  Control: FormInput,
  blank: '',
  name,
  label,
  ...props,
});
const example = (name, label, placeholder) =>
  input(name, label, {placeholder: `e.g. ${placeholder}`});
const number = (name, label, placeholder) =>
  input(name, label, {kind: 'number', placeholder});
const prose = (name, label) => input(name, label, {kind: 'prose'});
const toggle = (name, label) => ({
  Control: FormSwitch,
  blank: false,
  name,
  label,
});
const select = (name, label, values, blank = '') => ({
  Control: FormSelect,
  blank,
  name,
  label,
  options: toOptions(values),
});

const ability = name => number(name, name.toUpperCase(), '10');

const NAME = input('name', 'Name', {kind: 'name'});
const SOURCE = input('source', 'Source', {
  kind: 'name',
  placeholder: DEFAULT_SOURCE,
});

/** Each form as cards by title, a card as rows, and a row as fields. */
export const LAYOUTS = {
  monsters: {
    cards: {
      Essentials: [
        [NAME],
        [number('ac', 'AC'), number('hp', 'HP')],
        [select('cr', 'CR', CHALLENGE_RATINGS), number('xp', 'XP', 'From CR')],
      ],
      Creature: [
        [
          select('size', 'Size', SIZES, 'Medium'),
          example('type', 'Type', 'beast'),
        ],
        [input('subtype', 'Subtype'), input('alignment', 'Alignment')],
        [
          input('acNote', 'Armor'),
          input('hitDice', 'Hit dice', {
            kind: 'code',
            placeholder: 'e.g. 4d8+4',
          }),
        ],
        [example('speed', 'Speed', '30 ft., fly 60 ft.')],
        [SOURCE],
        [prose('description', 'Description')],
      ],
      Abilities: [
        ABILITIES.slice(0, 3).map(ability),
        ABILITIES.slice(3).map(ability),
        [example('saves', 'Saves', 'Dex +5, Con +3')],
        [example('skills', 'Skills', 'Stealth +6')],
        [example('senses', 'Senses', 'darkvision 60 ft.')],
        [input('languages', 'Languages')],
        [number('legendaryCount', 'Legendary actions a round')],
      ],
      Defences: [
        [example('vulnerabilities', 'Vulnerabilities', 'radiant')],
        [example('resistances', 'Resistances', 'cold, fire')],
        [example('immunities', 'Immunities', 'poison')],
        [example('conditionImmunities', 'Condition immunities', 'charmed')],
      ],
    },
    featureLists: FEATURE_LISTS,
  },
  spells: {
    cards: {
      Essentials: [
        [NAME],
        [number('level', 'Level', '0 to 9'), input('school', 'School')],
        [example('classes', 'Classes', 'Cleric, Wizard')],
        [SOURCE],
      ],
      Casting: [
        [example('castingTime', 'Casting time', '1 action')],
        [example('range', 'Range', '60 feet')],
        [example('components', 'Components', 'V, S')],
        [example('duration', 'Duration', 'Up to 1 minute')],
        [toggle('concentration', 'Concentration')],
        [toggle('ritual', 'Ritual')],
      ],
      Rules: [
        [prose('text', 'Text')],
        [prose('higherLevels', 'At higher levels')],
      ],
    },
    featureLists: [],
  },
  items: {
    cards: {
      Essentials: [
        [NAME],
        [select('type', 'Type', ITEM_TYPES)],
        [select('rarity', 'Rarity', RARITIES)],
        [toggle('attunement', 'Requires attunement')],
        [SOURCE],
      ],
      Rules: [[prose('text', 'Text')]],
    },
    featureLists: [],
  },
};
