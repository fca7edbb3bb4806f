/* eslint-env jest */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

// The space and the accent are what a URI must encode.
export const container = fs.mkdtempSync(path.join(os.tmpdir(), 'clausebook é '));

const GIGABYTE = 1024 ** 3;

/** react-native-fs over a temporary folder laid out as on iOS. As on Android, copying or moving replaces a file. */
export const reactNativeFs = {
  DocumentDirectoryPath: `${container}/Documents`,
  CachesDirectoryPath: `${container}/Library/Caches`,
  exists: async (location) => fs.existsSync(location),
  stat: (location) => fs.promises.stat(location),
  mkdir: (location) => fs.promises.mkdir(location, {recursive: true}),
  readdir: (location) => fs.promises.readdir(location),
  readDir: async (location) => fs.readdirSync(location).map((name) => ({name, path: `${location}/${name}`})),
  read: async (location, length, position, encoding) =>
    fs
      .readFileSync(location)
      .subarray(position, length ? position + length : undefined)
      .toString(encoding),
  appendFile: (location, text, encoding) => fs.promises.appendFile(location, text, encoding),
  copyFile: (from, to) => fs.promises.copyFile(from, to),
  moveFile: (from, to) => fs.promises.rename(from, to),
  unlink: (location) => fs.promises.rm(location, {recursive: true}),
  getFSInfo: async () => ({freeSpace: GIGABYTE, totalSpace: 64 * GIGABYTE}),
};

export const leaveFree = (freeSpace) => jest.spyOn(reactNativeFs, 'getFSInfo').mockResolvedValue({freeSpace});

/** Writes a file as a native library would, beside the app's cache/, and gives its location. */
export function libraryFile(name, text) {
  const location = `${reactNativeFs.CachesDirectoryPath}/${name}`;
  fs.mkdirSync(path.dirname(location), {recursive: true});
  fs.writeFileSync(location, text);
  return location;
}

export const textInCache = (cachePath) => fs.readFileSync(`${reactNativeFs.CachesDirectoryPath}/${cachePath}`, 'utf8');

beforeEach(() => {
  fs.mkdirSync(reactNativeFs.DocumentDirectoryPath, {recursive: true});
  fs.mkdirSync(reactNativeFs.CachesDirectoryPath, {recursive: true});
});

afterEach(() => {
  jest.restoreAllMocks();
  fs.rmSync(container, {recursive: true});
});
