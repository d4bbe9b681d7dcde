import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** Hermes has no global crypto, which uuid reads unless it is given the bytes. */
export function createUuid(): string {
  return v4({ random: getRandomBytes(16) });
}
