import { createSlice } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { selectMemberPrincipal } from './accountSlice';

/**
 * `sessionsByDraftId` has an entry while this phone takes part in the draft's session.
 * `endNoticesByDraftId` has one from the end of a joined session until the user has read why.
 */
const liveSessionsSlice = createSlice({
  name: 'liveSessions',
  initialState: { sessionsByDraftId: {}, endNoticesByDraftId: {} },
  reducers: {
    addLiveSession(state, { payload: { draftId, ...liveSession } }) {
      state.sessionsByDraftId[draftId] = {
        connectionStatus: 'connecting',
        presenceById: {},
        lastEditorIdsByPath: {},
        ...liveSession,
      };
    },
    updateLiveSession(state, { payload: { draftId, ...changes } }) {
      Object.assign(state.sessionsByDraftId[draftId] ?? {}, changes);
    },
    setLastEditorIds(state, { payload: { draftId, editorIdsByPath } }) {
      Object.assign(state.sessionsByDraftId[draftId]?.lastEditorIdsByPath ?? {}, editorIdsByPath);
    },
    removeLiveSession(state, { payload: draftId }) {
      delete state.sessionsByDraftId[draftId];
    },
    addEndNotice(state, { payload: notice }) {
      state.endNoticesByDraftId[notice.draftId] = notice;
    },
    removeEndNotice(state, { payload: draftId }) {
      delete state.endNoticesByDraftId[draftId];
    },
  },
});

export const {
  addLiveSession,
  updateLiveSession,
  setLastEditorIds,
  removeLiveSession,
  addEndNotice,
  removeEndNotice,
} = liveSessionsSlice.actions;
export const liveSessionsReducer = liveSessionsSlice.reducer;

export const selectLiveSession = (state, draftId) => state.liveSessions.sessionsByDraftId[draftId];

export const selectIsSessionOpen = (state, draftId) => Boolean(selectLiveSession(state, draftId));

/** Returns whether `principal` is a guest or the signed-in member. */
export const selectCanActAs = (state, principal) =>
  principal.type === 'guest' || isEqual(principal, selectMemberPrincipal(state));

export const selectNextEndNotice = state =>
  Object.values(state.liveSessions.endNoticesByDraftId).find(notice =>
    selectCanActAs(state, notice.principal),
  );
