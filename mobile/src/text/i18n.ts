import { createInstance, type TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { en } from './languages/en';
import { hi } from './languages/hi';

export const CATALOGUES = { en, hi };
export type Language = keyof typeof CATALOGUES;
export const LANGUAGES = Object.keys(CATALOGUES) as Language[];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(LANGUAGES.map((code) => [code, { translation: CATALOGUES[code] }])),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // The words go into text views, never into HTML.
  interpolation: { escapeValue: false },
});

/** For code outside a component, such as a notification raised with no screen mounted. */
export const t: TFunction = i18n.t;

/** `t` for a component, which is drawn again when the language changes. */
export function useT(): TFunction {
  return useTranslation(undefined, { i18n }).t;
}

export function inEnglish(): boolean {
  return i18n.language === 'en';
}
