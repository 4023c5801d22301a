// expo-crypto, which hashes at once and then resolves to an ArrayBuffer.
import { createHash } from 'node:crypto';

export { getRandomValues, randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA1: 'SHA-1' };

export async function digest(algorithm, bytes) {
    return new Uint8Array(createHash(algorithm.replace('-', '')).update(bytes).digest()).buffer;
}
