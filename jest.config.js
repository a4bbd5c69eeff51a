const createProject = ({displayName, platform = 'ios', directories, globalSetup}) => ({
  displayName,
  testMatch: directories.map(directory => `<rootDir>/test/${directory}/**/*.test.ts?(x)`),
  globalSetup: globalSetup && `<rootDir>/test/support/jest/${globalSetup}.js`,
  globalTeardown: '<rootDir>/test/support/jest/stopServers.js',
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  roots: ['<rootDir>/test', '<rootDir>/src', '<rootDir>/dev'],
  resolver: '<rootDir>/test/support/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jest/setup.js'],
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', {caller: {name: 'metro', bundler: 'metro', platform}}],
    '\\.svg$': '<rootDir>/test/support/jest/svgTransformer.js',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|expo|@expo|lottie-react-native|lucide-react-native|@reduxjs|immer|react-redux|standard-navigation|react-freeze|supercluster|kdbush))',
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject({displayName: 'unit', directories: ['unit']}),
    createProject({
      displayName: 'ios',
      directories: ['screens', 'acceptance'],
      globalSetup: 'startSeedServer',
    }),
    createProject({
      displayName: 'android',
      platform: 'android',
      directories: ['acceptance'],
      globalSetup: 'startSeedServer',
    }),
    createProject({
      displayName: 'reference',
      directories: ['reference'],
      globalSetup: 'startReferenceServer',
    }),
  ],
};
