/** @jest-environment-options {"customExportConditions": ["react-native"]} */

// Hermes has neither global, and xlsx, fflate and the text decoder each take other paths without them.
delete global.Buffer;
delete global.TextDecoder;

describe('with only the globals that a phone has', () => {
  require('./Files.test');
  require('./Columns.test');
});
