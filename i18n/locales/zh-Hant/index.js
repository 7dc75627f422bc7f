import 'moment/locale/zh-tw';

import territories from 'cldr-localenames-full/main/zh-Hant/territories.json';

import auth from './auth.json';
import calendar from './calendar.json';
import chats from './chats.json';
import common from './common.json';
import customers from './customers.json';
import errors from './errors.json';
import format from './format.json';
import inbox from './inbox.json';
import notifications from './notifications.json';
import security from './security.json';
import settings from './settings.json';
import ticket from './ticket.json';

export default {
  code: 'zh-Hant',
  nativeName: '繁體中文',
  momentLocale: 'zh-tw',
  numberLocale: 'zh-Hant',
  countryNames: territories.main['zh-Hant'].localeDisplayNames.territories,
  resources: {
    auth,
    calendar,
    chats,
    common,
    customers,
    errors,
    format,
    inbox,
    notifications,
    security,
    settings,
    ticket,
  },
};
