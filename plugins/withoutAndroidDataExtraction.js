// Excludes all app data from backup and device transfer. Android 12 transfers it despite `allowBackup`.

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

const RULES_NAME = 'data_extraction_rules';

function withRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(__dirname, `${RULES_NAME}.xml`),
        path.join(platformProjectRoot, 'app/src/main/res/xml', `${RULES_NAME}.xml`),
      );
      return modConfig;
    },
  ]);
}

module.exports = function withoutAndroidDataExtraction(config) {
  return withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return modConfig;
  });
};
