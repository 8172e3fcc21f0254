// Packages that publish untranspiled source or only ES modules.
// prettier-ignore
const TRANSFORMED_PACKAGES = [
  'react-native', '@react-native', 'expo', '@expo', '@react-navigation', 'standard-navigation', '@shopify',
  '@gorhom', '@reduxjs', 'immer', 'react-redux', 'victory-native', 'd3-', 'internmap', 'color',
];

function createProject(platformName) {
  return {
    preset: `jest-expo/${platformName}`,
    roots: ['<rootDir>/src'],
    setupFiles: ['<rootDir>/src/testing/setUpMocks.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-worklets/plugin/',
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), maxWorkers: 2, testTimeout: 60_000 };
