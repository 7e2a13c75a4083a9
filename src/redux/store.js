import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import i18n, { DEFAULT_LANGUAGE } from '../i18n';
import preferencesReducer, { languageChanged } from './preferencesSlice';
import sessionReducer from './sessionSlice';

const LANGUAGE_KEY = 'language';

export const createStore = storage => {
  const listener = createListenerMiddleware();
  listener.startListening({
    actionCreator: languageChanged,
    effect: async ({ payload: language }) => {
      await i18n.changeLanguage(language);
      await storage.setItem(LANGUAGE_KEY, language);
    },
  });

  return configureStore({
    reducer: { preferences: preferencesReducer, session: sessionReducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware().prepend(listener.middleware),
  });
};

export const restoreLanguage = storage => async dispatch => {
  dispatch(
    languageChanged((await storage.getItem(LANGUAGE_KEY)) ?? DEFAULT_LANGUAGE),
  );
};
