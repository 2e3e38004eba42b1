import {z} from 'zod';
import {DEATH_SAVES} from 'rules/deathSaves';
import {MAX_EFFECT_ROUNDS, MAX_HIT_POINTS, MAX_INITIATIVE} from 'rules/limits';
import {line, MAX_ARMOR_CLASS, MAX_XP, requiredLine} from './entrySchemas';
import {
  choice,
  flag,
  list,
  numberOr,
  optionalFlag,
  optionalId,
  optionalNumber,
  record,
  wholeNumber,
} from './fields';

/** A bound for the numbers that the app counts up and sets no limit on. */
export const MAX_TALLY = 999999999999;

export const dexMod = optionalNumber(-20, 20);

const tally = wholeNumber(0, MAX_TALLY);
export const tallyOrZero = numberOr(0, 0, MAX_TALLY);

const effectSchema = record({
  name: requiredLine,
  isCondition: flag,
  roundsLeft: optionalNumber(0, MAX_EFFECT_ROUNDS),
  countsAt: choice(['start', 'end'], 'start'),
  turnOfId: optionalId,
  casterId: optionalId,
  addedRound: tallyOrZero,
  countedRound: tallyOrZero,
});

const limitedUseSchema = record({
  name: requiredLine,
  kind: choice(['legendary', 'recharge', 'day', 'rest']),
  max: tally,
  left: optionalNumber(0, MAX_TALLY),
  rechargeOn: optionalNumber(1, 6),
  rolledRound: tallyOrZero,
  refilled: tallyOrZero,
  isSpell: flag,
})
  .transform(use => ({...use, left: use.left ?? use.max}))
  .refine(use => use.left <= use.max, 'has more left than its max')
  .refine(use => use.kind !== 'recharge' || use.rechargeOn !== null, {
    path: ['rechargeOn'],
    error: 'is required',
  });

export const currentHpFits = z.refine(
  ({maxHp, currentHp}) =>
    currentHp === null || (maxHp !== null && currentHp <= maxHp),
  {path: ['currentHp'], error: 'must not be above maxHp'},
);

const withHealthDefaults = combatant => {
  const currentHp = combatant.currentHp ?? combatant.maxHp;
  const isSlain = combatant.kind === 'monster' && currentHp === 0;
  return {...combatant, currentHp, defeated: combatant.defeated ?? isSlain};
};

export const combatantSchema = record({
  id: optionalId,
  kind: choice(['monster', 'player']),
  refId: optionalId,
  displayName: requiredLine,
  initiative: optionalNumber(-MAX_INITIATIVE, MAX_INITIATIVE),
  dexMod: dexMod.transform(modifier => modifier ?? 0),
  ac: optionalNumber(0, MAX_ARMOR_CLASS),
  maxHp: optionalNumber(1, MAX_HIT_POINTS),
  currentHp: optionalNumber(0, MAX_HIT_POINTS),
  tempHp: numberOr(0, 0, MAX_HIT_POINTS),
  xp: optionalNumber(0, MAX_XP),
  defeated: optionalFlag,
  order: optionalNumber(0, MAX_TALLY),
  deathSuccesses: numberOr(0, 0, DEATH_SAVES),
  deathFailures: numberOr(0, 0, DEATH_SAVES),
  concentrationDcs: list(tally),
  uses: list(limitedUseSchema),
  effects: list(effectSchema),
})
  .check(currentHpFits)
  .transform(withHealthDefaults);

const damage = list(
  record({
    amount: tally,
    type: line.transform(type => type.toLowerCase() || null),
  }),
);

const rolledToHit = record({
  name: requiredLine,
  mode: choice(['normal', 'adv', 'dis'], 'normal'),
  natural: wholeNumber(1, 20),
  toHit: wholeNumber(-MAX_TALLY, MAX_TALLY),
  damage,
  options: list(
    record({label: line, replaces: flag, isOn: flag, damage, group: line}),
  ),
});

const rolledForSave = rolledToHit
  .pick({name: true, damage: true, options: true})
  .extend({save: requiredLine});

export const attackSchema = z.union(
  [rolledToHit, rolledForSave],
  'must be a rolled attack, or null',
);

export const xpAwardSchema = record({
  total: tally,
  players: tally,
  each: tally,
});
