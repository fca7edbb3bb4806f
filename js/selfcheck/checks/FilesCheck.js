import {insist, sameBytes, SCRATCH} from './Expect';

// Reads straddle the writes, and neither is a multiple of three, so the base64 that carries them needs padding.
const WRITE_BYTES = 1024 * 1024;
const READ_BYTES = 700001;
const TOTAL_BYTES = 2 * WRITE_BYTES + 5;

const [WRITTEN, COPIED, MOVED] = ['written.bin', 'copied.bin', 'moved 冰箱.bin'].map((name) => `${SCRATCH}/${name}`);

export async function checkFiles({device: {files}}) {
  const content = new Uint8Array(TOTAL_BYTES).map((_, position) => position % 257);
  for (let position = 0; position < TOTAL_BYTES; position += WRITE_BYTES) {
    await files.append(WRITTEN, content.subarray(position, position + WRITE_BYTES));
  }
  await files.copy(WRITTEN, COPIED);
  await files.move(COPIED, MOVED);
  insist((await files.size(MOVED)) === TOTAL_BYTES, 'size');

  // The last read starts past the end, and must give nothing.
  for (let position = 0; position < TOTAL_BYTES + READ_BYTES; position += READ_BYTES) {
    const start = Math.min(position, TOTAL_BYTES);
    insist(sameBytes(await files.read(MOVED, start, READ_BYTES), content.subarray(start, start + READ_BYTES)), 'bytes');
  }

  await files.remove(MOVED);
  insist((await files.size(MOVED)) === null, 'removal');
}
