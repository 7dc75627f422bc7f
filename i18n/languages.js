import * as locales from './locales';

export const DEFAULT_LANGUAGE_CODE = 'en';

/** Every supported language, in the order of the language list. */
export const LANGUAGES = Object.values(locales).sort((first, second) =>
  first.nativeName < second.nativeName ? -1 : 1,
);

const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

export function findLanguage(code) {
  return LANGUAGES.find((language) => language.code === code);
}

/** Converts an expo-localization locale to a language code such as "de" or "zh-Hant". */
export function getLanguageCode({ languageCode, languageScriptCode, regionCode }) {
  if (languageCode !== 'zh') {
    return languageCode;
  }
  const regionScript = TRADITIONAL_CHINESE_REGIONS.includes(regionCode) ? 'Hant' : 'Hans';
  return `zh-${languageScriptCode ?? regionScript}`;
}

/** Returns the code of the first supported language among the device's preferred locales. */
export function matchDeviceLanguage(deviceLocales) {
  return deviceLocales.map(getLanguageCode).find(findLanguage) ?? DEFAULT_LANGUAGE_CODE;
}
