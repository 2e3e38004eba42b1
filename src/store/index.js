import {configureStore} from '@reduxjs/toolkit';
import reducer from './reducers';

/** Thunks receive `services` as their third argument. */
export const createStore = services =>
  configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both walk the whole state on each action, which stalls a big fight.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
