const { withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

const createKeyRemover = (key) => (config) => {
  delete config.modResults[key];
  return config;
};

/**
 * Removes what expo-notifications and expo-calendar always add: the app presents only local notifications and
 * never reads the calendar. Mods run in reverse order, so this plugin is listed first.
 */
module.exports = function withoutUnusedIosPermissions(config) {
  return withPlugins(config, [
    [withEntitlementsPlist, createKeyRemover('aps-environment')],
    [withInfoPlist, createKeyRemover('NSCalendarsFullAccessUsageDescription')],
  ]);
};
