const HEALTH_COLUMNS = `
  maxHp INTEGER,
  currentHp INTEGER CHECK (currentHp BETWEEN 0 AND maxHp),
  tempHp INTEGER NOT NULL,
  deathSuccesses INTEGER NOT NULL,
  deathFailures INTEGER NOT NULL,
  concentrationDcs JSON_TEXT NOT NULL`;

export default [
  // refId is a monster's id or a party member's, or NULL for a quick combatant.
  `CREATE TABLE combatants (
    id TEXT PRIMARY KEY NOT NULL,
    encounterId TEXT NOT NULL REFERENCES encounters ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('monster', 'player')),
    refId TEXT,
    displayName TEXT NOT NULL,
    initiative INTEGER,
    dexMod INTEGER NOT NULL,
    ac INTEGER,
    xp INTEGER NOT NULL,
    defeated BOOLEAN NOT NULL,
    "order" INTEGER NOT NULL,
    uses JSON_TEXT NOT NULL,
    ${HEALTH_COLUMNS}
  )`,
  'CREATE INDEX combatantsByEncounter ON combatants (encounterId)',
  'CREATE INDEX combatantsByRef ON combatants (refId)',
  // encounterId is NULL for the Player Tracker's effects.
  `CREATE TABLE effects (
    id TEXT PRIMARY KEY NOT NULL,
    encounterId TEXT REFERENCES encounters ON DELETE CASCADE,
    ownerType TEXT NOT NULL CHECK (ownerType IN ('combatant', 'playerTracker')),
    ownerId TEXT NOT NULL,
    position INTEGER NOT NULL,
    name TEXT NOT NULL,
    isCondition BOOLEAN NOT NULL,
    roundsLeft INTEGER,
    countsAt TEXT NOT NULL CHECK (countsAt IN ('start', 'end')),
    turnOfId TEXT,
    casterId TEXT,
    addedRound INTEGER NOT NULL,
    countedRound INTEGER NOT NULL
  )`,
  'CREATE INDEX effectsByEncounter ON effects (encounterId)',
  // undo holds the changes that take the action back. An imported line has none.
  `CREATE TABLE fightLog (
    id INTEGER PRIMARY KEY,
    encounterId TEXT NOT NULL REFERENCES encounters ON DELETE CASCADE,
    round INTEGER NOT NULL,
    label TEXT NOT NULL,
    undo JSON_TEXT
  )`,
  'CREATE INDEX fightLogByEncounter ON fightLog (encounterId)',
  `CREATE TABLE playerTracker (
    id TEXT PRIMARY KEY NOT NULL,
    characterName TEXT NOT NULL,
    round INTEGER NOT NULL,
    ${HEALTH_COLUMNS}
  )`,
];
