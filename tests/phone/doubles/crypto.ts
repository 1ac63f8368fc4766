// expo-crypto on Node's.
import { createHash, randomBytes, randomFillSync, randomUUID } from 'node:crypto';
import { native } from '../harness/process';

const getRandomBytes = (count: number) => new Uint8Array(randomBytes(count));

jest.doMock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  getRandomBytes,
  getRandomBytesAsync: native(getRandomBytes),
  getRandomValues: randomFillSync,
  randomUUID,
  digestStringAsync: native((algorithm: string, text: string) => createHash(algorithm).update(text).digest('hex')),
}));
