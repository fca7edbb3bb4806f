import {DeviceError} from '../../js/utilities/Errors';

const MAX_READ = 8 * 1024 ** 2;
const EMPTY_PHONE = 64 * 1024 ** 3;

/**
 * The phone's file rules over any disk. `dialogs` stands for the person: `choose({imagesOnly})` gives
 * `{name, mime, bytes}` or null, `view(file)` shows one, and `imageUri(location)` makes one drawable.
 */
export function createFiles({disk, root, dialogs}) {
  let free = EMPTY_PHONE;

  function locate(path) {
    const parts = path.split('/').filter(Boolean);
    // Android reads a path as a URI, so it misreads #, ? and %.
    if (!/^(data|cache)(\/|$)/.test(path) || parts.includes('..') || /[#?%]/.test(path)) {
      throw new Error(`Not a usable path in data/ or cache/: ${path}`);
    }
    return [root, ...parts].join('/');
  }

  const size = async (path) => disk.size(locate(path));
  const list = async (folder) => disk.list(locate(folder));
  const exists = async (path) => (await size(path)) !== null || (await list(path)).length > 0;
  const readAll = async (path) => disk.read(locate(path), 0, await sizeOfExisting(path));

  async function sizeOfExisting(path) {
    const bytes = await size(path);
    if (bytes === null) {
      throw new Error(`No such file: ${path}`);
    }
    return bytes;
  }

  async function pathsUnder(path) {
    if ((await size(path)) !== null) {
      return [path];
    }
    const names = await list(path);
    return (await Promise.all(names.map((name) => pathsUnder(`${path}/${name}`)))).flat().sort();
  }

  async function refuseExisting(path) {
    if (await exists(path)) {
      throw new Error(`Already exists: ${path}`);
    }
  }

  function spend(bytes) {
    if (bytes > free) {
      throw new DeviceError('storageFull');
    }
    free -= bytes;
  }

  async function append(path, bytes) {
    if (!(bytes instanceof Uint8Array)) {
      throw new TypeError('Only a Uint8Array can be appended');
    }
    spend(bytes.length);
    await disk.append(locate(path), bytes);
  }

  async function choose(options) {
    const picked = [];
    for (const {name, mime, bytes} of await dialogs.choose(options)) {
      const extension = /\.([a-z0-9]+)$/.exec(name.toLowerCase())?.[1] ?? 'bin';
      const path = `cache/picked/${crypto.randomUUID()}.${extension}`;
      await append(path, bytes);
      picked.push({path, name, mime: mime || 'application/octet-stream', size: bytes.length});
    }
    return picked;
  }

  return {
    size,
    list,
    append,
    pick: async ({imagesOnly = false} = {}) => (await choose({imagesOnly}))[0] ?? null,
    pickMany: () => choose({multiple: true}),
    async read(path, position, length) {
      // A length of 0 reads nothing on Android and everything on iOS.
      if (!(position >= 0 && length > 0 && length <= MAX_READ)) {
        throw new RangeError(`A read takes 1 byte to 8 MB, not ${length} bytes at ${position}`);
      }
      await sizeOfExisting(path);
      return disk.read(locate(path), position, length);
    },
    async copy(from, to) {
      await refuseExisting(to);
      spend(await sizeOfExisting(from));
      await disk.copy(locate(from), locate(to));
    },
    async move(from, to) {
      await refuseExisting(to);
      if (!(await exists(from))) {
        throw new Error(`Nothing to move at ${from}`);
      }
      await disk.move(locate(from), locate(to));
    },
    async remove(path) {
      const sizes = await Promise.all((await pathsUnder(path)).map(size));
      await disk.remove(locate(path));
      free += sizes.reduce((total, bytes) => total + bytes, 0);
    },
    freeSpace: async () => free,
    // As on the phone, a missing image fails only when it is drawn.
    imageUri: async (path) => dialogs.imageUri(locate(path)),
    // Android ignores the name that it is given.
    view: async (path, {mime}) => dialogs.view({path, name: path.split('/').pop(), mime, bytes: await readAll(path)}),

    // The phone has none of these. They serve tests and the other stand-ins.
    readAll,
    pathsUnder,
    overwrite: async (path, bytes) => disk.write(locate(path), bytes),
    setFreeSpace(bytes) {
      free = bytes;
    },
  };
}
