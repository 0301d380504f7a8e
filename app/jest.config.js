function project(os) {
  const [untransformed, ...otherPatterns] = require(`jest-expo/${os}/jest-preset`).transformIgnorePatterns;
  return {
    displayName: os,
    preset: `jest-expo/${os}`,
    testMatch: ['<rootDir>/{__tests__,src}/**/*.test.ts?(x)'],
    resolver: '<rootDir>/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/jest/empty.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^react-native-linear-gradient$': '<rootDir>/shims/linear-gradient.ts',
      // Jest has no XMLHttpRequest, so requests go out through Node.
      '^axios$': require.resolve('axios'),
    },
    transformIgnorePatterns: [
      untransformed.replace('(.pnpm|', '(.pnpm|nativewind|@shopify/flash-list|double-metaphone|'),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/jest/global-setup.js',
  globalTeardown: '<rootDir>/jest/global-teardown.js',
  maxWorkers: 2,
  testTimeout: 60_000,
};
