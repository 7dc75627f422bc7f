import sortBy from 'lodash/sortBy';

import moment from './moment';

/** "America/Argentina/Buenos_Aires" gives "Buenos Aires". */
export function getTimeZoneCity(name) {
  return name.split('/').at(-1).replaceAll('_', ' ');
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

/** Returns `{name, countryCodes}` for UTC and each country's zones, by city, with `firstName` first. */
export function listTimeZones(firstName) {
  const countryCodesByName = { UTC: [], ...(firstName && { [firstName]: [] }) };
  for (const countryCode of moment.tz.countries()) {
    for (const name of moment.tz.zonesForCountry(countryCode)) {
      countryCodesByName[name] = [...(countryCodesByName[name] ?? []), countryCode];
    }
  }
  return sortBy(
    Object.entries(countryCodesByName).map(([name, countryCodes]) => ({ name, countryCodes })),
    ({ name }) => (name === firstName ? '' : getTimeZoneCity(name)),
  );
}
