const ENTRY_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  searchName TEXT NOT NULL,
  source TEXT NOT NULL,
  isCustom BOOLEAN NOT NULL,
  updatedAt TEXT NOT NULL`;

// Only seeding, which writes isCustom = 0, may touch a bundled row.
const readOnlyTriggers = table => [
  `CREATE TRIGGER ${table}KeepBundled BEFORE DELETE ON ${table}
    WHEN NOT OLD.isCustom
    BEGIN SELECT RAISE(ABORT, 'Bundled entries are read-only'); END`,
  `CREATE TRIGGER ${table}GuardBundled BEFORE UPDATE ON ${table}
    WHEN NOT OLD.isCustom AND NEW.isCustom
    BEGIN SELECT RAISE(ABORT, 'Bundled entries are read-only'); END`,
];

export default [
  `CREATE TABLE monsters (${ENTRY_COLUMNS},
    cr TEXT NOT NULL,
    crValue REAL NOT NULL,
    xp INTEGER NOT NULL,
    size TEXT NOT NULL,
    type TEXT NOT NULL,
    subtype TEXT NOT NULL,
    alignment TEXT NOT NULL,
    ac INTEGER NOT NULL,
    acNote TEXT NOT NULL,
    hp INTEGER NOT NULL,
    hitDice TEXT NOT NULL,
    speed TEXT NOT NULL,
    str INTEGER NOT NULL,
    dex INTEGER NOT NULL,
    con INTEGER NOT NULL,
    int INTEGER NOT NULL,
    wis INTEGER NOT NULL,
    cha INTEGER NOT NULL,
    saves TEXT NOT NULL,
    skills TEXT NOT NULL,
    vulnerabilities TEXT NOT NULL,
    resistances TEXT NOT NULL,
    immunities TEXT NOT NULL,
    conditionImmunities TEXT NOT NULL,
    senses TEXT NOT NULL,
    languages TEXT NOT NULL,
    legendaryCount INTEGER NOT NULL,
    traits JSON_TEXT NOT NULL,
    actions JSON_TEXT NOT NULL,
    bonusActions JSON_TEXT NOT NULL,
    reactions JSON_TEXT NOT NULL,
    legendary JSON_TEXT NOT NULL,
    description TEXT NOT NULL
  )`,
  `CREATE TABLE spells (${ENTRY_COLUMNS},
    level INTEGER NOT NULL,
    school TEXT NOT NULL,
    classes JSON_TEXT NOT NULL,
    concentration BOOLEAN NOT NULL,
    ritual BOOLEAN NOT NULL,
    castingTime TEXT NOT NULL,
    "range" TEXT NOT NULL,
    components TEXT NOT NULL,
    duration TEXT NOT NULL,
    text TEXT NOT NULL,
    higherLevels TEXT NOT NULL
  )`,
  `CREATE TABLE items (${ENTRY_COLUMNS},
    type TEXT NOT NULL,
    rarity TEXT NOT NULL,
    attunement BOOLEAN NOT NULL,
    text TEXT NOT NULL
  )`,
  // These hold all that a list shows, so a search never reads rules text.
  `CREATE INDEX monsterSummaries ON monsters
    (searchName, source, crValue, type, subtype, size, cr, xp, name, id)`,
  `CREATE INDEX spellSummaries ON spells
    (searchName, source, level, classes, school, duration, concentration, name, id)`,
  `CREATE INDEX itemSummaries ON items
    (searchName, source, type, rarity, name, id)`,
  ...['monsters', 'spells', 'items'].flatMap(readOnlyTriggers),
  `CREATE TABLE conditions (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    text TEXT NOT NULL
  )`,
  `CREATE TABLE bundledContent (
    id TEXT PRIMARY KEY NOT NULL,
    version TEXT NOT NULL
  )`,
];
