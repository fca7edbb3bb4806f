const esmOnlyPackages = ['d3-[a-z-]+', 'internmap', '@exodus/bytes'];

const everyTest = {
  roots: ['<rootDir>/test', '<rootDir>/js'],
  testMatch: ['**/*.test.js'],
  testEnvironment: '<rootDir>/test/support/SqliteEnvironment.js',
  transform: {'\\.m?js$': ['babel-jest', require('./dev/babel.node')]},
  transformIgnorePatterns: [`/node_modules/(?!(${esmOnlyPackages.join('|')})/)`],
};

// The date tests run again far to the east of UTC, and far to the west where clocks also change.
const dateTestsIn = (timeZone) => ({
  ...everyTest,
  displayName: timeZone,
  testMatch: ['<rootDir>/test/schedules/!(Property).test.js'],
  testEnvironment: '<rootDir>/test/support/ZonedEnvironment.js',
  globals: {timeZone},
});

module.exports = {
  testTimeout: 60000,
  projects: [everyTest, dateTestsIn('Asia/Shanghai'), dateTestsIn('America/Los_Angeles')],
};
