const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that the expo-notifications plugin adds; the reminder is a local
 * notification. Mods run in reverse order, so app.json lists this plugin before that one.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
	withEntitlementsPlist(config, (entitlementsConfig) => {
		delete entitlementsConfig.modResults['aps-environment'];
		return entitlementsConfig;
	});
