const { ios: permissionTexts } = require('./locales/en.json');

const APPLICATION_ID = 'app.venula';
const LANGUAGES = ['de', 'en', 'es'];
const COLORS = { accent: '#1D68D0', background: '#F5F7FB', darkBackground: '#0B1422' };

/** The template and the libraries declare these for features that Venula does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Venula',
  slug: 'venula',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: COLORS.accent,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./locales/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    // TLS and AES-GCM both come from the operating system.
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Local networking lets a debug build reach Metro; the production entry accepts only HTTPS.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: COLORS.accent,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: COLORS.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.darkBackground },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    // From Android 12, `allowBackup` no longer stops a transfer to a new device. This plugin's rules
    // do: they leave out every database, every file and the secure store.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    './plugins/withAsyncStorageSize',
    './plugins/withAndroidRestrictions',
  ],
};
