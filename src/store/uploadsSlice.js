import { createSlice } from '@reduxjs/toolkit';

/** `{ [draftId]: { uploadedCount, totalCount, fraction } }` for each draft that is uploading. */
const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {},
  reducers: {
    uploadProgressed(state, { payload: { draftId, ...progress } }) {
      state[draftId] = progress;
    },
    uploadEnded(state, { payload: draftId }) {
      delete state[draftId];
    },
  },
});

export const { uploadProgressed, uploadEnded } = uploadsSlice.actions;
export const uploadsReducer = uploadsSlice.reducer;

export const selectUploadProgress = (state, draftId) => state.uploads[draftId];
