import QuickCrypto from 'react-native-quick-crypto';
import {sum} from '../utilities/Lists';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const TAG_BYTES = 16;

/** One plain Uint8Array. The library's Buffer differs from it: its `slice` shares memory. */
function bytesOf(...buffers) {
  const bytes = new Uint8Array(sum(buffers.map(({length}) => length)));
  let offset = 0;
  for (const buffer of buffers) {
    bytes.set(buffer, offset);
    offset += buffer.length;
  }
  return bytes;
}

const withAad = (cipher, aad) => (aad?.length ? cipher.setAAD(aad) : cipher);

const deriveKey = (passphrase, salt, iterations) =>
  new Promise((resolve, reject) => {
    QuickCrypto.pbkdf2(passphrase, salt, iterations, KEY_BYTES, 'sha256', (error, key) =>
      error ? reject(error) : resolve(bytesOf(key)),
    );
  });

async function seal({key, iv, aad, bytes}) {
  const cipher = withAad(QuickCrypto.createCipheriv(CIPHER, key, iv), aad);
  return bytesOf(cipher.update(bytes), cipher.final(), cipher.getAuthTag());
}

async function unseal({key, iv, aad, bytes}) {
  // The library would accept a tag as short as one byte.
  if (bytes.length < TAG_BYTES) {
    return null;
  }
  const decipher = withAad(QuickCrypto.createDecipheriv(CIPHER, key, iv), aad);
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const unchecked = decipher.update(bytes.subarray(0, -TAG_BYTES));
  try {
    return bytesOf(unchecked, decipher.final());
  } catch {
    return null;
  }
}

export const crypto = {
  randomId: () => QuickCrypto.randomUUID(),
  randomBytes: (count) => bytesOf(QuickCrypto.randomBytes(count)),
  deriveKey,
  seal,
  unseal,
};
