import {damageMentions} from './statBlock/damageMentions';
import {featuresOf} from './statBlock/features';
import {plainText} from './statBlock/plainText';
import {capitalize} from './wording';

// Only the usual wording, in which a save halves the damage and nothing else decides it.
const SAVE_FOR_HALF =
  /DC (\d\d?) (str|dex|con|int|wis|cha)[a-z]* saving throw, taking ([^.]{1,120}?) on a (?:failed save|failure),? or half/i;
const ATTACK_ROLL = /to hit|attack roll:/i;

const readSaveAttack = ({name, text}) => {
  const [, dc, ability, damageText] =
    plainText(text).match(SAVE_FOR_HALF) ?? [];
  if (!dc || ATTACK_ROLL.test(text) || damageText.includes(' or ')) {
    return null;
  }
  const damage = damageMentions(damageText).map(({part}) => part);
  return damage.length > 0
    ? {name, save: `DC ${dc} ${capitalize(ability)}`, damage}
    : null;
};

/** Breaths and the like, as `{name, save, damage}`: actions that a save halves. */
export const saveAttacksOf = monster =>
  featuresOf(monster, ['actions', 'bonusActions'])
    .map(readSaveAttack)
    .filter(Boolean);
