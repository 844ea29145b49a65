const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Directories of src/ in dependency order: each imports only from those after it. */
const LAYERS = [
	'app',
	'components',
	'hooks',
	'providers',
	'services',
	'db',
	'i18n',
	'utils',
	'constants',
	'types',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
	target: `./src/${layer}`,
	from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
	message: `src/${layer} may import only from the layers below it.`,
}));

/** Importing these packages by their root adds megabytes to the bundle. */
const barrelImports = ['lucide-react-native', 'heroui-native', 'date-fns', 'date-fns/locale'].map(
	(name) => ({ name, allowTypeImports: true, message: 'Import by subpath.' }),
);

module.exports = defineConfig([
	{
		ignores: [
			'**/dist',
			'**/.expo',
			'ios',
			'android',
			'drizzle',
			'test-results',
			'dev/public/sqlite',
		],
	},
	expoConfig,
	{
		settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
		rules: {
			'import/order': [
				'error',
				{
					groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
					'newlines-between': 'always',
					alphabetize: { order: 'asc' },
				},
			],
			'import/no-restricted-paths': [
				'error',
				{
					zones: [
						...layerZones,
						{
							target: ['./src', './index.ts'],
							from: ['./dev', './tests', './benchmarks'],
							message: 'Production code may not import development code.',
						},
						{
							target: LAYERS.map((layer) => `./src/${layer}`),
							from: './src/adapters',
							message: 'Only the entry points import adapters.',
						},
					],
				},
			],
		},
	},
	{
		files: ['**/*.{ts,tsx}'],
		ignores: ['tests/**'],
		rules: {
			'@typescript-eslint/explicit-module-boundary-types': 'error',
			'@typescript-eslint/no-explicit-any': 'error',
			'@typescript-eslint/no-non-null-assertion': 'error',
			'@typescript-eslint/consistent-type-imports': 'error',
			'@typescript-eslint/no-restricted-imports': ['error', { paths: barrelImports }],
		},
	},
	{
		files: ['src/**/*.{ts,tsx}'],
		languageOptions: { parserOptions: { projectService: true } },
		rules: {
			// Database errors carry bound parameters, which are journal text.
			'no-console': 'error',
			'no-restricted-globals': ['error', '__DEV__'],
			'@typescript-eslint/no-floating-promises': 'error',
		},
	},
	{ files: ['**/*.js'], languageOptions: { globals: globals.node } },
	// The worker imports files that exist only once Metro has started.
	{ files: ['dev/public/*.mjs'], rules: { 'import/no-unresolved': 'off' } },
	{ files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
