import 'intl-pluralrules';
import { languages, type Language } from '@mendshift/contract/core';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each in its own language, so that a reader finds hers whichever one is showing. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  es: 'Español',
};

export function toLanguage(code: string | null | undefined): Language {
  return languages.find((language) => language === code) ?? 'en';
}

export const deviceLanguage = toLanguage(getLocales()[0]?.languageCode);

export const i18n = createInstance();

i18n.on('languageChanged', (language) => {
  if (Platform.OS === 'web') document.documentElement.lang = language;
});

void i18n.use(initReactI18next).init({
  lng: deviceLanguage,
  fallbackLng: 'en',
  resources: { en: { translation: en }, es: { translation: es } },
  // React Native draws text, never markup.
  interpolation: { escapeValue: false },
});
