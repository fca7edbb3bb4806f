import {Inflate, strFromU8, zipSync} from 'fflate';
import {RuleError} from '../../utilities/Errors';

// fflate does not give out the checksums of a ZIP's directory, so the directory is read here.

const DIRECTORY_END = 0x06054b50;
const DIRECTORY_ENTRY = 0x02014b50;
const IN_ZIP64_FIELD = 0xffffffff;
const CHUNK_BYTES = 16384;

const damaged = () => new RuleError('import.refused.damaged');

function demand(isSound) {
  if (!isSound) {
    throw damaged();
  }
}

/** Each file of a ZIP as `{name, crc, size, isStored, packed}`. */
export function zipEntries(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const short = (position) => view.getUint16(position, true);
  const long = (position) => view.getUint32(position, true);
  const nameAt = (position, length) => strFromU8(bytes.subarray(position, position + length), true);

  let end = bytes.length - 22;
  while (end >= 0 && long(end) !== DIRECTORY_END) {
    end--;
  }
  demand(end >= 0);
  const isZip64 = long(end + 16) === IN_ZIP64_FIELD;
  const [start, count] = isZip64 ? [48, 32].map((at) => long(long(end - 12) + at)) : [long(end + 16), short(end + 10)];

  const entries = [];
  for (let at = start; long(at) === DIRECTORY_ENTRY; at += 46 + short(at + 28) + short(at + 30) + short(at + 32)) {
    const name = nameAt(at + 46, short(at + 28));
    let zip64Field = at + 46 + name.length - 4;
    const [size, packedSize, header] = [24, 20, 42].map((field) =>
      long(long(at + field) === IN_ZIP64_FIELD ? (zip64Field += 8) : at + field),
    );
    // No checksum covers a name, but each is written twice.
    demand(nameAt(header + 30, short(header + 26)) === name);
    const data = header + 30 + name.length + short(header + 28);
    const packed = bytes.subarray(data, data + packedSize);
    entries.push({name, crc: view.getInt32(at + 16, true), size, isStored: short(at + 10) === 0, packed});
  }
  demand(entries.length === count);
  return entries;
}

/** An entry's content, if its size is the promised one. `onChunk` can stop the work by throwing. */
function unpack({size, isStored, packed}, onChunk) {
  const content = new Uint8Array(size);
  let length = 0;
  function take(chunk) {
    content.set(chunk, length);
    length += chunk.length;
    onChunk?.(chunk);
  }
  const stream = isStored ? {push: take} : new Inflate(take);
  try {
    for (let start = 0; start < packed.length; start += CHUNK_BYTES) {
      stream.push(packed.subarray(start, start + CHUNK_BYTES), start + CHUNK_BYTES >= packed.length);
    }
  } catch (error) {
    throw error instanceof RuleError ? error : damaged();
  }
  demand(length === size);
  return content;
}

/** These entries as an archive with no compression, if each has its checksum. `watcherOf(entry)` may give an `onChunk`. */
export function repack(entries, watcherOf) {
  const parts = [...new Map(entries.map((entry) => [entry.name, entry])).values()];
  const bytes = zipSync(Object.fromEntries(parts.map((part) => [part.name, unpack(part, watcherOf(part))])), {
    level: 0,
  });
  demand(zipEntries(bytes).every(({crc}, index) => crc === parts[index].crc));
  return bytes;
}
