const CHARACTER_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  position INTEGER NOT NULL,
  name TEXT NOT NULL,
  level INTEGER NOT NULL CHECK (level BETWEEN 1 AND 20),
  maxHp INTEGER,
  ac INTEGER,
  dexMod INTEGER`;

export default [
  `CREATE TABLE parties (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  )`,
  // A saved party's people. currentHp is NULL for one who is rested.
  `CREATE TABLE characters (${CHARACTER_COLUMNS},
    partyId TEXT NOT NULL REFERENCES parties ON DELETE CASCADE,
    currentHp INTEGER
  )`,
  'CREATE INDEX charactersByParty ON characters (partyId)',
  `CREATE TABLE encounters (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('draft', 'active', 'completed')),
    partyId TEXT REFERENCES parties ON DELETE SET NULL,
    round INTEGER NOT NULL,
    activeId TEXT,
    lastAttack JSON_TEXT,
    xpAward JSON_TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    notes TEXT NOT NULL
  )`,
  // One encounter's party. A member from a saved party names its character.
  `CREATE TABLE partyMembers (${CHARACTER_COLUMNS},
    encounterId TEXT NOT NULL REFERENCES encounters ON DELETE CASCADE,
    characterId TEXT REFERENCES characters ON DELETE SET NULL
  )`,
  'CREATE INDEX partyMembersByEncounter ON partyMembers (encounterId)',
  'CREATE INDEX partyMembersByCharacter ON partyMembers (characterId)',
  `CREATE TABLE encounterMonsters (
    id TEXT PRIMARY KEY NOT NULL,
    encounterId TEXT NOT NULL REFERENCES encounters ON DELETE CASCADE,
    position INTEGER NOT NULL,
    monsterId TEXT NOT NULL REFERENCES monsters,
    count INTEGER NOT NULL CHECK (count BETWEEN 1 AND 50)
  )`,
  'CREATE INDEX encounterMonstersByEncounter ON encounterMonsters (encounterId)',
  'CREATE INDEX encounterMonstersByMonster ON encounterMonsters (monsterId)',
];
