// Removes the push entitlement that expo-notifications adds. Reminders are local notifications.

const { withEntitlementsPlist } = require('expo/config-plugins');

/** Mods run in reverse order of registration, so app.json lists this before expo-notifications. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
