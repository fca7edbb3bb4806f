import {strToU8} from 'fflate';
import {RuleError} from '../utilities/Errors';
import {plainForm} from './Passphrase';

// A backup can be larger than the phone's memory, so it is sealed a chunk at a time.
// docs/developers/backup-format.md gives the bytes.
const SIGNATURE = strToU8('CLAUSEBK\x01');
const SALT_BYTES = 16;
const IV_BYTES = 12;
const HEADER_BYTES = SIGNATURE.length + SALT_BYTES + IV_BYTES;
const CHUNK_BYTES = 1024 * 1024;
const TAG_BYTES = 16;
const ITERATIONS = 310000;

export const damaged = () => new RuleError('backup.errors.damaged');

/** The size of the file that holds this much content. */
export const sealedSize = (contentSize) =>
  HEADER_BYTES + contentSize + TAG_BYTES * Math.ceil(contentSize / CHUNK_BYTES);

/** Exactly `length` bytes, from a `next(most, offset)` that may give fewer at a time. */
export async function gather(next, length) {
  let bytes = new Uint8Array();
  for (let offset = 0; offset < length;) {
    const part = await next(length - offset, offset);
    if (part.length === length) {
      return part;
    }
    bytes = offset === 0 ? new Uint8Array(length) : bytes;
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** One byte or more, from a file that is known to hold them. */
export async function readSome(files, path, position, most) {
  const bytes = await files.read(path, position, Math.min(most, CHUNK_BYTES + TAG_BYTES));
  if (bytes.length === 0) {
    throw new Error(`${path} ended early`);
  }
  return bytes;
}

/** Stands in for `read`, and keeps one call ahead, so that the disk works while the last bytes are being used. */
export function readingAhead(read) {
  let coming;
  return async () => {
    const result = await (coming ?? read());
    coming = read();
    // Its failure is reported if its turn comes.
    coming.catch(() => {});
    return result;
  };
}

/** Gives a function that makes each chunk in turn a message for `seal` or `unseal`. */
async function chunkMessages(crypto, header, passphrase) {
  const salt = header.slice(SIGNATURE.length, -IV_BYTES);
  const key = await crypto.deriveKey(plainForm(passphrase), salt, ITERATIONS);
  let count = 0;
  return (bytes, isLast) => {
    const iv = header.slice(-IV_BYTES);
    const counter = new DataView(iv.buffer, IV_BYTES - 4);
    counter.setUint32(0, counter.getUint32(0) ^ count++);
    return {key, iv, aad: Uint8Array.of(...header, Number(isLast)), bytes};
  };
}

/** Starts a file that will hold exactly `contentSize` bytes. Gives `write(bytes)`. */
export async function createSealedFile({files, crypto}, path, passphrase, contentSize) {
  const header = Uint8Array.of(...SIGNATURE, ...crypto.randomBytes(SALT_BYTES + IV_BYTES));
  const nextMessage = await chunkMessages(crypto, header, passphrase);

  // Each chunk is sealed while the one before is written. Neither may still be running when a failure is reported.
  let unwritten = header;
  async function seal(bytes, isLast) {
    const steps = [files.append(path, unwritten), crypto.seal(nextMessage(bytes, isLast))];
    await Promise.allSettled(steps);
    [, unwritten] = await Promise.all(steps);
    if (isLast) {
      await files.append(path, unwritten);
    }
  }

  const chunk = new Uint8Array(CHUNK_BYTES);
  let written = 0;
  return async function write(bytes) {
    for (let offset = 0; offset < bytes.length;) {
      const start = written % CHUNK_BYTES;
      const part = bytes.subarray(offset, offset + CHUNK_BYTES - start);
      chunk.set(part, start);
      offset += part.length;
      written += part.length;
      const isLast = written === contentSize;
      if (isLast || written % CHUNK_BYTES === 0) {
        await seal(chunk.subarray(0, start + part.length), isLast);
      }
    }
  };
}

/** Gives the file's `size`, and `next(most)`: the next of its content, once the chunk that holds it is authenticated. */
export async function openSealedFile({files, crypto}, path, passphrase) {
  const size = await files.size(path);
  let position = 0;
  async function readOn(most) {
    const length = Math.min(most, size - position);
    const bytes = await gather((rest, offset) => readSome(files, path, position + offset, rest), length);
    position += length;
    return bytes;
  }

  const header = await readOn(HEADER_BYTES);
  if (size < sealedSize(1) || SIGNATURE.some((byte, index) => header[index] !== byte)) {
    throw damaged();
  }
  const nextMessage = await chunkMessages(crypto, header, passphrase);

  const readMessage = readingAhead(async () => nextMessage(await readOn(CHUNK_BYTES + TAG_BYTES), position === size));
  let unread = new Uint8Array();
  async function next(most) {
    if (unread.length === 0) {
      unread = await crypto.unseal(await readMessage());
      if (!unread?.length) {
        throw damaged();
      }
    }
    const part = unread.subarray(0, most);
    unread = unread.subarray(part.length);
    return part;
  }
  return {size, next};
}
