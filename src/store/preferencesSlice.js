import { createSlice } from '@reduxjs/toolkit';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { language: 'en' },
  reducers: {
    setLanguage(state, { payload: language }) {
      state.language = language;
    },
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { setLanguage } = preferencesSlice.actions;
export const selectLanguage = state => state.preferences.language;
