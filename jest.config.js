module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|@notifee|standard-navigation))',
  ],
};
