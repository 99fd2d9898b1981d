import { LIMITS, measureJsonBytes, RATE_LIMITS } from '@constata/core';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import { createMediaClient } from '../../dev/testing/serverUploads.js';
import { identifyCaller } from '../http/callers.js';

let server;
let member;

beforeEach(async () => {
  server = await startTestServer();
  member = await server.createMember();
});
afterEach(() => server.stop());

function buildItems(length, properties) {
  return Array.from({ length }, (_, index) => ({ id: `item${index}`, ...properties }));
}

/** Submits `values`, and returns `stored` or the most specific error code. */
async function getOutcome(form, values, { caller = member, responseId } = {}) {
  const { error } = (await server.submitResponse(caller, form, values, { responseId })).body;
  return error ? (error.details?.errors?.[0].code ?? error.code) : 'stored';
}

test.each([
  [LIMITS.textLength, 'stored'],
  [LIMITS.textLength + 1, 'textTooLong'],
])('a text of %i characters gives %s', async (length, expectedOutcome) => {
  const form = await server.publishForm();

  expect(await getOutcome(form, { note: 'ü'.repeat(length) })).toBe(expectedOutcome);
});

test.each([
  [LIMITS.tableRowCount, 'stored'],
  [LIMITS.tableRowCount + 1, 'tooManyRows'],
])('a table of %i rows and the most columns gives %s', async (rowCount, expectedOutcome) => {
  const columns = buildItems(LIMITS.tableColumnCount, { type: 'number' });
  const form = await server.publishForm({ fields: [{ id: 'rows', type: 'table', columns }] });
  const cells = Object.fromEntries(columns.map(({ id }) => [id, 12.5]));

  expect(await getOutcome(form, { rows: buildItems(rowCount, { cells }) })).toBe(expectedOutcome);
});

test.each([
  [LIMITS.responseBytes, 'stored'],
  [LIMITS.responseBytes + 1, 'responseTooLarge'],
])('%i bytes of answers to the most fields give %s', async (byteCount, expectedOutcome) => {
  const fields = buildItems(LIMITS.formFieldCount, { type: 'text' });
  const form = await server.publishForm({ fields });
  const values = Object.fromEntries(fields.map(({ id }) => [id, 'é'.repeat(222)]));
  values.item0 += 'x'.repeat(byteCount - measureJsonBytes(values));

  expect(await getOutcome(form, values)).toBe(expectedOutcome);
});

test.each([
  [LIMITS.attachmentCount, 'stored'],
  [LIMITS.attachmentCount + 1, 'tooManyResponseAttachments'],
])('%i attachments across two fields give %s', async (attachmentCount, expectedOutcome) => {
  const form = await server.publishForm({ fields: buildItems(2, { type: 'photo' }) });
  const file = await createMediaClient(server, member).uploadFile({ draftId: 'draft-1' });
  const photo = { ...file, width: 4, height: 3 };
  const values = { item0: buildItems(1, photo), item1: buildItems(attachmentCount - 1, photo) };

  expect(await getOutcome(form, values, { responseId: 'draft-1' })).toBe(expectedOutcome);
});

describe('public intake', () => {
  const CLIENT_ADDRESS = '192.0.2.7';
  const values = { note: 'The lift is stuck' };
  let form;
  let publicToken;

  function submitFrom(forwardedFor, responseId) {
    const caller = { headers: { 'X-Public-Token': publicToken, 'X-Forwarded-For': forwardedFor } };
    return getOutcome(form, values, { caller, responseId });
  }

  function consumeAllBut(limitName, key, remainingAmount) {
    const amount = RATE_LIMITS[limitName].maxAmount - remainingAmount;
    return server.context.rateLimiter.consumeQuota(limitName, key, amount);
  }

  beforeEach(async () => {
    form = await server.publishForm({ isPublic: true });
    publicToken = (await server.createAnonymousCaller(form)).token;
    await consumeAllBut('publicResponsesPerClient', CLIENT_ADDRESS, 1);
  });

  test("accepts a client's last response of the hour and refuses the next", async () => {
    expect(await submitFrom(CLIENT_ADDRESS)).toBe('stored');
    expect(await submitFrom(CLIENT_ADDRESS)).toBe('rateLimited');
  });

  test('tells a refused client when to retry', async () => {
    await submitFrom(CLIENT_ADDRESS);
    const headers = { 'X-Public-Token': publicToken, 'X-Forwarded-For': CLIENT_ADDRESS };

    const reply = await server.submitResponse({ headers }, form, values);

    expect(Number(reply.headers['retry-after'])).toBeGreaterThan(3000);
  });

  test('accepts another client meanwhile', async () => {
    await submitFrom(CLIENT_ADDRESS);

    expect(await submitFrom('192.0.2.8')).toBe('stored');
  });

  test('counts the address that the proxy appended, not one that the client sent', async () => {
    await submitFrom(CLIENT_ADDRESS);

    expect(await submitFrom(`192.0.2.8, ${CLIENT_ADDRESS}`)).toBe('rateLimited');
  });

  test('acknowledges a stored response to a client beyond the limit', async () => {
    await submitFrom(CLIENT_ADDRESS, 'draft-1');

    expect(await submitFrom(CLIENT_ADDRESS, 'draft-1')).toBe('stored');
  });

  test("accepts a token's last bytes of the day and then refuses every client", async () => {
    const caller = await identifyCaller(
      server.context,
      new Headers({ 'X-Public-Token': publicToken }),
    );
    await consumeAllBut('publicBytesPerToken', caller.id, measureJsonBytes(values));

    expect(await submitFrom('192.0.2.8')).toBe('stored');
    expect(await submitFrom('192.0.2.9')).toBe('rateLimited');
  });
});
