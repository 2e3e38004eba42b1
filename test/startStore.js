import {createDatabase} from 'database/index';
import {startApp} from 'store/actions';
import {createStore} from 'store/index';
import {createTestServices} from './services';

/** The app without its screens. `write(changes)` sets rows up directly. */
export const startStore = async (services = createTestServices()) => {
  const database = createDatabase(services.database);
  const store = createStore({...services, database});
  await store.dispatch(startApp());
  const write = changes => database.run(db => db.write(changes));
  return {...store, services, write};
};
