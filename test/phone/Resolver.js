const resolve = require('react-native-reanimated/jest/resolver');

// As in Metro. Only in its source can Babel tell which of the library's callbacks are worklets.
const fromSource = (manifest) => (manifest['react-native'] ? {...manifest, main: manifest['react-native']} : manifest);

module.exports = (request, options) =>
  resolve(
    request,
    request.startsWith('react-native-gesture-handler') ? {...options, packageFilter: fromSource} : options,
  );
