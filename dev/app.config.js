const { expo } = require('../app.json');

// Plugins and asset paths belong to native builds, which start from the repository root.
module.exports = {
	name: expo.name,
	slug: expo.slug,
	version: expo.version,
	scheme: expo.scheme,
	userInterfaceStyle: expo.userInterfaceStyle,
	web: { bundler: 'metro', output: 'single' },
};
