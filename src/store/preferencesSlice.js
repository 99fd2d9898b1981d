import { createSlice } from '@reduxjs/toolkit';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { language: 'en' },
  reducers: {
    languageChanged(state, action) {
      state.language = action.payload;
    },
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { languageChanged } = preferencesSlice.actions;
export const selectLanguage = state => state.preferences.language;
