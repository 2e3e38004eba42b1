/** What an import has to know of the rows on this phone: a Map by id, by table. */
export const readStored = async db => {
  const byId = async sql =>
    new Map((await db.query(sql)).map(row => [row.id, row]));
  return {
    encounters: await byId('SELECT id FROM encounters'),
    parties: await byId('SELECT id FROM parties'),
    characters: await byId('SELECT id, partyId FROM characters'),
    monsters: await byId(
      'SELECT id, NOT isCustom AS isBundled, xp FROM monsters',
    ),
    spells: await byId('SELECT id, NOT isCustom AS isBundled FROM spells'),
    items: await byId('SELECT id, NOT isCustom AS isBundled, name FROM items'),
  };
};
