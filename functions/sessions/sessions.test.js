import { isSessionCode, LIMITS, MINUTE_MS } from '@constata/core';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import { startServerSession } from '../../dev/testing/serverSessions.js';
import { deleteExpiredData } from '../deleteExpiredData.js';

let server;
let session;

const countEdits = async () => (await session.reference.collection('edits').get()).size;
const isSessionStored = async () => (await session.reference.get()).exists;

function submitDraft(caller = session.host) {
  const options = { responseId: session.draftId, sessionId: session.id };
  return server.submitResponse(caller, session.form, { note: 'Scratch' }, options);
}

async function runCleanupAfter(durationMs) {
  server.advanceClock(durationMs);
  await deleteExpiredData(server.context);
}

beforeEach(async () => {
  server = await startTestServer();
  session = await startServerSession(server);
  await session.reference.collection('edits').add({ value: '"Scratch"' });
});
afterEach(() => server.stop());

describe('starting', () => {
  test('a session has a code from the alphabet', () => {
    expect(isSessionCode(session.code)).toBe(true);
  });

  test('a repeated request returns the open session with its edits', async () => {
    const { body } = await session.requestStart();

    expect(body.session).toMatchObject({ id: session.id, code: session.code });
    expect(await countEdits()).toBe(1);
  });

  test('a form that the member may not fill in is refused', async () => {
    const form = await server.publishForm({ visibleToRoles: ['manager'] });
    const body = { draftId: 'draft', formId: form.id, formVersion: form.version };

    await server.request.post('/sessions').set(session.host.headers).send(body).expect(403);
  });

  test("knowing the draft id does not give another member the host's session", async () => {
    const member = await server.createMember();

    const { body } = await session.requestStart().set(member.headers);

    expect(body.session.id).not.toBe(session.id);
  });

  test('a restart keeps the id, but neither the code, the participants nor the edits', async () => {
    await session.joinAsGuest();
    await session.requestEnd();

    const { body } = await session.requestStart();

    expect(body.session).toMatchObject({
      id: session.id,
      status: 'open',
      participants: [{ id: session.host.id }],
    });
    expect(body.session.code).not.toBe(session.code);
    expect(await countEdits()).toBe(0);
  });
});

describe('ending', () => {
  test('the edits stay for the host', async () => {
    await session.requestEnd().expect(200);

    expect(await countEdits()).toBe(1);
  });

  test('a member who joined cannot end the session', async () => {
    await session.requestEnd(await session.joinAsMember()).expect(403);
  });

  test('the status is expired after 12 hours', async () => {
    server.advanceClock(LIMITS.sessionDurationMs);

    const { body } = await server.request.get(session.path).set(session.host.headers);

    expect(body.session.status).toBe('expired');
  });

  test('discarding deletes the edits and receipts', async () => {
    await session.joinAsGuest();

    await server.request.delete(session.path).set(session.host.headers).expect(200);

    expect([await countEdits(), await session.listReceipts()]).toEqual([0, []]);
  });
});

describe('submitting', () => {
  test('only the host submits', async () => {
    const { body } = await submitDraft(await session.joinAsMember());

    expect(body.error.code).toBe('notSessionHost');
  });

  test('ends the session', async () => {
    await submitDraft().expect(200);

    await session.requestJoin().expect(410);
  });

  test('deletes the edits', async () => {
    await submitDraft().expect(200);

    expect(await countEdits()).toBe(0);
  });

  test("a guest's receipt names the response and outlives the session", async () => {
    await session.joinAsGuest();
    await submitDraft().expect(200);

    await runCleanupAfter(LIMITS.sessionDurationMs);

    expect(await isSessionStored()).toBe(false);
    expect(await session.listReceipts()).toMatchObject([{ responseId: session.draftId }]);
  });
});

describe('clean-up of a session that was not submitted', () => {
  const retentionEndMs = LIMITS.sessionDurationMs + LIMITS.sessionRetentionMs;

  test('keeps the edits until 30 days after the expiry', async () => {
    await runCleanupAfter(retentionEndMs - MINUTE_MS);

    expect(await countEdits()).toBe(1);
  });

  test('then deletes the session, its edits and its receipts', async () => {
    await session.joinAsGuest();

    await runCleanupAfter(retentionEndMs);

    expect([await isSessionStored(), await countEdits(), await session.listReceipts()]).toEqual([
      false,
      0,
      [],
    ]);
  });
});
