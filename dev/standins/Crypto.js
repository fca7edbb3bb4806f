const MAX_RANDOM_BYTES = 65536;

async function aesGcm(direction, {key, iv, aad, bytes}) {
  if (key.length !== 32) {
    throw new RangeError('AES-256 takes a key of 32 bytes');
  }
  const secret = await crypto.subtle.importKey('raw', key, 'AES-GCM', false, [direction]);
  return new Uint8Array(await crypto.subtle[direction]({name: 'AES-GCM', iv, additionalData: aad}, secret, bytes));
}

export const webCrypto = {
  randomId: () => crypto.randomUUID(),
  randomBytes(count) {
    const bytes = new Uint8Array(count);
    for (let start = 0; start < count; start += MAX_RANDOM_BYTES) {
      crypto.getRandomValues(bytes.subarray(start, start + MAX_RANDOM_BYTES));
    }
    return bytes;
  },
  async deriveKey(passphrase, salt, iterations) {
    const text = new TextEncoder().encode(passphrase);
    const secret = await crypto.subtle.importKey('raw', text, 'PBKDF2', false, ['deriveBits']);
    const algorithm = {name: 'PBKDF2', hash: 'SHA-256', salt, iterations};
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, secret, 256));
  },
  seal: (message) => aesGcm('encrypt', message),
  async unseal(message) {
    try {
      return await aesGcm('decrypt', message);
    } catch (error) {
      if (error.name === 'OperationError') {
        return null;
      }
      throw error;
    }
  },
};
