module.exports = {
	presets: ['babel-preset-expo'],
	// Bundles each generated migration as a string.
	plugins: [['inline-import', { extensions: ['.sql'] }]],
};
