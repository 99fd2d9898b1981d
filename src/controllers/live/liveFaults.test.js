import { DAY_MS } from '@constata/core';
import { advanceTime, changePhoneClock, installFakeTimers } from '../../../dev/testing/fakeClock';
import { buildPhoto } from '../../../dev/testing/liveAttachments';
import { startTwoPhones } from '../../../dev/testing/liveHarness';
import { signInMember } from '../../../dev/testing/signInMember';

installFakeTimers();

describe('outages', () => {
  test('the status is reconnecting as soon as the phone is offline', async () => {
    const { guest } = await startTwoPhones();

    guest.setOnline(false);

    expect(guest.getLiveSession().connectionStatus).toBe('reconnecting');
  });

  test('the status is reconnecting within 6 s of an unacknowledged write', async () => {
    const { guest } = await startTwoPhones();
    guest.adapters.sessionChannels.setSilent(true);

    guest.enterValues({ tenant: 'Rossi' });
    await advanceTime(6000);

    expect(guest.getLiveSession().connectionStatus).toBe('reconnecting');
  });

  test('a heartbeat reveals a silent outage while nobody types', async () => {
    const { guest } = await startTwoPhones();

    guest.adapters.sessionChannels.setSilent(true);
    await advanceTime(15000);

    expect(guest.getLiveSession().connectionStatus).toBe('reconnecting');
  });

  test('a listener that has stalled while writes succeed is reconnected', async () => {
    const { host, guest } = await startTwoPhones();
    host.adapters.sessionChannels.stallListeners();

    guest.enterValues({ tenant: 'Rossi' });
    await advanceTime(16000);

    expect(host.editor.getValue('tenant')).toBe('Rossi');
  });

  test('nothing is resent while a write is pending', async () => {
    const { guest } = await startTwoPhones();
    guest.adapters.sessionChannels.setSilent(true);

    guest.enterValues({ tenant: 'Ro' });
    guest.enterValues({ tenant: 'Rossi' });
    await advanceTime(60000);

    expect(guest.adapters.sessionChannels.writtenBatches).toHaveLength(1);
  });

  test('edits made during a silent outage arrive after it', async () => {
    const { host, guest } = await startTwoPhones();
    guest.adapters.sessionChannels.setSilent(true);
    guest.enterValues({ tenant: 'Ro' });
    await advanceTime(20000);
    guest.enterValues({ tenant: 'Rossi' });

    guest.adapters.sessionChannels.setSilent(false);
    await advanceTime();

    expect(host.editor.getValue('tenant')).toBe('Rossi');
  });
});

describe('kills', () => {
  test('an offline edit is back in the draft after an immediate kill', async () => {
    const { guest } = await startTwoPhones();
    guest.setOnline(false);
    guest.enterValues({ tenant: 'Rossi' });
    await advanceTime(0);

    const restartedGuest = await guest.restart();
    await advanceTime();

    expect(restartedGuest.editor.getValue('tenant')).toBe('Rossi');
  });

  test.each([0, 1, 2, 3])(
    'an edit reported as saved is replayed after a kill at write %i',
    async writeCount => {
      const { host, guest } = await startTwoPhones({ tenant: 'Old' });
      guest.setOnline(false);
      guest.adapters.keyValueStorage.killAfterWrites(writeCount);
      guest.enterValues({ tenant: 'New' });
      await advanceTime();
      const allowedValues = guest.editor.getSaveStatus() === 'saved' ? ['New'] : ['Old', 'New'];

      const restartedGuest = await guest.restart({ isOnline: true });
      await advanceTime();

      expect(allowedValues).toContain(host.editor.getValue('tenant'));
      expect(restartedGuest.editor.getValues()).toEqual(host.editor.getValues());
    },
  );

  test('the host resumes and receives what was entered meanwhile', async () => {
    const { host, guest } = await startTwoPhones();
    host.kill();
    guest.enterValues({ tenant: 'Rossi' });

    const restartedHost = await host.restart();
    await advanceTime();

    expect(restartedHost.editor.getValue('tenant')).toBe('Rossi');
  });
});

