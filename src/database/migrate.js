import Refusal from 'rules/Refusal';
import combat from './version1/combat';
import compendium from './version1/compendium';
import encounters from './version1/encounters';
import settings from './version1/settings';
import tools from './version1/tools';

// Entry n takes a database from version n to version n + 1.
const MIGRATIONS = [
  [...compendium, ...encounters, ...combat, ...tools, ...settings],
];

/** Brings the schema up to date in one transaction. */
export const migrate = async db => {
  const [{user_version: version}] = await db.query('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new Refusal(
      'Your data was saved by a newer version of Emberturn. Update the app to open it.',
    );
  }
  if (version < MIGRATIONS.length) {
    const statements = [
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${MIGRATIONS.length}`,
    ];
    await db.write(statements.map(sql => ({sql})));
  }
};
