import {z} from 'zod';
import {line, rulesText} from 'formats/entrySchemas';
import {list, optionalNumber, record, sameFor} from 'formats/fields';
import {embeddedJson} from './embeddedJson';
import {arrangeFeatures} from './features';
import {labelled, paragraphs, tidyMarkdown} from './markdown';
import {
  bonusList,
  commaList,
  readCreatureType,
  toDefences,
  toHitDice,
  toLanguages,
  toNote,
} from './statBlock';

const SCORES = [
  'strength',
  'dexterity',
  'constitution',
  'intelligence',
  'wisdom',
  'charisma',
];
const abilityOf = score => score.slice(0, 3);

const bonus = optionalNumber(-99, 99);

const mapOf = value =>
  embeddedJson(
    z.record(z.string(), value, 'must be an object').nullish(),
  ).transform(map => map ?? {});

const features = embeddedJson(
  list(
    record({name: line, desc: rulesText}).transform(({name, desc}) => ({
      name,
      text: tidyMarkdown(desc),
    })),
  ),
);

export const MONSTER_FIELDS = {
  ...sameFor(SCORES, line),
  ...sameFor(
    SCORES.map(score => `${score}_save`),
    bonus,
  ),
  ...sameFor(['size', 'type', 'subtype', 'alignment'], line),
  ...sameFor(['armor_class', 'armor_desc', 'hit_points', 'hit_dice'], line),
  ...sameFor(['senses', 'languages', 'challenge_rating', 'cr'], line),
  damage_vulnerabilities: line,
  damage_resistances: line,
  damage_immunities: line,
  condition_immunities: line,
  perception: bonus,
  speed: mapOf(line),
  skills: mapOf(bonus),
  special_abilities: features,
  actions: features,
  bonus_actions: features,
  reactions: features,
  legendary_actions: features,
  legendary_desc: rulesText,
  environments: embeddedJson(list(line)),
};

const inFeet = distance =>
  /^\d+$/.test(distance) ? `${distance} ft.` : distance;

const speedOf = ({walk, hover, notes, ...modes}) => {
  const others = Object.entries(modes)
    .filter(([, distance]) => distance && distance !== '0')
    .map(([mode, distance]) => {
      const hovers = mode === 'fly' && hover === 'true';
      return `${mode} ${inFeet(distance)}${hovers ? ' (hover)' : ''}`;
    });
  const speed = commaList([walk && inFeet(walk), ...others]);
  return notes ? `${speed} (${toNote(notes)})` : speed;
};

const skillsOf = ({skills, perception}) => {
  const listed = bonusList(Object.entries(skills));
  return listed.includes('Perception')
    ? listed
    : commaList([listed, bonusList([['perception', perception]])]);
};

export const toMonster = monster => {
  const {type, subtype} = readCreatureType(monster.type);
  // Level Up's books have one size more than the rules that we follow.
  const isTitanic = /^titanic$/i.test(monster.size);
  return {
    size: isTitanic ? 'Gargantuan' : monster.size,
    type,
    subtype: commaList([subtype, monster.subtype, isTitanic && 'Titanic']),
    alignment: monster.alignment,
    ac: monster.armor_class,
    acNote: toNote(monster.armor_desc),
    hp: monster.hit_points,
    hitDice: toHitDice(monster.hit_dice),
    speed: speedOf(monster.speed),
    ...Object.fromEntries(
      SCORES.map(score => [abilityOf(score), monster[score]]),
    ),
    saves: bonusList(
      SCORES.map(score => [abilityOf(score), monster[`${score}_save`]]),
    ),
    skills: skillsOf(monster),
    vulnerabilities: toDefences(monster.damage_vulnerabilities),
    resistances: toDefences(monster.damage_resistances),
    immunities: toDefences(monster.damage_immunities),
    conditionImmunities: monster.condition_immunities,
    senses: monster.senses,
    languages: toLanguages(monster.languages),
    cr: monster.challenge_rating || monster.cr,
    ...arrangeFeatures({
      traits: monster.special_abilities,
      actions: monster.actions,
      bonusActions: monster.bonus_actions,
      reactions: monster.reactions,
      legendary: [
        {name: 'Legendary Actions', text: tidyMarkdown(monster.legendary_desc)},
        ...monster.legendary_actions,
      ],
    }),
    description: paragraphs([
      monster.desc,
      labelled('Environment', commaList(monster.environments)),
    ]),
  };
};
