import {createCipheriv, pbkdf2Sync} from 'node:crypto';
import {webCrypto} from '../../dev/standins/Crypto';

const [key, iv, aad, bytes] = [32, 12, 20, 70000].map(webCrypto.randomBytes);
const hex = (content) => Buffer.from(content).toString('hex');

test('derives the standard PBKDF2 key from UTF-8 text', async () => {
  expect(hex(await webCrypto.deriveKey('质量 café', aad, 1000))).toBe(
    hex(pbkdf2Sync('质量 café', aad, 1000, 32, 'sha256')),
  );
});

test('seals as standard AES-256-GCM, with the tag last', async () => {
  const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(aad);
  const sealed = await webCrypto.seal({key, iv, aad, bytes});

  expect(hex(sealed)).toBe(hex(Buffer.concat([cipher.update(bytes), cipher.final(), cipher.getAuthTag()])));
  expect(hex(await webCrypto.unseal({key, iv, aad, bytes: sealed}))).toBe(hex(bytes));
});

test('unseals nothing from another key, other associated data or a cut tag', async () => {
  const message = {key, iv, aad, bytes: await webCrypto.seal({key, iv, aad, bytes})};

  expect(await webCrypto.unseal({...message, key: webCrypto.randomBytes(32)})).toBeNull();
  expect(await webCrypto.unseal({...message, aad: iv})).toBeNull();
  expect(await webCrypto.unseal({...message, bytes: message.bytes.subarray(0, 15)})).toBeNull();
});
