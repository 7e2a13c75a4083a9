import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en';
import tr from './tr';

export const DEFAULT_LANGUAGE = 'tr';

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { tr: { translation: tr }, en: { translation: en } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

export default i18n;
