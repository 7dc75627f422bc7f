// Extracts each language's city names from CLDR, whose files hold far more than the app needs.
import { readdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import get from 'lodash/get.js';

const LOCALES_DIRECTORY = 'i18n/locales';
const OUTPUT_PATH = 'i18n/timeZoneCities.gen.json';

const require = createRequire(import.meta.url);

// CLDR identifies a zone by its first alias, even after IANA has renamed it. Devices report either name.
function listZones() {
  return Object.values(require('cldr-bcp47/bcp47/timezone.json').keyword.u.tz)
    .filter((zone) => zone._alias)
    .map((zone) => ({ cldrName: zone._alias.split(' ')[0], ianaName: zone._iana }));
}

function readCities(languageCode) {
  const { main } = require(`cldr-dates-full/main/${languageCode}/timeZoneNames.json`);
  const cities = {};
  for (const { cldrName, ianaName = cldrName } of listZones()) {
    const city = get(
      main[languageCode].dates.timeZoneNames.zone,
      cldrName.split('/'),
    )?.exemplarCity;
    if (city) {
      cities[cldrName] = city;
      cities[ianaName] = city;
    }
  }
  return cities;
}

const citiesByLanguage = Object.fromEntries(
  readdirSync(LOCALES_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => [name, readCities(name)]),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(citiesByLanguage, null, 2)}\n`);
