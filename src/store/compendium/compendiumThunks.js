import Refusal from 'rules/Refusal';
import {databaseJob} from 'store/databaseJob';
import {
  findEntries,
  readEncountersUsing,
  readFilterValues,
  readSpellIds,
} from './compendiumQueries';

export const searchEntries = search =>
  databaseJob(({db}) => findEntries(db, search));

export const loadFilterValues = filter =>
  databaseJob(({db}) => readFilterValues(db, filter));

export const loadEntry = ({kind, id}) =>
  databaseJob(({db}) => db.get(kind, id));

export const loadSpellIds = names =>
  databaseJob(({db}) => readSpellIds(db, names));

/** The rules of the condition or the spell that an effect is named after, or null. */
export const loadEffectRules = ({name, isCondition}) =>
  databaseJob(async ({db}) => {
    const table = isCondition ? 'conditions' : 'spells';
    const [entry] = await db.select(table, 'WHERE name = ? LIMIT 1', [name]);
    return entry?.text ?? null;
  });

/** Creates an entry, or replaces a custom one, and gives its id. */
export const saveEntry = (kind, values) =>
  databaseJob(async ({db, now, newId}) => {
    const entry = {
      ...values,
      id: values.id ?? newId(),
      isCustom: true,
      updatedAt: now(),
    };
    await db.write([{table: kind, put: [entry]}]);
    return entry.id;
  });

/** The names of the encounters that keep a monster from being deleted. */
export const loadEncountersUsing = monsterId =>
  databaseJob(({db}) => readEncountersUsing(db, monsterId));

export const deleteEntry = ({kind, id}) =>
  databaseJob(async ({db}) => {
    // A monster that joined in mid-fight has no foreign key to hold it.
    if (kind === 'monsters' && (await readEncountersUsing(db, id)).length > 0) {
      throw new Refusal('An encounter uses this monster');
    }
    await db.write([{table: kind, remove: [id]}]);
  });
