import {sum} from '../utilities/Lists';
import {decodeManifest, encodeManifest} from './Manifest';
import {createSealedFile, damaged, gather, openSealedFile, readingAhead, readSome, sealedSize} from './SealedFile';

// The content of a backup: its manifest's length, the manifest, and then the files that it lists, end to end.
const LENGTH_BYTES = 4;

export const sizeOfFiles = (entries) => sum(entries.map(({size}) => size));

/** Gives `read()`: the next bytes of these files, end to end, or nothing after the last. */
function readInTurn(files, entries, sourceOf) {
  let [index, position] = [0, 0];
  return async () => {
    while (position === entries[index]?.size) {
      [index, position] = [index + 1, 0];
    }
    const entry = entries[index];
    const bytes = entry && (await readSome(files, sourceOf(entry.path), position, entry.size - position));
    position += bytes?.length ?? 0;
    return bytes;
  };
}

/** Packs the manifest's files, each from `sourceOf(its path)`. `advance(bytes)` hears of every step. */
export async function writeArchive(device, {path, passphrase, manifest, sourceOf}, advance) {
  const text = encodeManifest(manifest);
  const length = new Uint8Array(LENGTH_BYTES);
  new DataView(length.buffer).setUint32(0, text.length);

  const contentSize = LENGTH_BYTES + text.length + sizeOfFiles(manifest.files);
  const write = await createSealedFile(device, path, passphrase, contentSize);
  await write(length);
  await write(text);
  const read = readingAhead(readInTurn(device.files, manifest.files, sourceOf));
  for (let bytes = await read(); bytes; bytes = await read()) {
    await write(bytes);
    advance(bytes.length);
  }
}

/**
 * Gives a backup's `manifest`, and `unpack(targetOf, advance)`, which can be called once. That authenticates every
 * file, and writes out those for whose path `targetOf` gives a place.
 */
export async function openArchive(device, {path, passphrase}) {
  const {size, next} = await openSealedFile(device, path, passphrase);
  const length = new DataView((await gather(next, LENGTH_BYTES)).slice().buffer).getUint32(0);
  if (length > size) {
    throw damaged();
  }
  const manifest = decodeManifest(await gather(next, length));
  if (size !== sealedSize(LENGTH_BYTES + length + sizeOfFiles(manifest.files))) {
    throw damaged();
  }

  async function unpack(targetOf, advance) {
    for (const entry of manifest.files) {
      const target = targetOf(entry.path);
      let left = entry.size;
      do {
        const bytes = left > 0 ? await next(left) : new Uint8Array();
        if (target) {
          await device.files.append(target, bytes);
        }
        left -= bytes.length;
        advance?.(bytes.length);
      } while (left > 0);
    }
  }
  return {manifest, unpack};
}
