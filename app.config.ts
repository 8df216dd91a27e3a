import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.standpoint.mobile';
const DARK_BACKGROUND = '#0B0A08';

const config: ExpoConfig = {
  name: 'Standpoint',
  slug: 'standpoint',
  scheme: 'standpoint',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: DARK_BACKGROUND },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es', 'ja', 'zh-Hans'] }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Standpoint shows the spots near you and places your pin.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Standpoint shares the photos and videos that you choose.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#FFB23E' }],
  ],
};

export default config;
