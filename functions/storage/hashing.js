import { createHash } from 'node:crypto';

/** Returns the SHA-256 of `data` (a string or bytes) in hexadecimal. */
export function calculateSha256(data) {
  return createHash('sha256').update(data).digest('hex');
}
