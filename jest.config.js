// Packages that publish untranspiled source or only ES modules.
// prettier-ignore
const TRANSFORMED_PACKAGES = [
  'react-native', '@react-native', 'expo', '@expo', '@react-navigation', 'standard-navigation', '@shopify',
  '@gorhom', '@reduxjs', 'immer', 'react-redux', 'victory-native', 'd3-', 'internmap', 'color',
];

const WHOLE_APP_DIRECTORY = '<rootDir>/src/testing/wholeApp';

function createProjects(platformName) {
  const commonOptions = {
    preset: `jest-expo/${platformName}`,
    // As in Metro, an Expo module can import a dependency of `expo` that npm has not hoisted.
    modulePaths: ['<rootDir>/node_modules/expo/node_modules'],
    setupFiles: ['<rootDir>/src/testing/setUpMocks.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-worklets/plugin/',
      '/globalSetup\\.mjs$',
    ],
  };
  return [
    { ...commonOptions, roots: ['<rootDir>/src'], testPathIgnorePatterns: [WHOLE_APP_DIRECTORY] },
    // Jest runs a project's globalSetup, which needs PostgreSQL, only if the run includes one of its tests.
    {
      ...commonOptions,
      displayName: `${platformName}-app`,
      roots: [WHOLE_APP_DIRECTORY],
      globalSetup: `${WHOLE_APP_DIRECTORY}/globalSetup.mjs`,
      globalTeardown: `${WHOLE_APP_DIRECTORY}/globalTeardown.js`,
      setupFilesAfterEnv: [`${WHOLE_APP_DIRECTORY}/setUpDevice.js`],
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    },
  ];
}

module.exports = { projects: ['ios', 'android'].flatMap(createProjects), maxWorkers: 2, testTimeout: 60_000 };
