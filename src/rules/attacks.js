import {damageClauses} from './statBlock/damageClauses';
import {featuresOf} from './statBlock/features';
import {plainText} from './statBlock/plainText';
import {capitalize} from './wording';

// Far more than any hit's damage takes to say. It bounds the work on long text.
const MAX_HIT_TEXT_LENGTH = 1500;

// A bonus further in than this, with no "Hit:", is only mentioned in passing.
const MAX_OPENING_LENGTH = 120;

const BONUS =
  /([+-] ?\d\d?) to hit\b(?! with (?:its )?spell)|\b(?:attack(?: roll)?|to hit): ?([+-] ?\d\d?)\b/i;
const HIT = /\bhit ?: ?/i;
const REACH_AND_TARGETS =
  /^(?:[ ,.]|(?:reach|range) [\d/]+|ft\b|or\b|\w+ (?:target|creature)s?(?=[.,]))*/i;

const partsOf = clause => clause.mentions.map(mention => mention.part);

const certainParts = clauses =>
  clauses.filter(({role}) => role === 'certain').flatMap(partsOf);

// One amount stands in for the part of its own type, or else for the weapon's.
// Several amounts restate everything before them.
const replaceParts = (parts, replacements) => {
  if (replacements.length > 1) {
    return replacements;
  }
  const [{dice, flat, type}] = replacements;
  const replaced = parts.find(part => part.type === type) ?? parts[0];
  return parts.map(part =>
    part === replaced ? {dice, flat, type: type ?? part.type} : part,
  );
};

const typeChoices = ({part, otherTypes}, damage) =>
  otherTypes.map(type => ({
    label: capitalize(type),
    replaces: true,
    damage: damage.map(other => (other === part ? {...part, type} : other)),
    doublesOnCrit: true,
    halvesOnSave: false,
  }));

const optionsOf = (clause, index, clauses) => {
  const {role, mentions, ...option} = clause;
  switch (role) {
    case 'certain':
      return typeChoices(mentions[0], certainParts(clauses));
    case 'extra':
      return [{...option, replaces: false, damage: partsOf(clause)}];
    case 'alternative': {
      const damage = [
        ...replaceParts(certainParts(clauses.slice(0, index)), partsOf(clause)),
        ...certainParts(clauses.slice(index)),
      ];
      return [{...option, replaces: true, damage}];
    }
    default:
      return [];
  }
};

const hitTextOf = afterBonus => {
  const hit = afterBonus.match(HIT);
  const hitText = hit
    ? afterBonus.slice(hit.index + hit[0].length)
    : afterBonus.replace(REACH_AND_TARGETS, '');
  return hitText.slice(0, MAX_HIT_TEXT_LENGTH);
};

const readAttack = feature => {
  const text = plainText(feature.text);
  const bonus = text.match(BONUS);
  if (!bonus) {
    return null;
  }
  const afterBonus = text.slice(bonus.index + bonus[0].length);
  if (bonus.index > MAX_OPENING_LENGTH && !HIT.test(afterBonus)) {
    return null;
  }
  const clauses = damageClauses(hitTextOf(afterBonus));
  return {
    name: feature.name,
    bonus: Number((bonus[1] ?? bonus[2]).replace(' ', '')),
    damage: certainParts(clauses),
    options: clauses.flatMap(optionsOf),
  };
};

/**
 * A monster's attacks, read from its features' text, as `{name, bonus, damage,
 * options}`. `damage` is what every hit deals: `[{dice, flat, type}]`, where
 * `flat` counts when `dice` is null. An option is `{label, replaces, damage,
 * doublesOnCrit, halvesOnSave}`, and either replaces that damage or adds to it.
 */
export const attacksOf = monster =>
  featuresOf(monster).map(readAttack).filter(Boolean);
