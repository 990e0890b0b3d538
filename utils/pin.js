import { getRandomBytes } from 'expo-crypto';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;

// The largest multiple of 10 that fits a byte. Skipping the bytes from there up keeps all digits equally likely.
const BYTE_LIMIT = 250;

export function generatePin() {
  let pin = '';
  while (pin.length < MAX_PIN_LENGTH) {
    const [byte] = getRandomBytes(1);
    if (byte < BYTE_LIMIT) {
      pin += byte % 10;
    }
  }
  return pin;
}
