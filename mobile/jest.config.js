const { transformIgnorePatterns } = require('jest-expo/jest-preset');

process.env.TZ = 'America/Los_Angeles';

const untranspiled =
  'standard-navigation|immer|@reduxjs/toolkit|react-redux|@gorhom|@shopify/flash-list|sonner-native';

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${untranspiled}|`),
    ),
  })),
};
