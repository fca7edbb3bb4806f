import {statSync} from 'node:fs';
import fs from 'node:fs/promises';
import {dirname} from 'node:path';

const stat = (path) => statSync(path, {throwIfNoEntry: false});

async function withFolder(path) {
  await fs.mkdir(dirname(path), {recursive: true});
  return path;
}

/** The computer's own disk, in the shape of MemoryDisk.js. */
export const nodeDisk = {
  async size(path) {
    const entry = stat(path);
    return entry?.isFile() ? entry.size : null;
  },
  async read(path, position, length) {
    const file = await fs.open(path);
    try {
      const {buffer, bytesRead} = await file.read(new Uint8Array(length), 0, length, position);
      return buffer.subarray(0, bytesRead);
    } finally {
      await file.close();
    }
  },
  list: async (folder) => (stat(folder)?.isDirectory() ? fs.readdir(folder) : []),
  write: async (path, bytes) => fs.writeFile(await withFolder(path), bytes),
  append: async (path, bytes) => fs.appendFile(await withFolder(path), bytes),
  copy: async (from, to) => fs.copyFile(from, await withFolder(to)),
  move: async (from, to) => fs.rename(from, await withFolder(to)),
  remove: (path) => fs.rm(path, {recursive: true, force: true}),
};
