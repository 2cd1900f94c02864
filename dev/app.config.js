// The development server's configuration: the app's identity, plus the browser preview.

// Icons and plugins matter only to a native build, and their paths are relative to the repository root.
const { name, slug, version, scheme, platforms, orientation, userInterfaceStyle, ios, android } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
