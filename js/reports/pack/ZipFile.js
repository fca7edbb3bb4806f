import CRC32 from 'crc-32';
import {deflateSync, strToU8, Zip} from 'fflate';
import {DeviceError} from '../../utilities/Errors';

const CHUNK_BYTES = 1024 * 1024;
const [STORED, DEFLATED] = [0, 8];

/** A ZIP that is written to `path` as it grows. Its entries are plain objects, so that crc-32 gives their checksums. */
export function openZipFile({files, clock}, path) {
  const mtime = clock.now();
  const output = [];
  const zip = new Zip((error, chunk) => output.push(error ?? chunk));

  async function flush() {
    for (const chunk of output.splice(0)) {
      if (chunk instanceof Error) {
        throw chunk;
      }
      await files.append(path, chunk);
    }
  }

  function begin(filename, compression) {
    const entry = {filename, compression, mtime, size: 0, crc: 0};
    zip.add(entry);
    return (content, packed, isLast) => {
      entry.size += content.length;
      entry.crc = CRC32.buf(content, entry.crc);
      entry.ondata(null, packed, isLast);
      return flush();
    };
  }

  return {
    addText(name, text) {
      const bytes = strToU8(text);
      return begin(name, DEFLATED)(bytes, deflateSync(bytes, {level: 1}), true);
    },

    /** Photos and PDFs are compressed already, so a file is stored as it is. */
    async addFile(name, source, size, onBytes) {
      const write = begin(name, STORED);
      for (let position = 0, isLast = false; !isLast;) {
        const bytes = await files.read(source, position, CHUNK_BYTES);
        position += bytes.length;
        isLast = position >= size;
        if (!isLast && bytes.length === 0) {
          throw new DeviceError('storageFailed');
        }
        await write(bytes, bytes, isLast);
        onBytes(bytes.length);
      }
    },

    close() {
      zip.end();
      return flush();
    },
  };
}
