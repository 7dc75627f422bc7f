import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { createInstance } from 'i18next';

import { ROOT_DIRECTORY } from './environment';

const LOCALES_DIRECTORY = path.join(ROOT_DIRECTORY, 'i18n/locales');

/** Returns the language that the app chooses for a browser locale such as "de-DE". */
export function getAppLanguage(locale) {
  const [languageCode] = locale.split('-');
  return existsSync(path.join(LOCALES_DIRECTORY, languageCode)) ? languageCode : 'en';
}

/** Returns `t('namespace:key')`, so that a scene finds its controls in any language. */
export function createTranslator(locale) {
  const languageCode = getAppLanguage(locale);
  const directory = path.join(LOCALES_DIRECTORY, languageCode);
  const namespaces = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [path.basename(fileName, '.json'), require(path.join(directory, fileName))]);
  const i18n = createInstance();
  i18n.init({
    lng: locale,
    fallbackLng: languageCode,
    resources: { [languageCode]: Object.fromEntries(namespaces) },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
