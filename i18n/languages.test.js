import moment from '../utils/moment';
import i18n from './index';
import { getLanguageCode, LANGUAGES, matchDeviceLanguage } from './languages';

test.each([
  [{ languageCode: 'pt', regionCode: 'BR' }, 'pt'],
  [{ languageCode: 'zh', regionCode: 'CN' }, 'zh-Hans'],
  [{ languageCode: 'zh', regionCode: 'TW' }, 'zh-Hant'],
  [{ languageCode: 'zh', regionCode: 'HK', languageScriptCode: null }, 'zh-Hant'],
  [{ languageCode: 'zh', regionCode: 'HK', languageScriptCode: 'Hans' }, 'zh-Hans'],
])('the device locale %j has the language code %s', (deviceLocale, expected) => {
  expect(getLanguageCode(deviceLocale)).toBe(expected);
});

test.each([
  [['sv', 'ar', 'en'], 'ar'],
  [['sv'], 'en'],
])('the device languages %j give %s', (languageCodes, expected) => {
  expect(matchDeviceLanguage(languageCodes.map((languageCode) => ({ languageCode })))).toBe(
    expected,
  );
});

test.each(LANGUAGES)('$code imports its moment locale', ({ momentLocale }) => {
  expect(moment.locales()).toContain(momentLocale);
});

test.each([
  [2, 'إشعاران غير مقروءين'],
  [3, '٣ إشعارات غير مقروءة'],
  [11, '١١ إشعارًا غير مقروء'],
])('chooses the Arabic plural form of %s without a native Intl.PluralRules', (count, expected) => {
  expect(i18n.t('settings:workspace.unread', { count, lng: 'ar' })).toBe(expected);
});
