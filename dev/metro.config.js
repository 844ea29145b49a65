const { cpSync } = require('node:fs');
const path = require('node:path');

const { createMetroConfig } = require('../create-metro-config');

// The preview's SQLite worker loads these as static files, and the server follows no symbolic link.
cpSync(
	path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')),
	path.join(__dirname, 'public/sqlite'),
	{ recursive: true },
);

const config = createMetroConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// The dev entry imports expo-sqlite for phones, and its browser build refers to a .wasm file.
config.resolver.assetExts.push('wasm');

module.exports = config;
