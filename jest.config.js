module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  testTimeout: 90_000,
  setupFilesAfterEnv: ['<rootDir>/tests/fakes/nativeModules.ts'],
  // Jest has no XMLHttpRequest.
  moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|standard-navigation))',
  ],
};
