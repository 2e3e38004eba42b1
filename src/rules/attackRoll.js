import {d20Plus, parseDice, rollDice} from './dice';

// Options of one group exclude each other.
const REPLACING_GROUP = 'replacing';

const doubled = ({terms, modifier}) => ({
  terms: terms.map(term => ({...term, count: term.count * 2})),
  modifier,
});

const rollPart = ({dice, flat, type}, isCritical, random) => {
  if (dice === null) {
    return {amount: flat, type, roll: null};
  }
  const parsed = isCritical ? doubled(parseDice(dice)) : parseDice(dice);
  const roll = rollDice(parsed, 'normal', random);
  return {amount: Math.max(0, roll.total), type, roll};
};

const amountsOf = parts => parts.map(({amount, type}) => ({amount, type}));

const damageRolls = (name, parts) =>
  parts
    .filter(({roll}) => roll)
    .map(({roll, type}) => ({
      ...roll,
      label: [name, type, 'damage'].filter(Boolean).join(' '),
    }));

const halved = damage =>
  damage.map(({amount, type}) => ({amount: Math.floor(amount / 2), type}));

const choicesFor = ({label, replaces, halvesOnSave}, damage, index) => {
  const group = replaces ? REPLACING_GROUP : `extra ${index}`;
  const choice = {label, replaces, isOn: false, damage, group};
  return halvesOnSave
    ? [choice, {...choice, label: 'Saved: half', damage: halved(damage)}]
    : [choice];
};

/**
 * Rolls one of attacksOf's attacks. `result` is `{name, mode, natural, toHit,
 * damage: [{amount, type}], options: [{label, replaces, isOn, damage, group}]}`,
 * and `rolls` are the labelled rolls to hit and of the certain damage.
 */
export const rollAttack = (attack, mode, random) => {
  const {name} = attack;
  const toHit = rollDice(d20Plus(attack.bonus), mode, random);
  const natural = toHit.dice.find(die => !die.isDropped).value;
  const isCritical = natural === 20;
  const certain = attack.damage.map(part => rollPart(part, isCritical, random));

  const rollOption = ({damage, replaces, doublesOnCrit}) =>
    damage.map((part, index) => {
      // Gripping a flaming sword in two hands doesn't roll its fire again.
      const isRolled =
        replaces && part.dice && part.dice === attack.damage[index]?.dice;
      const {amount} = isRolled
        ? certain[index]
        : rollPart(part, isCritical && doublesOnCrit, random);
      return {amount, type: part.type};
    });

  return {
    result: {
      name,
      mode: toHit.mode,
      natural,
      toHit: toHit.total,
      damage: amountsOf(certain),
      options: attack.options.flatMap((option, index) =>
        choicesFor(option, rollOption(option), index),
      ),
    },
    rolls: [{...toHit, label: `${name} to hit`}, ...damageRolls(name, certain)],
  };
};

/** Like rollAttack, for one of saveAttacksOf's. Its result has `save` and no roll to hit. */
export const rollSaveAttack = ({name, save, damage}, random) => {
  const parts = damage.map(part => rollPart(part, false, random));
  return {
    result: {name, save, damage: amountsOf(parts), options: []},
    rolls: damageRolls(name, parts),
  };
};

/** What a rolled attack deals with the options that are on: `[{amount, type}]`. */
export const attackDamage = result => {
  const chosen = result.options.filter(option => option.isOn);
  const base = chosen.find(option => option.replaces) ?? result;
  const extras = chosen.filter(option => !option.replaces);
  return [base, ...extras].flatMap(({damage}) => damage);
};

export const toggleAttackOption = (result, index) => {
  const toggled = result.options[index];
  const options = result.options.map(option =>
    option.group === toggled.group
      ? {...option, isOn: option === toggled && !option.isOn}
      : option,
  );
  return {...result, options};
};
