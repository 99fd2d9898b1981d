import { convertValuesToEdits } from '@constata/core';
import { advanceTime, installFakeTimers } from '../../../dev/testing/fakeClock';
import { buildLargestTable } from '../../../dev/testing/largestResponses';
import {
  startHostPhone,
  startParticipantPhone,
  startTwoPhones,
} from '../../../dev/testing/liveHarness';
import { createTestServices } from '../../../dev/testing/createTestServices';

installFakeTimers();

const listWrittenValues = phone =>
  phone.adapters.sessionChannels.writtenBatches.flat().map(edit => edit.value);

describe('undoing the deletion of a row', () => {
  const ROW = { 'keys.A': { sortIndex: 0 }, 'keys.A.name': 'Cellar' };

  test('restores its cells on the other phone', async () => {
    const { host, guest } = await startTwoPhones(ROW);
    host.enterValues({ 'keys.A': null });
    await advanceTime();

    host.enterValues(ROW);
    await advanceTime();

    expect(guest.editor.getValue('keys.A.name')).toBe('Cellar');
  });

  test('shares an answer that this phone completed after the deletion', async () => {
    const { host, guest } = await startTwoPhones(ROW);
    host.enterValues({ 'keys.A': null });

    host.enterValues({ ...ROW, 'keys.A.name': 'Garage' });
    await advanceTime();

    expect(guest.editor.getValue('keys.A.name')).toBe('Garage');
  });

  test('keeps an answer that arrived after the deletion', async () => {
    const { host, guest } = await startTwoPhones(ROW);
    guest.setOnline(false);
    guest.enterValues({ 'keys.A.name': 'Attic' });
    host.enterValues({ 'keys.A': null });
    await advanceTime();
    guest.setOnline(true);
    await advanceTime();

    host.enterValues(ROW);
    await advanceTime();

    expect([host, guest].map(({ editor }) => editor.getValue('keys.A.name'))).toEqual([
      'Attic',
      'Attic',
    ]);
  });
});

describe('joining', () => {
  async function prepareGuest() {
    const host = await startHostPhone();
    const app = await createTestServices({ instance: host.instance, isSignedIn: false });
    const request = {
      instanceHost: host.instance.host,
      code: host.session.code,
      displayName: 'Luca',
    };
    return { host, app, joinSession: () => app.services.liveSessions.joinSession(request) };
  }

  test('a guest sees the answers from before the session', async () => {
    const { guest } = await startTwoPhones({ tenant: 'Rossi' });

    expect(guest.editor.getValue('tenant')).toBe('Rossi');
  });

  test('a draft with more edits than one batch is shared completely', async () => {
    const rowEntries = Array.from({ length: 250 }, (_, sortIndex) => [
      `keys.row${sortIndex}`,
      { sortIndex },
    ]);

    const { guest } = await startTwoPhones(Object.fromEntries(rowEntries));

    expect(guest.editor.getValue('keys')).toHaveLength(250);
  });

  test('a table with the most rows and columns is shared completely', async () => {
    const { fields, values } = buildLargestTable();
    const edits = convertValuesToEdits({ fields }, values);
    const valuesByPath = Object.fromEntries(edits.map(edit => [edit.fieldPath, edit.value]));

    const guest = await startParticipantPhone(await startHostPhone(valuesByPath, fields));
    await advanceTime(20000);

    expect(guest.editor.getValues()).toEqual(values);
  }, 180_000);

  test('a member of the instance joins with their account', async () => {
    const host = await startHostPhone();

    const colleague = await startParticipantPhone(host, { id: 'member-2' });

    expect(colleague.getDraft()).toMatchObject({
      mode: 'shared',
      principal: { type: 'member', userId: 'member-2' },
    });
  });

  test('joining twice opens the same draft', async () => {
    const { joinSession } = await prepareGuest();

    const [firstDraftId, secondDraftId] = await Promise.all([joinSession(), joinSession()]);

    expect(secondDraftId).toBe(firstDraftId);
  });

  test('joining again after a dropped reply takes no second slot', async () => {
    const { host, app, joinSession } = await prepareGuest();
    app.network.injectFault('droppedReply', { route: 'POST /sessions/join' });
    await expect(joinSession()).rejects.toMatchObject({ code: 'networkFailure' });

    await joinSession();
    await advanceTime();

    expect(host.getParticipants()).toHaveLength(2);
  });

  test('onSessionJoined delivers the receipt token', async () => {
    const { app, joinSession } = await prepareGuest();
    const listener = jest.fn();
    app.services.liveSessions.onSessionJoined(listener);

    await joinSession();

    const [{ principal, receiptToken }] = listener.mock.lastCall;
    expect(receiptToken).toBe(`receipt-${principal.userId}`);
  });
});

