const esmOnlyPackages = ['d3-[a-z-]+', 'internmap', '@exodus/bytes'];

module.exports = {
  roots: ['<rootDir>/test', '<rootDir>/js'],
  testMatch: ['**/*.test.js'],
  testEnvironment: '<rootDir>/test/support/SqliteEnvironment.js',
  testTimeout: 60000,
  transform: {'\\.m?js$': ['babel-jest', require('./dev/babel.node')]},
  transformIgnorePatterns: [`/node_modules/(?!(${esmOnlyPackages.join('|')})/)`],
};
