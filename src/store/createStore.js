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
  });
}
