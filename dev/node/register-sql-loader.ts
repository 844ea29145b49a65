import { readFileSync } from 'node:fs';

// Lets tsx import a migration as a string, as Babel does for the app. Import this module first.
require.extensions['.sql'] = (module, path) => {
	module.exports = readFileSync(path, 'utf8');
};
