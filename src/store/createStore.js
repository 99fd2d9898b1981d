import { configureStore } from '@reduxjs/toolkit';
import { accountReducer } from './accountSlice';
import { connectivityReducer } from './connectivitySlice';
import { draftsReducer } from './draftsSlice';
import { formsReducer } from './formsSlice';
import { liveSessionsReducer } from './liveSessionsSlice';
import { preferencesReducer } from './preferencesSlice';
import { receiptsReducer } from './receiptsSlice';
import { submissionsReducer } from './submissionsSlice';
import { uploadsReducer } from './uploadsSlice';

// The development checks would otherwise warn whenever a busy machine makes them slow.
const CHECK_OPTIONS = { warnAfter: Infinity };

export function createStore() {
  return configureStore({
    reducer: {
      account: accountReducer,
      connectivity: connectivityReducer,
      drafts: draftsReducer,
      forms: formsReducer,
      liveSessions: liveSessionsReducer,
      preferences: preferencesReducer,
      receipts: receiptsReducer,
      submissions: submissionsReducer,
      uploads: uploadsReducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: CHECK_OPTIONS, serializableCheck: CHECK_OPTIONS }),
  });
}
