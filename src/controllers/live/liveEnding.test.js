import { LIMITS } from '@constata/core';
import { advanceTime, installFakeTimers } from '../../../dev/testing/fakeClock';
import { buildPhoto } from '../../../dev/testing/liveAttachments';
import {
  startHostPhone,
  startParticipantPhone,
  startTwoPhones,
} from '../../../dev/testing/liveHarness';

const HEARTBEAT_INTERVAL_MS = 10000;

installFakeTimers();

const getServerStatus = host => host.instance.sessions.getSession(host.session.id).status;
const submitDraft = host => host.services.submissions.submitDraft(host.draftId);

describe('the host', () => {
  test('ending merges the edits that the listener has not delivered', async () => {
    const { host, guest } = await startTwoPhones();
    host.adapters.sessionChannels.setSilent(true);
    guest.enterValues({ tenant: 'Rossi' });
    await advanceTime();

    await host.endSession();

    expect((await host.restart()).editor.getValue('tenant')).toBe('Rossi');
  });

  test('edits reach a host who was offline until after the expiry', async () => {
    const { host, guest } = await startTwoPhones();
    host.setOnline(false);
    guest.enterValues({ tenant: 'Rossi' });
    await advanceTime();
    host.instance.sessions.advanceClock(LIMITS.sessionDurationMs);

    const restartedHost = await host.restart({ isOnline: true });
    await advanceTime();

    expect(restartedHost.editor.getValue('tenant')).toBe('Rossi');
    expect(restartedHost.getLiveSession()).toBeUndefined();
  });

  test('an unsent edit that loses in the final merge is kept as a conflict', async () => {
    const { host, guest } = await startTwoPhones();
    host.setOnline(false);
    host.enterValues({ tenant: 'Keller', remarks: 'Walk-through' });
    await advanceTime();
    guest.enterValues({ tenant: 'Rossi' });
    await advanceTime();
    host.instance.sessions.advanceClock(LIMITS.sessionDurationMs);

    const restartedHost = await host.restart({ isOnline: true });
    await advanceTime();

    expect(restartedHost.getDraft().mergeConflicts).toEqual([
      { fieldPath: 'tenant', value: 'Keller' },
    ]);
  });

  test('the session continues if the request to end it fails', async () => {
    const { host, guest } = await startTwoPhones();
    host.network.injectFault('unavailable');
    await expect(host.endSession()).rejects.toMatchObject({ status: 503 });

    guest.enterValues({ tenant: 'Rossi' });
    await advanceTime(HEARTBEAT_INTERVAL_MS);

    expect(host.editor.getValue('tenant')).toBe('Rossi');
  });

  test('a second session shares what was changed after the first', async () => {
    const { host } = await startTwoPhones({ tenant: 'Old' });
    await host.endSession();
    host.enterValues({ tenant: 'New' });

    await host.services.liveSessions.startSession(host.draftId);
    const guest = await startParticipantPhone(host);
    await advanceTime();

    expect(guest.editor.getValue('tenant')).toBe('New');
  });

  test('deleting the draft offline ends the session once the phone is online', async () => {
    const { host } = await startTwoPhones();
    host.setOnline(false);
    await host.services.drafts.deleteDraft(host.draftId);

    host.setOnline(true);
    await advanceTime();

    expect(getServerStatus(host)).toBe('ended');
  });
});

describe('the ping before the end', () => {
  test.each([
    ['connected', true],
    ['disconnected', false],
  ])('reports a guest who is %s at this moment', async (status, isOnline) => {
    const { host, guest } = await startTwoPhones();
    guest.setOnline(isOnline);

    const participants = host.services.liveSessions.pingParticipants(host.draftId);
    await advanceTime(3000);

    expect(await participants).toMatchObject([{ displayName: 'Luca Rossi', status }]);
  });
});

describe('submitting', () => {
  test("ends the session and sends everyone's answers", async () => {
    const { host, guest } = await startTwoPhones({ internal: 'Late payer' });
    guest.enterValues({ tenant: 'Rossi' });
    await advanceTime();

    await submitDraft(host);
    await advanceTime();

    expect(getServerStatus(host)).toBe('ended');
    expect(host.instance.getResponses()).toMatchObject([
      { sessionId: host.session.id, values: { internal: 'Late payer', tenant: 'Rossi' } },
    ]);
  });

  test('a queued draft returns to the host if the final merge changes a value', async () => {
    const { host, guest } = await startTwoPhones();
    host.setOnline(false);
    await submitDraft(host);
    guest.enterValues({ tenant: 'Rossi' });

    host.setOnline(true);
    await advanceTime();

    expect(host.getDraft()).toMatchObject({ status: 'refused', failureCode: 'changedInSession' });
    expect(host.instance.getResponses()).toEqual([]);
  });

  test.each(['droppedRequest', 'droppedReply', 'unavailable', 'captivePortal', 'noReply'])(
    'succeeds after the fault %s of the request that ends the session',
    async faultName => {
      const { host } = await startTwoPhones({ tenant: 'Rossi' });
      host.network.injectFault(faultName, { route: 'POST /sessions/:id/end' });

      await submitDraft(host);
      await advanceTime(60000);

      expect(host.instance.getResponses()).toHaveLength(1);
    },
  );

  test('succeeds after the server has deleted the session', async () => {
    const host = await startHostPhone({ tenant: 'Rossi' });
    host.instance.sessions.deleteSession(host.session.id);

    await submitDraft(host);
    await advanceTime();

    expect(host.instance.getResponses()).toHaveLength(1);
  });
});

describe('a participant', () => {
  test.each([
    ['ended', host => host.endSession()],
    ['expired', host => jest.setSystemTime(Date.parse(host.session.expiresAt))],
    [
      'removed',
      (host, guestId) => host.services.liveSessions.removeParticipant(host.draftId, guestId),
    ],
  ])('is told the reason "%s"', async (reason, closeSession) => {
    const { host, guest } = await startTwoPhones();

    await closeSession(host, guest.editor.principal.userId);
    await advanceTime(HEARTBEAT_INTERVAL_MS);

    expect(guest.getEndNotice()).toMatchObject({ reason, unsentEdits: [] });
  });

  test('is told which edits and uploads did not arrive', async () => {
    const { host, guest } = await startTwoPhones();
    guest.setOnline(false);
    guest.enterValues({ tenant: 'Rossi', 'photos.a': buildPhoto() });
    await host.endSession();

    guest.setOnline(true);
    await advanceTime();

    expect(guest.getEndNotice().unsentEdits).toMatchObject([
      { label: 'tenant', text: 'Rossi' },
      { label: 'photos' },
    ]);
  });

  test('is shown as sending while an upload is pending', async () => {
    const { host, guest } = await startTwoPhones();

    guest.enterValues({ 'photos.a': buildPhoto() });
    await advanceTime();

    expect(host.getParticipants()[1].status).toBe('sending');
  });

  test('keeps neither the answers, the form nor the token after the end', async () => {
    const { host, guest } = await startTwoPhones({ tenant: 'Confidential' });
    const { keyValueStorage, secureStorage } = guest.adapters;

    await host.endSession();
    await advanceTime();

    expect([...keyValueStorage.entries.values()].join()).not.toMatch(/Confidential|remarks/);
    expect([...secureStorage.entries.keys()]).toEqual([`guestKey:${host.instance.host}`]);
  });

  test('leaves by deleting the shared draft', async () => {
    const { host, guest } = await startTwoPhones();

    await guest.services.drafts.deleteDraft(guest.draftId);
    await advanceTime();

    expect(host.getParticipants()).toHaveLength(1);
  });
});
