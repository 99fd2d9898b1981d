import { getPrincipalKey } from '@constata/core';
import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';

const draftsAdapter = createEntityAdapter({
  sortComparer: (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
});

const draftsSlice = createSlice({
  name: 'drafts',
  initialState: draftsAdapter.getInitialState(),
  reducers: {
    setDrafts: draftsAdapter.setAll,
    setDraft: draftsAdapter.setOne,
    removeDraft: draftsAdapter.removeOne,
  },
});

export const draftsReducer = draftsSlice.reducer;
export const { setDrafts, setDraft, removeDraft } = draftsSlice.actions;

/** selectAllDrafts spans every principal on this phone; screens list selectDrafts instead. */
export const { selectAll: selectAllDrafts, selectById: selectDraft } = draftsAdapter.getSelectors(
  state => state.drafts,
);

/**
 * Selects the stored drafts that the current user may see, newest first: those of `memberPrincipal`
 * (null when signed out) and those that belong to no account.
 */
export const selectDrafts = createSelector(
  [
    selectAllDrafts,
    (_state, memberPrincipal) => memberPrincipal && getPrincipalKey(memberPrincipal),
  ],
  (drafts, memberKey) =>
    drafts.filter(
      ({ isStored, principal }) =>
        isStored && (principal.type !== 'member' || getPrincipalKey(principal) === memberKey),
    ),
);
