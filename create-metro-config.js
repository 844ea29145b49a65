const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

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
