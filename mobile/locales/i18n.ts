import './pluralRules';
import { createInstance } from 'i18next';
import { ar } from './ar';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'ar',
  resources: { ar: { translation: ar }, en: { translation: en } },
  initAsync: false,
  // React renders a translation as text. The printed documents escape theirs.
  interpolation: { escapeValue: false },
});
