import { getPrincipalKey } from '@constata/core';
import { createSlice } from '@reduxjs/toolkit';

// `isLoaded` tells that the cache was read; `forms` is null until a sync has succeeded once.
const INITIAL_CATALOG = { forms: null, isLoaded: false, isSyncing: false, syncErrorCode: null };

const formsSlice = createSlice({
  name: 'forms',
  initialState: {},
  reducers: {
    updateCatalog(state, { payload: { principal, ...changes } }) {
      const principalKey = getPrincipalKey(principal);
      state[principalKey] = { ...(state[principalKey] ?? INITIAL_CATALOG), ...changes };
    },
    removeCatalog(state, { payload: principal }) {
      delete state[getPrincipalKey(principal)];
    },
  },
});

export const formsReducer = formsSlice.reducer;
export const { updateCatalog, removeCatalog } = formsSlice.actions;

export const selectCatalog = (state, principal) =>
  (principal && state.forms[getPrincipalKey(principal)]) ?? INITIAL_CATALOG;
