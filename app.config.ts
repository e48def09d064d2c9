import type { ExpoConfig } from 'expo/config';

const ink = '#123B32';
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Pinnie',
  slug: 'pinnie',
  scheme: 'pinnie',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.pinnie', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.pinnie',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: ink },
  },
  web: { favicon: './assets/favicon.png', output: 'single', themeColor: ink },
  extra: { hasMapsKey: Boolean(mapsKey) },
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
      },
    ],
    [
      'expo-calendar',
      { calendarPermission: 'Pinnie keeps your games and sessions in a calendar of its own.' },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
    'expo-video',
    ...(process.env.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
