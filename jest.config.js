const transpiledPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@shopify/flash-list',
  'adhan',
  'iconsax-react-nativejs',
  'nativewind',
  'react-error-boundary',
  'uuid',
];

const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    // Metro's entry point. Worklets in the CommonJS build capture the whole react-native module.
    '^@gorhom/bottom-sheet$':
      '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${transpiledPackages.join('|')})/)`,
  ],
});

module.exports = {
  globalSetup: '<rootDir>/test/support/compileNativeStyles.js',
  testTimeout: 120_000,
  // Each screen test file loads the whole app, and a worker's memory grows with every file.
  workerIdleMemoryLimit: '1GB',
  projects: ['ios', 'android'].map(createProject),
};
