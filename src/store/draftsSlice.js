import { isSamePrincipal } from '@constata/core';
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

/** Returns whether a draft belongs to `memberPrincipal` (null when signed out) or to no account. */
export function isDraftAccessible({ principal }, memberPrincipal) {
  return principal.type !== 'member' || isSamePrincipal(principal, memberPrincipal);
}

/** Selects the stored drafts that `memberPrincipal` may see, newest first. */
export const selectDrafts = createSelector(
  [selectAllDrafts, (_state, memberPrincipal) => memberPrincipal],
  (drafts, memberPrincipal) =>
    drafts.filter(draft => draft.isStored && isDraftAccessible(draft, memberPrincipal)),
);
