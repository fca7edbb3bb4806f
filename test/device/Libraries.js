/* eslint-env jest */
// The native libraries that the file adapters share. Import this before an adapter.

jest.mock('react-native-fs', () => require('./PhoneDisk').reactNativeFs);

jest.mock('react-native-quick-crypto', () => require('node:crypto'));

jest.mock('react-native-quick-base64', () => ({
  toByteArray: (text) => new Uint8Array(Buffer.from(text, 'base64')),
  fromByteArray: (bytes) => Buffer.from(bytes).toString('base64'),
}));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS'},
  types: {allFiles: '*/*', images: 'image/*'},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));

jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: {UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE'},
  viewDocument: jest.fn(),
}));
