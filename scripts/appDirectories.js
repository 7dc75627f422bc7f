/** The directories that hold the production app's source code. */
const APP_DIRECTORIES = [
  'api',
  'components',
  'constants',
  'context',
  'hooks',
  'i18n',
  'navigation',
  'screens',
  'services',
  'store',
  'utils',
];

module.exports = { APP_DIRECTORIES };
