import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import en from './locales/en.json';

const resources = { en: { translation: en } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

void i18next.use(initReactI18next).init({
  resources,
  lng: findBestLanguageTag(Object.keys(resources))?.languageTag,
  fallbackLng: 'en',
  // React Native renders every string as text.
  interpolation: { escapeValue: false },
});
