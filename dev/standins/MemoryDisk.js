/**
 * Plain storage with no rules of its own; Files.js adds the phone's.
 * `entries` maps each file's path to its content, as a list of Blobs.
 */
export function createMemoryDisk(entries = new Map()) {
  const pathsAt = (path) => [...entries.keys()].filter((each) => each === path || each.startsWith(`${path}/`));

  async function copy(from, to) {
    for (const path of pathsAt(from)) {
      await entries.set(to + path.slice(from.length), entries.get(path));
    }
  }

  async function remove(path) {
    for (const each of pathsAt(path)) {
      await entries.delete(each);
    }
  }

  return {
    copy,
    remove,
    async size(path) {
      return entries.get(path)?.reduce((total, part) => total + part.size, 0) ?? null;
    },
    async list(folder) {
      const names = pathsAt(folder).map((path) => path.slice(folder.length + 1).split('/')[0]);
      return [...new Set(names)].filter(Boolean);
    },
    async read(path, position, length) {
      return new Uint8Array(await new Blob(entries.get(path)).slice(position, position + length).arrayBuffer());
    },
    async write(path, bytes) {
      await entries.set(path, [new Blob([bytes])]);
    },
    async append(path, bytes) {
      await entries.set(path, [...(entries.get(path) ?? []), new Blob([bytes])]);
    },
    async move(from, to) {
      await copy(from, to);
      await remove(from);
    },
  };
}
