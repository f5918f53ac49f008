const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@maplibre',
  '@mhpdev',
  '@sayem314',
  'color(-[a-z]+)?',
  'immer',
  'react-redux',
  '@reduxjs',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    roots: ['<rootDir>/app', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: [
      platform === 'ios' ? '\\.android\\.test\\.' : '\\.ios\\.test\\.',
    ],
    resolver: '<rootDir>/test/setup/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/abortListeners.ts',
      '<rootDir>/test/setup/failOnConsole.ts',
      '<rootDir>/test/setup/uiLibraries.ts',
    ],
    transformIgnorePatterns: [
      `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createPlatformProject),
  // The first screen test of a cold run also transforms React Native's lazy modules.
  testTimeout: 120_000,
  // Screen tests retain their modules. The limit also makes Jest use a worker, which it can restart, on two cores.
  workerIdleMemoryLimit: '1500MB',
};
