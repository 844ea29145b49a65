const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

// Expo's switch for apps without native tabs. It keeps a 1 MB icon font out of the Android bundle.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

/** Returns the Metro config for `projectRoot`. Uniwind's paths follow the working directory. */
function createMetroConfig(projectRoot) {
	const config = getDefaultConfig(projectRoot);
	config.resolver.sourceExts.push('sql');
	return withUniwindConfig(config, {
		cssEntryFile: './src/global.css',
		dtsFile: './uniwind-types.d.ts',
	});
}

module.exports = { createMetroConfig };
