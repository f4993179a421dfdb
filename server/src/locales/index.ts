import type { Language } from '@mendshift/contract/core';
import { createInstance, type TFunction } from 'i18next';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
await i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  fallbackLng: 'en',
  // Texts are plain. Whatever puts one into HTML escapes it.
  interpolation: { escapeValue: false },
});

const translators = { en: i18n.getFixedT('en'), es: i18n.getFixedT('es') };

export function translator(language: Language): TFunction {
  return translators[language];
}
