import fc from 'fast-check';
import {CHALLENGE_RATINGS} from 'rules/challengeRating';
import {RARITIES} from 'rules/entries';
import {sortCombatants} from 'rules/initiative';
import {awardXp} from 'rules/xpAward';
import {fullLists} from './startWithFiles';

const AWKWARD_NAMES = [
  'Goblin 2',
  'Goblin 10',
  'O\'Rook "the Bold"',
  "'); DROP TABLE monsters; --",
  '**bold** _or_ [not](x) | <b>',
  '100% C:\\lair',
  '🐉 👩‍👩‍👧',
  'Дракон 竜 تنين',
  'null',
  '007',
];

const SAMPLE = fullLists();
const [FIGHT] = SAMPLE.encounters;

const name = fc.oneof(
  fc.constantFrom(...AWKWARD_NAMES),
  fc.string({unit: 'grapheme', maxLength: 5}).map(text => `"${text}"`),
);
const between = (min, max) => fc.integer({min, max});
const few = (shape, minLength = 0) =>
  fc.array(fc.record(shape), {minLength, maxLength: 4});

const CHARACTER = {
  name,
  level: between(1, 20),
  maxHp: fc.option(between(1, 9999)),
  ac: fc.option(between(0, 30)),
  dexMod: fc.option(between(-5, 10)),
};

const COMBATANT = {
  kind: fc.constantFrom('monster', 'player'),
  refId: fc.nat(),
  displayName: name,
  // Narrow ranges, so that ties are common.
  initiative: fc.option(between(-1, 1)),
  dexMod: between(0, 1),
  ac: CHARACTER.ac,
  maxHp: CHARACTER.maxHp,
  currentHp: between(0, 3),
  tempHp: between(0, 9999),
  xp: between(0, 155000),
  defeated: fc.boolean(),
  deathSuccesses: between(0, 3),
  deathFailures: between(0, 3),
  concentrationDcs: fc.array(between(10, 4999), {maxLength: 2}),
  uses: fc.constantFrom([], FIGHT.combatants[1].uses),
  effects: few({
    name,
    isCondition: fc.boolean(),
    roundsLeft: fc.option(between(0, 999)),
    countsAt: fc.constantFrom('start', 'end'),
    turnOfId: fc.nat(),
    casterId: fc.nat(),
    addedRound: between(0, 3),
    countedRound: between(0, 3),
  }),
};

const ENCOUNTER = {
  name,
  notes: fc.array(name).map(lines => lines.join('\n')),
  status: fc.constantFrom('active', 'draft', 'completed'),
  round: between(1, 3),
  turn: fc.nat(),
  partyId: fc.nat(),
  partyMembers: few({...CHARACTER, characterId: fc.nat()}),
  count: between(1, 50),
  combatants: few(COMBATANT, 1),
  treasure: few({gp: fc.nat(), gems: fc.array(name)}),
  fightLog: few({round: between(1, 3), label: name}),
};

/** The row that a drawn number stands for, or sometimes none. */
const pick = (rows, number) => rows[number % (rows.length + 1)];

const numbered = (rows, prefix, shared) =>
  rows.map((row, position) => ({
    ...shared,
    ...row,
    id: `${prefix}/${position}`,
    position,
    order: position,
  }));

const combatantRows = (encounter, members, monsters) =>
  numbered(
    encounter.status === 'draft' ? [] : encounter.combatants,
    `${encounter.id}/combatants`,
  ).map(row => ({
    ...row,
    currentHp: row.maxHp && Math.min(row.currentHp, row.maxHp),
    refId: pick(row.kind === 'player' ? members : monsters, row.refId)?.id,
  }));

const encounterChanges = (encounter, parties, monsters) => {
  const {id, status, count, turn} = encounter;
  const party = pick(parties, encounter.partyId);
  const members = numbered(encounter.partyMembers, `${id}/partyMembers`);
  const combatants = combatantRows(encounter, members, monsters);
  const round = status === 'draft' ? 1 : encounter.round;
  const place = turn % combatants.length;
  const tables = {
    encounters: [
      {
        ...encounter,
        round,
        partyId: party?.id,
        activeId:
          round > 1 || place > 0 ? sortCombatants(combatants)[place].id : null,
        lastAttack: status === 'active' ? FIGHT.lastAttack : null,
        xpAward: status === 'completed' ? awardXp(combatants) : null,
      },
    ],
    partyMembers: members.map(row => ({
      ...row,
      characterId: pick(party?.characters ?? [], row.characterId)?.id,
    })),
    encounterMonsters: numbered(
      [{id: 'srd-goblin'}, ...monsters].map(monster => ({
        monsterId: monster.id,
        count,
      })),
      id,
    ),
    combatants,
    effects: combatants
      .flatMap(owner =>
        numbered(owner.effects, owner.id, {
          ownerType: 'combatant',
          ownerId: owner.id,
        }),
      )
      .map(row => ({
        ...row,
        turnOfId: pick(combatants, row.turnOfId)?.id,
        casterId: pick(combatants, row.casterId)?.id,
      })),
    treasure: numbered(encounter.treasure, id, FIGHT.treasure[0]),
    fightLog: encounter.fightLog,
  };
  return Object.entries(tables).map(([table, rows]) => ({
    table,
    put: rows.map(row => ({...row, encounterId: id})),
  }));
};

/** Changes that fill a database with a user's records, linked in every way. */
export const arbitraryRows = fc
  .record({
    encounters: few(ENCOUNTER, 1),
    parties: few({name, characters: few(CHARACTER)}),
    monsters: few({
      name,
      source: name,
      cr: fc.constantFrom(...CHALLENGE_RATINGS),
      xp: between(0, 155000),
      actions: few({name, text: name}),
    }),
    spells: few({name, level: between(0, 9), ritual: fc.boolean(), text: name}),
    items: few({name, rarity: fc.constantFrom(...RARITIES), text: name}),
  })
  .map(drawn => {
    const rowsOf = kind =>
      numbered(drawn[kind], kind, {...SAMPLE[kind][0], isCustom: true});
    const parties = rowsOf('parties').map(party => ({
      ...party,
      characters: numbered(party.characters, party.id, {partyId: party.id}),
    }));
    return [
      ...['monsters', 'spells', 'items'].map(table => ({
        table,
        put: rowsOf(table),
      })),
      {table: 'parties', put: parties},
      {table: 'characters', put: parties.flatMap(party => party.characters)},
      ...rowsOf('encounters').flatMap(row =>
        encounterChanges(row, parties, rowsOf('monsters')),
      ),
    ];
  });
