const ITERATIONS = 310000;
const SALT_BYTES = 16;

export const FEWEST_DIGITS = 4;
export const MOST_DIGITS = 8;

export const isWellFormed = (pin) =>
  typeof pin === 'string' && new RegExp(`^\\d{${FEWEST_DIGITS},${MOST_DIGITS}}$`).test(pin);

const keyOf = async (crypto, pin, {salt, iterations}) =>
  Array.from(await crypto.deriveKey(pin, Uint8Array.from(salt), iterations));

/** All that is kept of a PIN: `{salt, iterations, key}`. */
export async function verifierOf(crypto, pin) {
  const recipe = {salt: Array.from(crypto.randomBytes(SALT_BYTES)), iterations: ITERATIONS};
  return {...recipe, key: await keyOf(crypto, pin, recipe)};
}

export const isRightPin = async (crypto, pin, verifier) =>
  isWellFormed(pin) && String(await keyOf(crypto, pin, verifier)) === String(verifier.key);
