const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const WRITE_STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/** Android 8 and older allow plain HTTP by default. The debug manifest allows it again for Metro. */
function forbidCleartextTraffic(androidManifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  application.$['android:usesCleartextTraffic'] = 'false';
}

/** expo-image-picker opens the camera only with this permission up to Android 9, so it cannot be blocked. */
function limitStoragePermission({ manifest }) {
  const otherPermissions = (manifest['uses-permission'] ?? []).filter(
    (permission) => permission.$['android:name'] !== WRITE_STORAGE_PERMISSION,
  );
  const attributes = {
    'android:name': WRITE_STORAGE_PERMISSION,
    'android:maxSdkVersion': ANDROID_9_API_LEVEL,
    'tools:replace': 'android:maxSdkVersion',
  };
  manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
}

module.exports = function withAndroidRestrictions(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    forbidCleartextTraffic(config.modResults);
    limitStoragePermission(config.modResults);
    return config;
  });
};
