// Gives the store-billing module the public key that verifies Google Play purchases.

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

module.exports = function withPlayLicenseKey(config, { licenseKey }) {
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    addMetaDataItemToMainApplication(application, 'app.vitrine.PLAY_LICENSE_KEY', licenseKey);
    return modConfig;
  });
};
