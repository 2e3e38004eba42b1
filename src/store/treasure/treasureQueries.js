/** An encounter's treasure. The id of an item that has been deleted is null. */
export const readTreasure = async (db, encounterId) => {
  const finds = await db.select(
    'treasure',
    'WHERE encounterId = ? ORDER BY rowid',
    [encounterId],
  );
  const items = await db.query(
    'SELECT id FROM items WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(finds.flatMap(({itemIds}) => itemIds))],
  );
  const existing = new Set(items.map(({id}) => id));
  return finds.map(find => ({
    ...find,
    itemIds: find.itemIds.map(id => (existing.has(id) ? id : null)),
  }));
};

export const treasureChange = (encounterId, treasure, newId) => ({
  table: 'treasure',
  put: [{...treasure, id: newId(), encounterId}],
});
