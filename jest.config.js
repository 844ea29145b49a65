const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Packages that ship JSX, Flow or ES modules. Each entry is a name prefix. */
const TRANSFORMED_PACKAGES = [
	'@?react-native',
	'@?expo',
	'standard-navigation',
	'heroui-native',
	'uniwind',
	'@gorhom',
	'@shopify',
	'lucide-react-native',
];

function createAcceptanceProject(platform) {
	const { transform } = require(`jest-expo/${platform}/jest-preset`);
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ['<rootDir>/tests/acceptance/**/*.test.{ts,tsx}'],
		resolver: 'react-native-worklets/jest/resolver',
		setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
		setupFilesAfterEnv: ['<rootDir>/tests/support/native-mocks.ts'],
		transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
		transformIgnorePatterns: [
			`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
			'/node_modules/react-native-reanimated/plugin/',
		],
		moduleNameMapper: {
			'\\.css$': '<rootDir>/tests/support/empty-module.ts',
			// expo-router's testing library would otherwise install a mock that lacks parts of the API.
			'^react-native-reanimated/mock$': '<rootDir>/tests/support/actual-reanimated.js',
			...moduleNameMapper,
		},
	};
}

module.exports = {
	// The first test of a preset also transforms React Native.
	testTimeout: 240_000,
	// The default leaves one core idle, which is half of a 2-core machine.
	maxWorkers: '100%',
	projects: [
		{
			displayName: 'node',
			testEnvironment: 'node',
			testMatch: ['<rootDir>/tests/{unit,integration}/**/*.test.ts'],
			moduleNameMapper,
		},
		createAcceptanceProject('ios'),
		createAcceptanceProject('android'),
	],
};
