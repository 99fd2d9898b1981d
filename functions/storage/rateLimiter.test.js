import { RATE_LIMITS } from '@constata/core';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import { createRateLimiter } from './rateLimiter.js';

const LIMIT_NAME = 'wrongSessionCodesPerClient';
const { maxAmount, windowMs } = RATE_LIMITS[LIMIT_NAME];
const RATE_LIMITED = { status: 429, code: 'rateLimited' };

let server;
let rateLimiter;

beforeEach(async () => {
  server = await startTestServer();
  rateLimiter = server.context.rateLimiter;
});
afterEach(() => server.stop());

async function countFulfilled(promises) {
  const results = await Promise.allSettled(promises);
  return results.filter(({ status }) => status === 'fulfilled').length;
}

test.each(Object.entries(RATE_LIMITS))('%s allows its amount and no more', async (name, limit) => {
  await rateLimiter.consumeQuota(name, 'client', limit.maxAmount);

  await expect(rateLimiter.consumeQuota(name, 'client')).rejects.toMatchObject(RATE_LIMITED);
});

test('each key has its own counter', async () => {
  await rateLimiter.consumeQuota(LIMIT_NAME, 'first', maxAmount);

  await expect(rateLimiter.consumeQuota(LIMIT_NAME, 'second')).resolves.toBeUndefined();
});

test('a refused amount is not counted', async () => {
  await countFulfilled([rateLimiter.consumeQuota(LIMIT_NAME, 'client', maxAmount + 1)]);

  await expect(rateLimiter.consumeQuota(LIMIT_NAME, 'client', maxAmount)).resolves.toBeUndefined();
});

test('a refunded amount can be consumed again', async () => {
  await rateLimiter.consumeQuota(LIMIT_NAME, 'client', maxAmount);
  await rateLimiter.refundQuota(LIMIT_NAME, 'client');

  await expect(rateLimiter.consumeQuota(LIMIT_NAME, 'client')).resolves.toBeUndefined();
});

test('assertBelowLimit counts nothing', async () => {
  await rateLimiter.assertBelowLimit(LIMIT_NAME, 'client');

  await expect(rateLimiter.consumeQuota(LIMIT_NAME, 'client', maxAmount)).resolves.toBeUndefined();
});

test('assertBelowLimit refuses an exhausted key', async () => {
  await rateLimiter.consumeQuota(LIMIT_NAME, 'client', maxAmount);

  await expect(rateLimiter.assertBelowLimit(LIMIT_NAME, 'client')).rejects.toMatchObject(
    RATE_LIMITED,
  );
});

test('the counter restarts after its window', async () => {
  await rateLimiter.consumeQuota(LIMIT_NAME, 'client', maxAmount);
  server.advanceClock(windowMs);

  await expect(rateLimiter.consumeQuota(LIMIT_NAME, 'client', maxAmount)).resolves.toBeUndefined();
});

test('concurrent calls on two function instances admit exactly the limit', async () => {
  const rateLimiters = [rateLimiter, createRateLimiter(server.context)];

  const attempts = Array.from({ length: maxAmount + 4 }, (_, index) =>
    rateLimiters[index % 2].consumeQuota(LIMIT_NAME, 'client'),
  );

  expect(await countFulfilled(attempts)).toBe(maxAmount);
});

test('a counter does not store its key', async () => {
  await rateLimiter.consumeQuota(LIMIT_NAME, '192.0.2.7');

  const [counter] = (await server.context.firestore.collection('rateCounters').get()).docs;
  expect(JSON.stringify([counter.id, counter.data()])).not.toContain('192.0.2.7');
});
