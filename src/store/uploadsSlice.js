import { createSlice } from '@reduxjs/toolkit';

/** `{ [draftId]: { uploadedCount, totalCount, fraction } }` for each draft that is uploading. */
const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {},
  reducers: {
    setUploadProgress(state, { payload: { draftId, ...progress } }) {
      state[draftId] = progress;
    },
    removeUploadProgress(state, { payload: draftId }) {
      delete state[draftId];
    },
  },
});

export const { setUploadProgress, removeUploadProgress } = uploadsSlice.actions;
export const uploadsReducer = uploadsSlice.reducer;

export const selectUploadProgress = (state, draftId) => state.uploads[draftId];
