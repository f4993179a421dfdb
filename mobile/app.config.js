const { version } = require('./package.json');

const id = 'com.mendshift.app';
const yellow = '#FFD600';
const navy = '#1A2233';
const splash = './src/assets/splash.png';
const serverUrl = process.env.EXPO_PUBLIC_API_URL;
const mapKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

// Links in emails point at the server. Phones open them in the app only over HTTPS.
const linkHost = serverUrl?.startsWith('https:')
  ? new URL(serverUrl).hostname
  : undefined;

// The screens' addresses. Claiming the whole host would take the unsubscribe page from the browser.
const linkPaths = [
  '/about',
  '/accounts',
  '/alerts',
  '/applicants',
  '/applications',
  '/bookings',
  '/chat',
  '/facilities',
  '/facility',
  '/find',
  '/licenses',
  '/my-shifts',
  '/post',
  '/preferences',
  '/profile',
  '/queue',
  '/reviews',
  '/schedule',
  '/settings',
  '/shifts',
  '/sign-in',
  '/timesheets',
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Mendshift',
  slug: 'mendshift',
  description: 'Therapy shifts that fit your week.',
  version,
  icon: './src/assets/icon.png',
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
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      backgroundColor: navy,
    },
    intentFilters: linkHost && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: linkPaths.map((pathPrefix) => ({
          scheme: 'https',
          host: linkHost,
          pathPrefix,
        })),
      },
    ],
  },
  web: {
    output: 'single',
    favicon: './src/assets/favicon.png',
    themeColor: yellow,
  },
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
    [
      'expo-splash-screen',
      {
        image: splash,
        imageWidth: 160,
        backgroundColor: yellow,
        dark: { image: splash, backgroundColor: navy },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapKey }],
  ],
  extra: { hasAndroidMapKey: Boolean(mapKey) },
};
