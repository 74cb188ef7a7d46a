const productionConfig = require('@venula/mobile/app.config');

// These name files relative to the production project, and only a store build reads them.
const { icon, locales, plugins, ios, android, ...sharedConfig } = productionConfig;

module.exports = {
  ...sharedConfig,
  platforms: [...sharedConfig.platforms, 'web'],
  ios: { bundleIdentifier: `${ios.bundleIdentifier}.dev`, supportsTablet: ios.supportsTablet },
  android: { package: `${android.package}.dev` },
};
