// Ids for records that the device makes. Hermes has no `crypto`, so the randomness is handed in.
import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

export function freshId(): string {
  return v4({ random: getRandomBytes(16) });
}
