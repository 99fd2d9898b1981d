import { RATE_LIMITS } from '@constata/core';
import { startTestServer } from '../dev/testing/serverHarness.js';
import { deleteExpiredData } from './deleteExpiredData.js';

let server;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

test('deleteExpiredData deletes only the rate counters whose window has passed', async () => {
  const { firestore, rateLimiter } = server.context;
  await rateLimiter.consumeQuota('publicResponsesPerClient', 'client');
  await rateLimiter.consumeQuota('publicBytesPerToken', 'token', 500);
  server.advanceClock(RATE_LIMITS.publicResponsesPerClient.windowMs);

  await deleteExpiredData(server.context);

  const counters = await firestore.collection('rateCounters').get();
  expect(counters.docs.map(counter => counter.get('amount'))).toEqual([500]);
});

test('deleteExpiredData reports a failed task', async () => {
  const error = new Error('Firestore is unavailable');
  jest.spyOn(server.context.rateLimiter, 'deleteExpiredCounters').mockRejectedValue(error);

  await expect(deleteExpiredData(server.context)).rejects.toMatchObject({ errors: [error] });
});
