import { createInstance } from 'i18next';
import * as en from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // Strings end up in native text, JSON and plain-text mail, never in HTML.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
