// Hermes has no Intl.PluralRules, and i18next reads it during initialization.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { DEFAULT_LANGUAGE_CODE, findLanguage, LANGUAGES } from './languages';

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: Object.fromEntries(LANGUAGES.map(({ code, resources }) => [code, resources])),
  lng: DEFAULT_LANGUAGE_CODE,
  fallbackLng: DEFAULT_LANGUAGE_CODE,
  ns: Object.keys(findLanguage(DEFAULT_LANGUAGE_CODE).resources),
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

// The digits of plain "ar" differ between ICU versions, so each language names its number locale.
i18n.services.formatter.addCached('number', (languageCode, options) => {
  const numberFormat = new Intl.NumberFormat(findLanguage(languageCode).numberLocale, options);
  return (value) => numberFormat.format(value);
});

export default i18n;
