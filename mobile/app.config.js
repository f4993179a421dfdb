const { version } = require('./package.json');

const id = 'com.mendshift.app';
const serverUrl = process.env.EXPO_PUBLIC_API_URL;
const mapKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

// Links in emails point at the server. Phones open them in the app only over HTTPS.
const linkHost = serverUrl?.startsWith('https:')
  ? new URL(serverUrl).hostname
  : undefined;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Mendshift',
  slug: 'mendshift',
  description: 'Therapy shifts that fit your week.',
  version,
  scheme: 'mendshift',
  userInterfaceStyle: 'automatic',
  locales: { es: './src/locales/es/permissions.json' },
  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    associatedDomains: linkHost && [`applinks:${linkHost}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: id,
    intentFilters: linkHost && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: linkHost }],
      },
    ],
  },
  web: { output: 'single' },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Mendshift uses your location to list shifts near you. It is never stored.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapKey }],
  ],
  extra: { hasAndroidMapKey: Boolean(mapKey) },
};
