import { advanceTime, installFakeTimers } from '../../../dev/testing/fakeClock';
import { startParticipantPhone, startTwoPhones } from '../../../dev/testing/liveHarness';

installFakeTimers();

async function startThreePhones() {
  const { host, guest } = await startTwoPhones();
  const colleague = await startParticipantPhone(host, { id: 'member-2' });
  await advanceTime();

  async function removeGuest() {
    await host.services.liveSessions.removeParticipant(host.draftId, guest.editor.principal.userId);
    await advanceTime();
  }
  return { host, colleague, removeGuest };
}

test('the other participants stay connected when a removal replaces the code', async () => {
  const { host, colleague, removeGuest } = await startThreePhones();
  await removeGuest();

  colleague.enterValues({ tenant: 'Rossi' });
  await advanceTime();

  expect(host.editor.getValue('tenant')).toBe('Rossi');
});

test('a participant who enters the new code before receiving it keeps their unsent edits', async () => {
  const { host, colleague, removeGuest } = await startThreePhones();
  colleague.adapters.sessionChannels.setSilent(true);
  colleague.enterValues({ tenant: 'Rossi' });
  await removeGuest();

  const draftId = await colleague.services.liveSessions.joinSession({
    instanceHost: host.instance.host,
    code: host.getLiveSession().session.code,
  });

  const editor = await colleague.services.drafts.openDraft(draftId);
  expect(editor.getValue('tenant')).toBe('Rossi');
});
