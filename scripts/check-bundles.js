// Checks the production bundles that `expo export --source-maps` wrote to dist/.
const assert = require('node:assert/strict');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const MAX_BUNDLE_BYTES = 7_000_000;
const EXPECTED_FONTS = [
	'DMSerifDisplay_400Regular.ttf',
	'GoogleSansFlex_400Regular.ttf',
	'GoogleSansFlex_500Medium.ttf',
	'GoogleSansFlex_600SemiBold.ttf',
	'LibreBaskerville_400Regular.ttf',
	'NotoSerifSC_500Medium.ttf',
];

function readJson(filePath) {
	return JSON.parse(readFileSync(filePath, 'utf8'));
}

const { fileMetadata } = readJson('dist/metadata.json');

for (const platform of ['ios', 'android']) {
	const bundlePath = path.join('dist', fileMetadata[platform].bundle);
	const { size } = statSync(bundlePath);
	const { sources } = readJson(`${bundlePath}.map`);
	const developmentSources = sources.filter((source) =>
		/^\/(dev|tests|benchmarks)\//.test(source),
	);
	const fonts = sources
		.filter((source) => /\.[ot]tf$/.test(source))
		.map((source) => path.basename(source));

	assert(
		sources.includes('/index.ts'),
		`${platform}: source paths do not start at the repository root`,
	);
	assert.deepEqual(developmentSources, [], `${platform}: the bundle contains development files`);
	assert.deepEqual(fonts.sort(), EXPECTED_FONTS, `${platform}: unexpected set of fonts`);
	assert(size <= MAX_BUNDLE_BYTES, `${platform}: ${size} bytes exceeds ${MAX_BUNDLE_BYTES}`);
	console.log(`${platform}: ${size} bytes, ${sources.length} modules, ${fonts.length} fonts`);
}
