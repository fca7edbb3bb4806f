import {insist, sameBytes} from './Expect';

const bytesOf = (hex) => Uint8Array.from(hex.match(/../g), (pair) => parseInt(pair, 16));

// PBKDF2-HMAC-SHA256, from RFC 7914, section 11.
const DERIVATION = ['Password', bytesOf('4e61436c'), 80000];
const DERIVED = bytesOf('4ddcd8f60b98be21830cee5ef22701f9641a4418d04c0414aeff08876b34ab56');

// Test case 16 of McGrew and Viega's specification of GCM.
const CIPHER = {
  key: bytesOf('feffe9928665731c6d6a8f9467308308feffe9928665731c6d6a8f9467308308'),
  iv: bytesOf('cafebabefacedbaddecaf888'),
  aad: bytesOf('feedfacedeadbeeffeedfacedeadbeefabaddad2'),
};
const PLAIN = bytesOf(
  'd9313225f88406e5a55909c5aff5269a86a7a9531534f7da2e4c303d8a318a72' +
    '1c3c0c95956809532fcf0e2449a6b525b16aedf5aa0de657ba637b39',
);
const SEALED = bytesOf(
  '522dc1f099567d07f47f37a32a84427d643a8cdcbfe5c0c97598a2bd2555d1aa' +
    '8cb08e48590dbb3da7b08b1056828838c5f61e6393ba7a0abcc9f662' +
    '76fc6ece0f4e1768cddf8853bb2d551b',
);

export async function checkEncryption({device: {crypto}}) {
  insist(sameBytes(await crypto.deriveKey(...DERIVATION), DERIVED), 'key');
  insist(sameBytes(await crypto.seal({...CIPHER, bytes: PLAIN}), SEALED), 'cipher');
  insist(sameBytes(await crypto.unseal({...CIPHER, bytes: SEALED}), PLAIN), 'cipher');
  for (const altered of [0, SEALED.length - 1]) {
    const bytes = SEALED.map((byte, position) => (position === altered ? byte + 1 : byte));
    insist((await crypto.unseal({...CIPHER, bytes})) === null, 'tampering');
  }
  insist(!sameBytes(crypto.randomBytes(16), crypto.randomBytes(16)), 'randomness');
}
