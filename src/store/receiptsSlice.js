import { getPrincipalKey, isSamePrincipal } from '@constata/core';
import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import { selectMemberPrincipal } from './accountSlice';

// A receipt is `{ id, instanceHost, token, formTitle, title, createdAt, submittedAt, isRevoked }`.
// `submittedAt` is null until a session's host has submitted. A member's has `memberPrincipal`.
const receiptsAdapter = createEntityAdapter({
  sortComparer: (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
});

const receiptsSlice = createSlice({
  name: 'receipts',
  initialState: receiptsAdapter.getInitialState(),
  reducers: {
    setReceipts: receiptsAdapter.setAll,
    setReceipt: receiptsAdapter.setOne,
    removeReceipt: receiptsAdapter.removeOne,
  },
});

export const receiptsReducer = receiptsSlice.reducer;
export const { setReceipts, setReceipt, removeReceipt } = receiptsSlice.actions;
export const { selectAll: selectAllReceipts, selectById: selectReceipt } =
  receiptsAdapter.getSelectors(state => state.receipts);

/** Selects the receipts of the signed-in member, and those that belong to no account. */
export const selectReceipts = createSelector(
  [selectAllReceipts, selectMemberPrincipal],
  (receipts, principal) =>
    receipts.filter(
      ({ memberPrincipal }) => !memberPrincipal || isSamePrincipal(memberPrincipal, principal),
    ),
);

/** A guest's principal exists for one session, whereas a member can join many. */
export function getSessionReceiptId(principal, sessionId) {
  const principalKey = getPrincipalKey(principal);
  return principal.type === 'guest' ? principalKey : `${principalKey}/${sessionId}`;
}
