import { LIMITS } from '@constata/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/buttons';
import { startHostPhone, startParticipantPhone } from '../../../dev/testing/liveHarness';
import { REMOTE_KEY } from '../../../dev/testing/liveAttachments';
import { mountApp } from '../../../dev/testing/renderApp';
import { buildSignature } from '../../../dev/testing/signatures';

async function showDraft(phone) {
  const app = await mountApp(phone);
  await pressButton(/Walk-through/);
  await screen.findByTestId('live-bar');
  return app;
}

test('a guest is told why a row that the host signed cannot be deleted', async () => {
  const host = await startHostPhone({ remarks: 'Walk-through', 'keys.A': { sortIndex: 0 } });
  const signature = buildSignature(host.editor.form, host.editor.getValues(), 'keys.A.signature');
  host.enterValues({ 'keys.A.signature.a': { ...signature, remoteKey: REMOTE_KEY } });
  const guest = await startParticipantPhone(host);
  await showDraft(guest);

  await pressButton(/^Delete row/);

  expect(await screen.findByText(/Another person has signed in this row/)).toBeOnTheScreen();
  expect(guest.editor.getValue('keys')).toHaveLength(1);
});

describe('after the expiry', () => {
  async function showExpiredSession() {
    const host = await startHostPhone({ remarks: 'Walk-through' });
    const app = await showDraft(host);
    host.instance.sessions.advanceClock(LIMITS.sessionDurationMs);
    // The refusal of this write reveals the expiry before the next heartbeat does.
    await act(async () => host.enterValues({ tenant: 'Rossi' }));
    await screen.findByText('Session expired');
    return app;
  }

  test('the host still sees the notice after a restart', async () => {
    const app = await showExpiredSession();

    await app.restart();
    await pressButton(/Walk-through/);

    expect(await screen.findByText('Session expired')).toBeOnTheScreen();
  });

  test('the host can dismiss the notice', async () => {
    await showExpiredSession();

    await pressButton('Close');

    await waitFor(() => expect(screen.queryByText('Session expired')).not.toBeOnTheScreen());
  });

  test("the draft's card no longer says that it is live", async () => {
    await showExpiredSession();

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Walk-through/ })).not.toHaveTextContent(
      /Live/,
    );
  });
});
