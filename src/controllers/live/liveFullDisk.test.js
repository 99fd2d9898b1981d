import { advanceTime, installFakeTimers } from '../../../dev/testing/fakeClock';
import { startTwoPhones } from '../../../dev/testing/liveHarness';
import { signInMember } from '../../../dev/testing/signInMember';

installFakeTimers();

test('an edit that reaches a queued draft on a full disk is not submitted unconfirmed', async () => {
  const { host, guest } = await startTwoPhones({ tenant: 'Confirmed' });
  host.setOnline(false);
  await host.services.submissions.submitDraft(host.draftId);
  guest.enterValues({ tenant: 'Unconfirmed' });
  await advanceTime();

  host.adapters.keyValueStorage.setFull(true);
  host.setOnline(true);
  await advanceTime();
  host.adapters.keyValueStorage.setFull(false);
  await advanceTime(30000);

  expect(host.instance.getResponses()).toEqual([]);
  expect((await host.restart()).getDraft().failureCode).toBe('changedInSession');
});

test('an offline edit that is saved once there is space again survives a kill', async () => {
  const { host, guest } = await startTwoPhones({ tenant: 'Old' });
  guest.setOnline(false);
  guest.adapters.keyValueStorage.setFull(true);
  guest.enterValues({ tenant: 'New' });
  await advanceTime();
  guest.adapters.keyValueStorage.setFull(false);
  await guest.editor.save();

  await guest.restart({ isOnline: true });
  await advanceTime();

  expect(host.editor.getValue('tenant')).toBe('New');
});

test('an outbox that could not be rewritten does not undo a later edit that was sent', async () => {
  const { host, guest } = await startTwoPhones();
  guest.setOnline(false);
  guest.enterValues({ tenant: 'Old' });
  await advanceTime();
  guest.adapters.keyValueStorage.setFull(true);
  guest.setOnline(true);
  guest.enterValues({ tenant: 'New' });
  await advanceTime();

  await guest.restart();
  await advanceTime();
  const restartedHost = await host.restart();
  await advanceTime();

  expect(restartedHost.editor.getValue('tenant')).toBe('New');
});

test('an offline edit survives a sign-in that expires while the disk is full', async () => {
  const { host, guest } = await startTwoPhones({ tenant: 'Old' });
  host.setOnline(false);
  host.adapters.keyValueStorage.setFull(true);
  host.enterValues({ tenant: 'New' });
  await expect(host.services.account.expireSignIn(host.principal)).rejects.toThrow('disk is full');

  host.adapters.keyValueStorage.setFull(false);
  host.setOnline(true);
  await signInMember(host);
  await advanceTime();

  expect(guest.editor.getValue('tenant')).toBe('New');
});
