import type { ExpoConfig } from 'expo/config';

const ink = '#123B32';
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;

// Phones verify only https links. Without one, links use the `scheme`.
const linkBase = process.env.EXPO_PUBLIC_LINK_BASE;
const linkUrl = linkBase?.startsWith('https://') ? new URL(linkBase) : undefined;

const config: ExpoConfig = {
  name: 'Pinnie',
  slug: 'pinnie',
  scheme: 'pinnie',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.pinnie',
    config: { usesNonExemptEncryption: false },
    associatedDomains: linkUrl && [`applinks:${linkUrl.hostname}`],
    infoPlist: {
      // The share sheet's Save Image and Save Video actions require this key.
      NSPhotoLibraryAddUsageDescription:
        'Pinnie saves the photos and videos you choose to your library.',
    },
  },
  android: {
    package: 'app.pinnie',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: ink },
    intentFilters: linkUrl && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: linkUrl.hostname, pathPrefix: linkUrl.pathname }],
      },
    ],
  },
  web: { favicon: './assets/favicon.png', output: 'single', themeColor: ink },
  extra: { hasMapsKey: Boolean(mapsKey) },
  // The motion and reminders texts are never shown. Their modules link those APIs, so the keys stay.
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: ink }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Pinnie uses the photos and videos you choose for profiles and messages.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Pinnie uses your location to show what is nearest to you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: 'Pinnie doesn’t use your motion activity.',
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Pinnie keeps your games and sessions in a calendar of its own.',
        remindersPermission: 'Pinnie doesn’t use your reminders.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
    'expo-video',
    // The plugin uploads source maps, which fails a release build that has no token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
