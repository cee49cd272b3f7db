const expoPreset = require('jest-expo/jest-preset');

// Packages that ship ES modules only, in addition to those that the Expo preset transforms.
const transformIgnorePatterns = [
  expoPreset.transformIgnorePatterns[0].replace('(?!(', '(?!(kysely|marked|fast-check|pure-rand|three|'),
  ...expoPreset.transformIgnorePatterns.slice(1),
];

// Tests that render the app or call an Expo adapter run once for each platform.
const PLATFORM_TEST_DIRECTORIES = ['acceptance', 'app', 'database', 'features', 'instruments', 'platform'];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: PLATFORM_TEST_DIRECTORIES.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts?(x)`),
    transformIgnorePatterns,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/fixtures/setUpPlatformTests.ts'],
  };
}

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
    transform: {
      '\\.[jt]s$': ['babel-jest', { caller: { name: 'metro', platform: 'ios', isServer: true } }],
    },
    transformIgnorePatterns: ['/node_modules/(?!(kysely|marked|fast-check|pure-rand|three)/)'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    createNodeProject('node', ['content', 'domain', 'scene', 'scripts', 'state', 'ui']),
    createNodeProject('e2e', ['e2e']),
  ],
};
