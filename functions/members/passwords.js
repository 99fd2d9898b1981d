import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

export const MIN_PASSWORD_LENGTH = 12;

// 32 MiB per hash, so that concurrent sign-ins fit in one function instance's memory.
const SCRYPT_PARAMETERS = { cost: 2 ** 15, blockSize: 8, parallelization: 3 };
const MAX_MEMORY_BYTES = 64 * 1024 * 1024;
const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;

function deriveKey(password, salt, parameters) {
  // Keyboards encode an accented letter as one code point or as two.
  return promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTE_COUNT, {
    ...parameters,
    maxmem: MAX_MEMORY_BYTES,
  });
}

export async function hashPassword(password) {
  const salt = randomBytes(SALT_BYTE_COUNT).toString('base64');
  const key = await deriveKey(password, salt, SCRYPT_PARAMETERS);
  return { parameters: SCRYPT_PARAMETERS, salt, key: key.toString('base64') };
}

/** Takes as long without a `passwordHash` as with one, so that timing reveals no account. */
export async function verifyPassword(password, passwordHash) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  const key = await deriveKey(password, passwordHash.salt, passwordHash.parameters);
  return timingSafeEqual(key, Buffer.from(passwordHash.key, 'base64'));
}
