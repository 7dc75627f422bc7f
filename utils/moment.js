import '../i18n/locales';

import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

// Importing a moment locale activates it. The global locale stays English, so that format() gives
// ASCII digits for API values. Text for users comes from useFormatters.
moment.locale('en');

export default moment;
