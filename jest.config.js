const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['<rootDir>/tests/support/app/jestSetup.ts'],
    testMatch: ['<rootDir>/{adapters,app,components,hooks,lib,plugins,store}/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/.dev'],
    transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
