import { createInstance } from 'i18next';

import { catalog } from './en/catalog';
import { colonies, nest } from './en/colonies';
import { common, errors, tabs } from './en/common';
import { forms } from './en/forms';
import { anatomy, guides } from './en/guides';
import { chart, journal } from './en/journal';
import { round } from './en/round';
import { about, backup, settings, tips } from './en/settings';
import { share, sheet } from './en/sheet';
import { formatInteger } from './formatInteger';

const translation = {
  about,
  anatomy,
  backup,
  catalog,
  chart,
  colonies,
  common,
  errors,
  forms,
  guides,
  journal,
  nest,
  round,
  settings,
  share,
  sheet,
  tabs,
  tips,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

// Hermes has no Intl.PluralRules. i18next then selects _one for 1 and _other for the rest, which is
// the English rule; a second language needs the intl-pluralrules polyfill.
const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Text components take plain text, and the PDF renderer escapes what it is given.
  interpolation: { escapeValue: false },
});

// i18next's own formatter constructs an Intl.NumberFormat for each value, which is slow on Android.
i18n.services.formatter?.add('number', formatInteger);

export const { t } = i18n;
