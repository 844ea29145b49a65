const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

module.exports = {
	projects: [
		{
			displayName: 'node',
			testEnvironment: 'node',
			testMatch: ['<rootDir>/tests/{unit,integration}/**/*.test.ts'],
			moduleNameMapper,
		},
	],
};
