import { configureStore } from '@reduxjs/toolkit';
import { createDatabase } from '../database/database';
import { draftReducer } from './slices/draftSlice';
import { historyReducer } from './slices/historySlice';
import { libraryReducer } from './slices/librarySlice';
import { profilesReducer } from './slices/profilesSlice';
import { proposalsReducer } from './slices/proposalsSlice';
import { settingsReducer } from './slices/settingsSlice';
import { startupReducer } from './slices/startupSlice';

/** Thunks receive `services`, plus the `database` built on its driver, as their extra argument. */
export function createStore(services) {
  const database = createDatabase(services.databaseDriver);

  return configureStore({
    reducer: {
      draft: draftReducer,
      history: historyReducer,
      library: libraryReducer,
      profiles: profilesReducer,
      proposals: proposalsReducer,
      settings: settingsReducer,
      startup: startupReducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, database } },
        // Both checks walk the whole state on every action, which stalls typing with a large history.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
