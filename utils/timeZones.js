import sortBy from 'lodash/sortBy';

import citiesByLanguage from '../i18n/timeZoneCities.gen.json';
import moment from './moment';

/** "Europe/Vienna" gives "Wien" in German. CLDR omits a city that is spelled as in `name`. */
export function getTimeZoneCity(name, languageCode) {
  return citiesByLanguage[languageCode][name] ?? name.split('/').at(-1).replaceAll('_', ' ');
}

/** "GMT+1", "GMT-3:30" or "GMT" */
export function formatTimeZoneOffset(name, now) {
  const offsetMinutes = moment.tz(now, name).utcOffset();
  if (offsetMinutes === 0) {
    return 'GMT';
  }
  const magnitude = moment.utc(0).add(Math.abs(offsetMinutes), 'minutes');
  return `GMT${offsetMinutes > 0 ? '+' : '-'}${magnitude.format(magnitude.minute() ? 'H:mm' : 'H')}`;
}

/** Returns `{name, city, countryCodes}` for UTC and each country's zones, by city, with `firstName` first. */
export function listTimeZones(firstName, languageCode) {
  const countryCodesByName = { UTC: [], ...(firstName && { [firstName]: [] }) };
  for (const countryCode of moment.tz.countries()) {
    for (const name of moment.tz.zonesForCountry(countryCode)) {
      countryCodesByName[name] = [...(countryCodesByName[name] ?? []), countryCode];
    }
  }
  const collator = new Intl.Collator(languageCode);
  const timeZones = Object.entries(countryCodesByName)
    .map(([name, countryCodes]) => ({
      name,
      city: getTimeZoneCity(name, languageCode),
      countryCodes,
    }))
    .sort((first, second) => collator.compare(first.city, second.city));
  return sortBy(timeZones, ({ name }) => name !== firstName);
}
