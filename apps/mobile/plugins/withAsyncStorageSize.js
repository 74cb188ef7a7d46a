const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Android's default is 6 MB. The largest import, 50,000 results, takes about 20 MB encrypted, and
 * twice that while a new snapshot is written beside the old one.
 */
const DATABASE_SIZE_MB = 200;

module.exports = function withAsyncStorageSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return config;
  });
};
