import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const APPLICATION_ID = 'app.standpoint.mobile';
const DARK_BACKGROUND = '#0B0A08';

// Without any key, Google's map view crashes the app. With an invalid one, it draws no tiles.
const ANDROID_MAPS_API_KEY = process.env.ANDROID_MAPS_API_KEY || 'unset';

/** The texts of the iOS permission prompts. */
const USAGE_DESCRIPTIONS = {
  en: {
    NSLocationWhenInUseUsageDescription: 'Standpoint shows the spots near you and places your pin.',
    NSPhotoLibraryUsageDescription: 'Standpoint shares the photos and videos that you choose.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Standpoint muestra los lugares cercanos y coloca tu marcador.',
    NSPhotoLibraryUsageDescription: 'Standpoint comparte las fotos y los vídeos que elijas.',
  },
  ja: {
    NSLocationWhenInUseUsageDescription: '近くのスポットの表示とピンの設置に現在地を使用します。',
    NSPhotoLibraryUsageDescription: '選択した写真と動画を共有するために使用します。',
  },
  'zh-Hans': {
    NSLocationWhenInUseUsageDescription: '用于显示附近的机位，并在你所在的位置放置图钉。',
    NSPhotoLibraryUsageDescription: '用于分享你选择的照片和视频。',
  },
};

/** Declared by Expo's template or by a library, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** expo-notifications adds it. Local notifications need none, and a free Apple account cannot sign it. */
function removePushEntitlement(expoConfig: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(expoConfig, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

const config: ExpoConfig = {
  name: 'Standpoint',
  slug: 'standpoint',
  scheme: 'standpoint',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(USAGE_DESCRIPTIONS).map(([language, ios]) => [language, { ios }]),
  ),
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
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
    [
      'expo-localization',
      // Android would otherwise mirror the English screens on an Arabic or Hebrew phone.
      { supportedLocales: Object.keys(USAGE_DESCRIPTIONS), supportsRTL: false },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_API_KEY }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: USAGE_DESCRIPTIONS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: USAGE_DESCRIPTIONS.en.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#FFB23E' }],
  ],
};

export default removePushEntitlement(config);
