import manifest from 'assets/content/manifest.json';

// Loaded on demand, so that only a launch that seeds pays for parsing them.
const CONTENT = {
  monsters: () => import('assets/content/monsters.json'),
  spells: () => import('assets/content/spells.json'),
  items: () => import('assets/content/items.json'),
  conditions: () => import('assets/content/conditions.json'),
};

/**
 * Writes the bundled content by its stable ids, unless this version of it is
 * already there. The version is part of the same transaction, so a launch that
 * was interrupted starts over.
 */
export const seed = async db => {
  const [seeded] = await db.select('bundledContent');
  if (seeded?.version === manifest.version) {
    return;
  }
  const entries = await Promise.all(
    Object.entries(CONTENT).map(async ([table, load]) => ({
      table,
      put: (await load()).default,
    })),
  );
  await db.write([
    ...entries,
    {table: 'bundledContent', put: [{id: 'srd', version: manifest.version}]},
  ]);
};
