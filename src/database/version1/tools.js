export default [
  `CREATE TABLE diceRolls (
    id TEXT PRIMARY KEY NOT NULL,
    label TEXT NOT NULL,
    expression TEXT NOT NULL,
    dice JSON_TEXT NOT NULL,
    modifier INTEGER NOT NULL,
    total INTEGER NOT NULL,
    mode TEXT NOT NULL CHECK (mode IN ('normal', 'adv', 'dis')),
    at TEXT NOT NULL
  )`,
  `CREATE TABLE favoriteNames (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    ancestry TEXT NOT NULL,
    UNIQUE (name, ancestry)
  )`,
  // itemNames runs beside itemIds, so that a deleted item keeps its name.
  `CREATE TABLE treasure (
    id TEXT PRIMARY KEY NOT NULL,
    encounterId TEXT NOT NULL REFERENCES encounters ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('individual', 'hoard')),
    crBand TEXT NOT NULL,
    cp INTEGER NOT NULL,
    sp INTEGER NOT NULL,
    ep INTEGER NOT NULL,
    gp INTEGER NOT NULL,
    pp INTEGER NOT NULL,
    gems JSON_TEXT NOT NULL,
    art JSON_TEXT NOT NULL,
    itemIds JSON_TEXT NOT NULL,
    itemNames JSON_TEXT NOT NULL
  )`,
  'CREATE INDEX treasureByEncounter ON treasure (encounterId)',
];