describe('editing', () => {
  test('an edit is sent without a delay when the connection is idle', async () => {
    const { host, guest } = await startTwoPhones();

    guest.enterValues({ tenant: 'R' });
    await advanceTime(0);

    expect(host.editor.getValue('tenant')).toBe('R');
  });

  test('keystrokes during a write are merged into one further write', async () => {
    const { guest } = await startTwoPhones();

    ['R', 'Ro', 'Ros', 'Ross'].forEach(tenant => guest.enterValues({ tenant }));
    await advanceTime();

    expect(listWrittenValues(guest)).toEqual(['R', 'Ross']);
  });

  async function typeTwoCharacters(phone) {
    phone.enterValues({ tenant: 'R' });
    await advanceTime(60);
    phone.enterValues({ tenant: 'Ro' });
    await advanceTime(0);
  }

  test('a participant who only watches does not delay the next write', async () => {
    const { guest } = await startTwoPhones();

    await typeTwoCharacters(guest);

    expect(listWrittenValues(guest)).toEqual(['R', 'Ro']);
  });

  test('a participant who is also typing delays the next write', async () => {
    const { host, guest } = await startTwoPhones();
    host.enterValues({ remarks: 'W' });
    await advanceTime(0);

    await typeTwoCharacters(guest);

    expect(listWrittenValues(guest)).toEqual(['R']);
  });

  test('a received edit is not sent back', async () => {
    const { host, guest } = await startTwoPhones();

    guest.enterValues({ tenant: 'Rossi' });
    await advanceTime();

    expect(listWrittenValues(host)).toEqual([]);
  });

  test("host-only and hidden answers stay on the host's phone", async () => {
    const { host } = await startTwoPhones({ internal: 'Late payer', details: 'Hidden' });

    host.enterValues({ internal: 'Very late payer' });
    await advanceTime();

    expect(listWrittenValues(host)).toEqual([]);
  });

  test('a hidden answer is shared once a guest reveals its field', async () => {
    const { guest } = await startTwoPhones({ details: 'Left door' });

    guest.enterValues({ remarks: 'damage' });
    await advanceTime();

    expect(guest.editor.getValue('details')).toBe('Left door');
  });

  test('a malformed remote value is not applied', async () => {
    const { host, guest } = await startTwoPhones({ tenant: 'Rossi' });
    const { principal } = guest.editor;
    const channel = await guest.adapters.sessionChannels.openChannel(principal, host.session.id);
    const author = { editorId: principal.userId, deviceId: 'other', logicalTimestamp: Date.now() };

    await channel.writeEdits([{ ...author, fieldPath: 'tenant', value: { html: '<b>' } }]);
    await advanceTime();

    expect(host.editor.getValue('tenant')).toBe('Rossi');
  });

  test("regression 21: a guest's offline edit yields to the host's later one, and the guest is told", async () => {
    const { host, guest } = await startTwoPhones();
    guest.setOnline(false);
    guest.enterValues({ tenant: 'Guest' });
    await advanceTime();
    host.enterValues({ tenant: 'Host' });

    guest.setOnline(true);
    await advanceTime();

    expect([host, guest].map(phone => phone.editor.getValue('tenant'))).toEqual(['Host', 'Host']);
    expect(guest.getLiveSession().conflicts).toEqual([{ fieldPath: 'tenant', value: 'Guest' }]);
  });
});

describe('presence', () => {
  test('the host sees which field a guest is in', async () => {
    const { host, guest } = await startTwoPhones();

    guest.services.liveSessions.focusField(guest.draftId, 'tenant');
    await advanceTime();

    expect(host.getParticipants()[1]).toMatchObject({ status: 'connected', fieldPath: 'tenant' });
  });

  test('an idle guest stays connected', async () => {
    const { host } = await startTwoPhones();

    await advanceTime(60000);

    expect(host.getParticipants()[1].status).toBe('connected');
  });

  test('a guest without heartbeats is shown as disconnected', async () => {
    const { host, guest } = await startTwoPhones();

    guest.setOnline(false);
    await advanceTime(25000);

    expect(host.getParticipants()[1].status).toBe('disconnected');
  });
});
