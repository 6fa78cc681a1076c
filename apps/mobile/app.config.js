const { googleFiles, hasGoogleFiles } = require('./google-files');
const tr = require('./locales/tr.json');

const APP_ID = 'com.freightmatch.app';
const BRAND_RED = '#D62828';
const asks = tr.ios;

const crashPlugins = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Freight Match',
  slug: 'freight-match',
  scheme: 'freightmatch',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { tr: './locales/tr.json', en: './locales/en.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: hasGoogleFiles ? googleFiles.ios : undefined,
    infoPlist: { CFBundleDevelopmentRegion: 'tr', CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_RED },
    googleServicesFile: hasGoogleFiles ? googleFiles.android : undefined,
    // The saved lists hold codes and phone numbers, which do not belong in a cloud backup.
    allowBackup: false,
    // expo-task-manager needs the first and does not declare it.
    permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'],
    // Expo's template and Notifee ask for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
    ],
  },
  web: { output: 'single', lang: 'tr', favicon: './assets/icon.png', themeColor: BRAND_RED },
  experiments: { baseUrl: '/app' },
  extra: { crashReports: hasGoogleFiles },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: asks.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: asks.NSLocationAlwaysUsageDescription,
        locationAlwaysAndWhenInUsePermission: asks.NSLocationAlwaysAndWhenInUseUsageDescription,
        // The App Store wants this text because expo-location links Core Motion.
        motionUsagePermission: asks.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: asks.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: asks.NSCameraUsageDescription,
        photosPermission: asks.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 108, backgroundColor: BRAND_RED },
    ],
    'expo-background-task',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    ...(hasGoogleFiles ? crashPlugins : []),
  ],
};
