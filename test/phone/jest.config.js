const babel = require('../../dev/babel.node');

const untranspiled = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'd3-[a-z-]+',
  'internmap',
  '@exodus/bytes',
];

const tourOn = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  rootDir: `${__dirname}/../..`,
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.tour.js'],
  testEnvironment: '<rootDir>/test/support/SqliteEnvironment.js',
  testEnvironmentOptions: {customExportConditions: ['require', 'react-native']},
  resolver: '<rootDir>/test/phone/Resolver.js',
  setupFiles: ['<rootDir>/test/phone/NativeViews.js'],
  transform: {
    '^(?!.*node_modules).*\\.js$': [
      'babel-jest',
      {...babel, plugins: [...babel.plugins, 'react-native-worklets/plugin']},
    ],
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiled.join('|')})/)`,
    '/react-native-(paper|svg)/lib/commonjs/.*\\.js$',
  ],
});

module.exports = {testTimeout: 300000, projects: ['ios', 'android'].map(tourOn)};
