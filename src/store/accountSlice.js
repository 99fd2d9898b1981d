import { createSelector, createSlice } from '@reduxjs/toolkit';

// An `instance` without a `member` means that the instance ended the sign-in.
const initialState = { instance: null, member: null };

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setAccount: (_state, { payload: { instance, member } }) => ({ instance, member }),
  },
});

export const { setAccount } = accountSlice.actions;
export const accountReducer = accountSlice.reducer;

/** Returns `{ instance: { host, name, … } | null, member: { id, displayName, email } | null }`. */
export const selectAccount = state => state.account;

export const selectIsSignInExpired = ({ account }) => Boolean(account.instance) && !account.member;

/** Returns the signed-in member's principal, with a stable reference, or null. */
export const selectMemberPrincipal = createSelector(
  [state => state.account.instance?.host, state => state.account.member?.id],
  (instanceHost, userId) => (userId ? { type: 'member', instanceHost, userId } : null),
);
