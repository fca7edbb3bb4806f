import {bundleProblems} from '../../dev/commands/BundleProblems';

const problemsWith = (...extra) =>
  bundleProblems({
    sources: [
      'index.js',
      'js/device/Files.js',
      'node_modules/react-native/index.js',
      'node_modules/react-native-fs/FS.common.js',
      'node_modules/moment/dev/moment.js',
      ...extra,
    ],
    linked: ['react-native-fs'],
    hasNativeCode: (name) => name.includes('react-native'),
  });

test('a bundle of the app and its linked libraries passes', () => {
  expect(problemsWith()).toEqual([]);
});

test.each(['dev/standins/Files.js', 'test/support/TestDevice.js'])('a bundle that holds %s fails', (source) => {
  expect(problemsWith(source)).toEqual([expect.stringContaining(source)]);
});

test('a native library that is bundled but not linked is named once', () => {
  const files = ['index.js', 'version.js'].map((file) => `node_modules/@notifee/react-native/${file}`);

  expect(problemsWith(...files)).toEqual([expect.stringContaining('@notifee/react-native has native code')]);
});

test('a font beside the bundle fails', () => {
  const assets = ['drawable-mdpi/back.png', 'raw/icons.ttf'];

  expect(bundleProblems({sources: [], assets})).toEqual([expect.stringContaining('icons.ttf would ship twice')]);
});
