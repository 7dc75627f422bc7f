const { readdirSync } = require('node:fs');
const path = require('node:path');

const { ios: permissionTexts } = require('./i18n/locales/en/native.json');

const languageCodes = readdirSync(path.join(__dirname, 'i18n/locales'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

/** Adds to app.json what comes from i18n/locales: the languages and the permission texts. */
module.exports = ({ config }) => ({
  ...config,
  locales: Object.fromEntries(
    languageCodes.map((code) => [code, `./i18n/locales/${code}/native.json`]),
  ),
  plugins: [
    ...config.plugins,
    // supportsRTL stays unset: on iOS it resets the direction to that of the device language.
    ['expo-localization', { supportedLocales: languageCodes }],
    ['expo-local-authentication', { faceIDPermission: permissionTexts.NSFaceIDUsageDescription }],
    ['expo-secure-store', { faceIDPermission: permissionTexts.NSFaceIDUsageDescription }],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
});