describe('storage', () => {
  test('an edit is still sent when the disk is full', async () => {
    const { host, guest } = await startTwoPhones();
    guest.adapters.keyValueStorage.setFull(true);

    guest.enterValues({ tenant: 'Rossi' });
    await advanceTime();

    expect(host.editor.getValue('tenant')).toBe('Rossi');
  });

  test('a session resumes although its outbox is corrupt', async () => {
    const { host, guest } = await startTwoPhones();
    guest.adapters.keyValueStorage.entries.set(`liveOutboxes/${guest.draftId}`, '{');
    const restartedGuest = await guest.restart();

    host.enterValues({ tenant: 'Rossi' });
    await advanceTime();

    expect(restartedGuest.editor.getValue('tenant')).toBe('Rossi');
  });
});

describe('a wrong clock', () => {
  test('the later of two concurrent edits wins after the clock was set a day back', async () => {
    const { host, guest } = await startTwoPhones();
    changePhoneClock(guest, -DAY_MS);
    await advanceTime(15000);
    guest.setOnline(false);
    ['H', 'Ho', 'Host'].forEach(tenant => host.enterValues({ tenant }));
    await advanceTime();

    guest.enterValues({ tenant: 'Guest' });
    guest.setOnline(true);
    await advanceTime();

    expect(host.editor.getValue('tenant')).toBe('Guest');
  });

  test('an edit arrives after the clock was set a day forward', async () => {
    const { host, guest } = await startTwoPhones();
    changePhoneClock(guest, DAY_MS);

    guest.enterValues({ tenant: 'Rossi' });
    await advanceTime();

    expect(host.editor.getValue('tenant')).toBe('Rossi');
  });

  test('an edit wins after the clock was set a day back and the app restarted', async () => {
    const { host, guest } = await startTwoPhones();
    guest.enterValues({ tenant: 'Old' });
    await advanceTime();
    changePhoneClock(guest, -DAY_MS);
    const restartedGuest = await guest.restart({ isOnline: false });
    await advanceTime();

    restartedGuest.enterValues({ tenant: 'New' });
    restartedGuest.setOnline(true);
    await advanceTime();

    expect(host.editor.getValue('tenant')).toBe('New');
  });
});

describe('accounts', () => {
  test('the session resumes when the host signs in again', async () => {
    const { host, guest } = await startTwoPhones();
    await host.services.account.expireSignIn(host.principal);
    guest.enterValues({ tenant: 'Rossi' });

    await signInMember(host);
    await advanceTime();

    expect(host.editor.getValue('tenant')).toBe('Rossi');
  });

  test("another member on the host's phone does not get the session", async () => {
    const { host } = await startTwoPhones();
    await host.services.account.expireSignIn(host.principal);

    await signInMember(host, { id: 'member-2' });

    expect(host.getLiveSession()).toBeUndefined();
  });
});

test('the last editors are known after a restart without a connection', async () => {
  const { host, guest } = await startTwoPhones({ tenant: 'Rossi' });
  await advanceTime(1000);

  const restartedGuest = await guest.restart({ isOnline: false });
  await advanceTime();

  expect(restartedGuest.getLiveSession().lastEditorIdsByPath).toEqual({
    tenant: host.principal.userId,
  });
});

test('the author of a photo that is not yet uploaded is told when its row is deleted', async () => {
  const { host, guest } = await startTwoPhones({ 'keys.A': { sortIndex: 0 } });
  guest.setOnline(false);
  guest.enterValues({ 'keys.A.photos.a': buildPhoto() });
  host.enterValues({ 'keys.A': null });

  guest.setOnline(true);
  await advanceTime();

  expect(guest.getLiveSession().conflicts).toMatchObject([{ fieldPath: 'keys.A.photos.a' }]);
});
