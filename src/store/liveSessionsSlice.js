import { createSlice } from '@reduxjs/toolkit';

const liveSessionsSlice = createSlice({
  name: 'liveSessions',
  initialState: { sessionsByDraftId: {}, endNoticesByDraftId: {} },
  reducers: {
    liveSessionChanged(state, { payload: { draftId, changes } }) {
      state.sessionsByDraftId[draftId] = { ...state.sessionsByDraftId[draftId], ...changes };
    },
  },
});

export const { liveSessionChanged } = liveSessionsSlice.actions;
export const liveSessionsReducer = liveSessionsSlice.reducer;
