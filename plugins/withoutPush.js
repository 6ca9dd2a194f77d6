const { withEntitlementsPlist } = require('expo/config-plugins');

// Notifications are local. Mods run last to first, so this is listed before expo-notifications.
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
