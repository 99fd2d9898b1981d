import { getPrincipalKey } from '@constata/core';

/** Returns a storage key in the cache of `principal`; without `parts`, the prefix of all of them. */
export function getCacheKey(principal, ...parts) {
  return `cache/${getPrincipalKey(principal)}/${parts.join('/')}`;
}
