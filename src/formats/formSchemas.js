import {MAX_EFFECT_ROUNDS, MAX_NAME_LENGTH} from 'rules/limits';
import {memberSchema} from './encounterSchemas';
import {MAX_XP, rulesText} from './entrySchemas';
import {choice, optionalNumber, record, requiredText} from './fields';

const name = requiredText(MAX_NAME_LENGTH);
const {maxHp, ac, dexMod} = memberSchema.shape;

export const nameForm = record({name});

export const notesForm = record({notes: rulesText});

export const trackerForm = record({displayName: name, maxHp});

export const combatantForm = record({
  kind: choice(['monster', 'player']),
  displayName: name,
  maxHp,
  ac,
  dexMod: dexMod.transform(modifier => modifier ?? 0),
  xp: optionalNumber(0, MAX_XP).transform(xp => xp ?? 0),
}).refine(
  combatant => combatant.kind === 'player' || combatant.maxHp !== null,
  {
    path: ['maxHp'],
    error: 'is required',
  },
);

export const effectForm = record({
  name,
  rounds: optionalNumber(1, MAX_EFFECT_ROUNDS),
});
