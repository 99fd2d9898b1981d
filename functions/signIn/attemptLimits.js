import { normalizeEmail } from '../members/memberStore.js';

/**
 * Runs `verify` as one sign-in attempt for `email` and resolves to `accepted`, `refused` or
 * `rateLimited`. Passwords and second-factor codes share the counters. An accepted attempt refunds
 * only itself, so knowing the password earns no further guesses at the code.
 */
export async function runLimitedAttempt({ rateLimiter }, { clientKey, email }, verify) {
  const counters = [
    ['failedSignInsPerClient', clientKey],
    ['failedSignInsPerAccount', normalizeEmail(email)],
  ];
  try {
    for (const [limitName, key] of counters) {
      await rateLimiter.consumeQuota(limitName, key);
    }
  } catch (error) {
    if (error.code === 'rateLimited') {
      return 'rateLimited';
    }
    throw error;
  }
  if (!(await verify())) {
    return 'refused';
  }
  await Promise.all(counters.map(([limitName, key]) => rateLimiter.refundQuota(limitName, key)));
  return 'accepted';
}
