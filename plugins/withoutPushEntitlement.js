const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-widgets asks for remote push whether or not it is used. Mods run in
 * reverse order, so this plugin has to be listed before it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = config =>
  withEntitlementsPlist(config, mod => {
    Reflect.deleteProperty(mod.modResults, 'aps-environment');
    return mod;
  });
