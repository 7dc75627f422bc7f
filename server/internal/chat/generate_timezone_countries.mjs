// Writes the country of each IANA timezone, from the tz database that moment-timezone ships.
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const { zones } = require('moment-timezone/data/meta/latest.json');
const { links } = require('moment-timezone/data/packed/latest.json');

const countriesByTimezone = Object.fromEntries(
  Object.values(zones).map((zone) => [zone.name, zone.countries[0]]),
);

// The tz database lists two countries for this zone. ISO 3166 assigns the city to Ukraine.
countriesByTimezone['Europe/Simferopol'] = 'UA';

// Browsers still report legacy names such as Asia/Calcutta.
for (const link of links) {
  const [target, alias] = link.split('|').sort((a, b) => Number(b in zones) - Number(a in zones));
  if (zones[target]?.countries.length === 1) {
    countriesByTimezone[alias] ??= zones[target].countries[0];
  }
}

writeFileSync('timezone_countries.gen.json', `${JSON.stringify(countriesByTimezone, null, 2)}\n`);
