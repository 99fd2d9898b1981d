import { createSlice } from '@reduxjs/toolkit';

const WAITING_SUBMISSION = { phase: 'waiting' };

const submissionsSlice = createSlice({
  name: 'submissions',
  initialState: {},
  reducers: {
    setSubmission(state, { payload: { draftId, ...submission } }) {
      state[draftId] = submission;
    },
  },
});

export const submissionsReducer = submissionsSlice.reducer;
export const { setSubmission } = submissionsSlice.actions;

/**
 * `phase` is 'waiting', 'sending' or 'sent'. A waiting submission may have `hasStorageFailure`; a
 * sent one holds the deleted `draft` and the `reply`.
 */
export const selectSubmission = (state, draftId) =>
  state.submissions[draftId] ?? WAITING_SUBMISSION;
