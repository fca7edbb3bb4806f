import crc32 from 'crc-32';
import {zlibSync} from 'fflate';

const SIGNATURE = [137, 80, 78, 71, 13, 10, 26, 10];

const EIGHT_BIT_PALETTE = [8, 3, 0, 0, 0];

const bytesOf = (text) => new TextEncoder().encode(text);

function uint32(number) {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, number);
  return bytes;
}

function chunk(name, data) {
  const body = [...bytesOf(name), ...data];
  return [...uint32(data.length), ...body, ...uint32(crc32.buf(body))];
}

/** `lines` hold each line's filter byte, then an index into the `[red, green, blue]` palette for each pixel. */
export const pngOf = ({width, height, palette, lines}) =>
  Uint8Array.from([
    ...SIGNATURE,
    ...chunk('IHDR', [...uint32(width), ...uint32(height), ...EIGHT_BIT_PALETTE]),
    ...chunk('PLTE', palette.flat()),
    ...chunk('IDAT', zlibSync(lines)),
    ...chunk('IEND', []),
  ]);
