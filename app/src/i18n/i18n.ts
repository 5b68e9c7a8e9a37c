import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './locales/en';
import { ur } from './locales/ur';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = i18next;

/** Fences a name or number off, so that it neither scrambles an Urdu sentence nor is scrambled. */
function isolate(value: string): string {
  return i18n.language === 'ur' ? `\u200F\u2068${value}\u2069` : value;
}

void i18n.use(initReactI18next).init({
  resources: { en, ur },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escape: isolate },
});
