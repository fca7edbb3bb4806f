import {webCrypto} from '../../dev/standins/Crypto';
import {crypto} from '../../js/device/Crypto';

jest.mock('react-native-quick-crypto', () => require('node:crypto'));

const fromHex = (hex) => new Uint8Array(Buffer.from(hex, 'hex'));
const aMessage = (length) => ({
  key: crypto.randomBytes(32),
  iv: crypto.randomBytes(12),
  aad: crypto.randomBytes(9),
  bytes: crypto.randomBytes(length),
});

test('sealing gives the published AES-256-GCM answer, ciphertext then tag', async () => {
  const sealed = await crypto.seal({key: new Uint8Array(32), iv: new Uint8Array(12), bytes: new Uint8Array(16)});

  expect(sealed).toEqual(fromHex('cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919'));
});

test('the phone and the browser derive the same key from an accented passphrase', async () => {
  const input = ['Hématologie 检验科', crypto.randomBytes(16), 1000];

  expect(await crypto.deriveKey(...input)).toEqual(await webCrypto.deriveKey(...input));
});

test('an impossible iteration count rejects', async () => {
  await expect(crypto.deriveKey('ten letters', crypto.randomBytes(16), 0)).rejects.toThrow('iterations');
});

test.each([0, 1, 5000])('the phone opens %i bytes that the browser sealed', async (length) => {
  const message = aMessage(length);

  expect(await crypto.unseal({...message, bytes: await webCrypto.seal(message)})).toEqual(message.bytes);
});

test.each(['key', 'iv', 'aad', 'bytes'])('nothing is given out when the %s changed', async (part) => {
  const message = aMessage(40);
  const sealed = {...message, bytes: await crypto.seal(message)};

  sealed[part][0] += 1;

  expect(await crypto.unseal(sealed)).toBeNull();
});

test('a shortened tag, which the library would accept, is refused', async () => {
  const message = aMessage(0);
  const tag = await crypto.seal(message);

  expect(await crypto.unseal({...message, bytes: tag.subarray(0, 12)})).toBeNull();
});
