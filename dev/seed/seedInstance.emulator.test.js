import { listFormSummaries } from '../../functions/forms/formStore.js';
import { findMember, listMembers } from '../../functions/members/memberStore.js';
import { startTestServer } from '../testing/serverHarness.js';
import { TEST_LOGIN } from './demoAccounts.js';
import { seedForms } from './forms/index.js';
import { seedDemoInstance } from './seedInstance.js';

let server;

afterEach(() => server.stop());

test('seedDemoInstance writes nothing to an instance that is not a demo', async () => {
  server = await startTestServer({ settings: { isDemo: false } });

  await expect(seedDemoInstance(server.context)).rejects.toThrow('not configured as a demo');

  expect(await listMembers(server.context)).toEqual([]);
});

test('seedDemoInstance creates no test login', async () => {
  server = await startTestServer({ settings: { isDemo: true } });

  await seedDemoInstance(server.context);

  expect(await findMember(server.context, TEST_LOGIN.id)).toBeNull();
});

test('a repeated seedDemoInstance publishes no new form version', async () => {
  server = await startTestServer({ settings: { isDemo: true } });

  await seedDemoInstance(server.context);
  await seedDemoInstance(server.context);

  const summaries = await listFormSummaries(server.context);
  expect(summaries.map(summary => summary.version)).toEqual(seedForms.map(() => 1));
});
