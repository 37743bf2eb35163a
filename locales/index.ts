// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './en';

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text. HTML documents escape their own values.
  interpolation: { escapeValue: false },
});

/** For code outside components. Components use `useTranslation`. */
export const t = i18n.t;
