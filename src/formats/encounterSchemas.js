import {
  MAX_COMBATANTS,
  MAX_HIT_POINTS,
  MAX_LEVEL,
  MAX_MONSTER_COUNT,
  MAX_NAME_LENGTH,
} from 'rules/limits';
import {COINS, CR_BANDS, TREASURE_KINDS} from 'rules/treasure';
import {line, MAX_ARMOR_CLASS, requiredLine} from './entrySchemas';
import {
  choice,
  fromText,
  list,
  numberOr,
  optionalDate,
  optionalId,
  optionalNumber,
  optionalText,
  record,
  requiredId,
  requiredText,
  sameFor,
  wholeNumber,
} from './fields';
import {
  attackSchema,
  combatantSchema,
  currentHpFits,
  dexMod,
  MAX_TALLY,
  tallyOrZero,
  xpAwardSchema,
} from './fightSchemas';

export const memberSchema = record({
  name: requiredText(MAX_NAME_LENGTH),
  level: wholeNumber(1, MAX_LEVEL),
  maxHp: optionalNumber(1, MAX_HIT_POINTS),
  ac: optionalNumber(0, MAX_ARMOR_CLASS),
  dexMod,
});

const characterSchema = memberSchema
  .extend({id: optionalId, currentHp: optionalNumber(0, MAX_HIT_POINTS)})
  .check(currentHpFits);

export const partySchema = record({
  name: requiredText(MAX_NAME_LENGTH),
  id: optionalId,
  updatedAt: optionalDate,
  characters: list(characterSchema, MAX_COMBATANTS),
});

const treasureSchema = record({
  kind: choice(TREASURE_KINDS),
  crBand: fromText(text => text.replace('–', '-'), choice(CR_BANDS)),
  ...sameFor(COINS, tallyOrZero),
  gems: list(requiredLine),
  art: list(requiredLine),
  itemIds: list(requiredId),
  itemNames: list(line),
}).refine(
  ({itemIds, itemNames}) => itemNames.length <= itemIds.length,
  'has more itemNames than itemIds',
);

/** A monster listed twice is one entry, as it is in the editor. */
const mergeRepeats = entries => {
  const counts = new Map();
  for (const {monsterId, count} of entries) {
    counts.set(monsterId, (counts.get(monsterId) ?? 0) + count);
  }
  return [...counts].map(([monsterId, count]) => ({monsterId, count}));
};

const monsterEntries = list(
  record({monsterId: requiredId, count: numberOr(1, 1, MAX_MONSTER_COUNT)}),
)
  .transform(mergeRepeats)
  .refine(
    entries => entries.every(({count}) => count <= MAX_MONSTER_COUNT),
    `must have at most ${MAX_MONSTER_COUNT} of each monster`,
  );

const round = numberOr(1, 1, MAX_TALLY);

export const encounterSchema = record({
  name: requiredText(MAX_NAME_LENGTH),
  id: optionalId,
  status: fromText(
    text => text || null,
    choice(['draft', 'active', 'completed']).nullable(),
  ),
  notes: optionalText(Infinity),
  partyId: optionalId,
  round,
  currentTurnIndex: numberOr(0, 0, MAX_COMBATANTS - 1),
  lastAttack: attackSchema.nullable().default(null),
  xpAward: xpAwardSchema.nullable().default(null),
  createdAt: optionalDate,
  updatedAt: optionalDate,
  party: list(
    memberSchema.extend({id: optionalId, characterId: optionalId}),
    MAX_COMBATANTS,
  ),
  monsters: monsterEntries,
  combatants: list(combatantSchema, MAX_COMBATANTS),
  treasure: list(treasureSchema),
  log: list(record({round, label: requiredText(Infinity)})),
})
  .transform(encounter => ({
    ...encounter,
    status:
      encounter.status ?? (encounter.combatants.length ? 'active' : 'draft'),
  }))
  .refine(({status, combatants}) => status !== 'draft' || !combatants.length, {
    path: ['combatants'],
    error: 'must be empty in a draft',
  })
  .refine(
    ({currentTurnIndex, combatants}) =>
      currentTurnIndex < combatants.length || !combatants.length,
    {path: ['currentTurnIndex'], error: 'is past the last combatant'},
  );
