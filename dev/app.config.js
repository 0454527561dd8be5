const { expo: releaseConfig } = require('../app.json');

const { name, slug, scheme, version, orientation, userInterfaceStyle } =
  releaseConfig;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...releaseConfig.platforms, 'web'],
  web: { favicon: require.resolve('../src/assets/icon.png') },
  // Expo CLI finds the installed development build by these identifiers.
  ios: { bundleIdentifier: releaseConfig.ios.bundleIdentifier },
  android: { package: releaseConfig.android.package },
};
