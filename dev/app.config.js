const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp: appConfig } = getConfig(path.dirname(__dirname), { isPublicConfig: true });

// Native builds come from the root project, so only the settings that JavaScript reads carry over.
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  version: appConfig.version,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  extra: appConfig.extra,
  platforms: [...appConfig.platforms, 'web'],
  ios: { bundleIdentifier: appConfig.ios.bundleIdentifier },
  android: { package: appConfig.android.package },
};
