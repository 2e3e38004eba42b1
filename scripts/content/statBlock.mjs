import {capitalize, repairMarkdown} from './markdown.mjs';

const SWARM = 'swarm of Tiny beasts';
const LEGENDARY_ACTIONS_A_ROUND = 3;
const COMMA_BEFORE_QUALIFIED_GROUP =
  /, (?=bludgeoning, piercing, and slashing from)/;

const withBonus = (name, bonus) =>
  `${capitalize(name)} ${bonus < 0 ? '' : '+'}${bonus}`;

const savesOf = json =>
  Object.entries(JSON.parse(json) ?? {})
    .map(([ability, bonus]) => withBonus(ability, bonus))
    .join(', ');

const skillsOf = json =>
  (JSON.parse(json) ?? [])
    .map(({name, bonus}) => withBonus(name, bonus))
    .join(', ');

const speedOf = json => {
  const {walk = '0 ft.', hover, ...others} = JSON.parse(json);
  const modes = Object.entries(others).map(([mode, distance]) =>
    mode === 'fly' && hover ? `fly ${distance} (hover)` : `${mode} ${distance}`,
  );
  return [walk, ...modes].join(', ');
};

const acNoteOf = armor =>
  (armor ?? '').toLowerCase().replace(/^shield, (.+)/, '$1, shield');

const defencesOf = list =>
  (list ?? '').replace(COMMA_BEFORE_QUALIFIED_GROUP, '; ');

const featuresOf = json =>
  (JSON.parse(json) ?? []).map(({name, description}) => ({
    name,
    text: repairMarkdown(description),
  }));

/** One of the source's monster rows, in the wording of a printed stat block. */
export const toStatBlock = row => ({
  name: row.name,
  cr: row.cr,
  xp: row.xp,
  size: row.size,
  type: row.type === SWARM ? 'beast' : row.type,
  subtype: row.type === SWARM ? SWARM : row.subtype ?? '',
  alignment: row.alignment,
  ac: row.ac,
  acNote: acNoteOf(row.ac_type),
  hp: row.hp,
  hitDice: row.hit_dice,
  speed: speedOf(row.speed),
  str: row.str,
  dex: row.dex,
  con: row.con,
  int: row.int,
  wis: row.wis,
  cha: row.cha,
  saves: savesOf(row.saving_throws),
  skills: skillsOf(row.skills),
  vulnerabilities: defencesOf(row.vulnerabilities),
  resistances: defencesOf(row.resistances),
  immunities: defencesOf(row.immunities),
  conditionImmunities: (row.condition_immunities ?? '').toLowerCase(),
  senses: row.senses ?? '',
  languages: row.languages ?? '',
  legendaryCount: row.legendary_actions ? LEGENDARY_ACTIONS_A_ROUND : 0,
  traits: featuresOf(row.traits),
  actions: featuresOf(row.actions),
  bonusActions: [],
  reactions: featuresOf(row.reactions),
  legendary: featuresOf(row.legendary_actions),
  description: '',
});
