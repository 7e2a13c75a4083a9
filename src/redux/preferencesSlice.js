import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_LANGUAGE } from '../i18n';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { language: DEFAULT_LANGUAGE },
  reducers: {
    languageChanged: (state, { payload: language }) => ({ ...state, language }),
  },
});

export const { languageChanged } = preferencesSlice.actions;
export const selectLanguage = state => state.preferences.language;
export default preferencesSlice.reducer;
