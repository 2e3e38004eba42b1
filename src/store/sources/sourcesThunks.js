import {databaseJob} from 'store/databaseJob';
import {
  countEntries,
  readSources,
  readUsedMonsters,
  sourceRemoval,
} from './sourcesQueries';

export const loadSources = () => databaseJob(({db}) => readSources(db));

export const removeSource = source =>
  databaseJob(async ({db}) => {
    const total = await countEntries(db, source);
    const kept = await readUsedMonsters(db, source);
    await db.write(sourceRemoval(source));
    return {removed: total - kept.length, kept};
  });
