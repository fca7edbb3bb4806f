import RNFS from 'react-native-fs';

/** Where a path of the app lies on this phone today. iOS moves the app's folders at each update. */
export function locate(path) {
  const parts = path.split('/').filter(Boolean);
  // Android reads a location as a URI, so these three characters would name another file.
  if (!/^(data|cache)(\/|$)/.test(path) || parts.includes('..') || /[#?%]/.test(path)) {
    throw new Error(`Not a path in data/ or cache/: ${path}`);
  }
  return [parts[0] === 'data' ? RNFS.DocumentDirectoryPath : RNFS.CachesDirectoryPath, ...parts].join('/');
}

export const folderOf = (location) => location.slice(0, location.lastIndexOf('/'));

export const uriOf = (path) => `file://${locate(path).split('/').map(encodeURIComponent).join('/')}`;

export const locationOf = (fileUri) => decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
