import { act, screen, waitFor } from '@testing-library/react-native';
import { createErrorReply } from '../../../dev/fakes/createFakeRouter';
import { pressButton, queryButton } from '../../../dev/testing/buttons';
import { renderFormFill } from '../../../dev/testing/formFillHarness';
import { buildPhoto } from '../../../dev/testing/liveAttachments';
import {
  LIVE_FIELDS,
  startHostPhone,
  startParticipantPhone,
} from '../../../dev/testing/liveHarness';
import { renderApp } from '../../../dev/testing/renderApp';
import { selectLiveSession } from '../../store/liveSessionsSlice';

describe('Session Host', () => {
  async function renderSessionHost() {
    const app = await renderFormFill(LIVE_FIELDS);
    await pressButton('Start live session');
    const getLiveSession = () =>
      selectLiveSession(app.services.store.getState(), app.editor.draftId);
    return { ...app, getLiveSession };
  }

  async function renderSessionWithGuest() {
    const host = await renderSessionHost();
    await screen.findByText('1 of 10');
    const guest = await act(() => startParticipantPhone(host));
    return { host, guest };
  }

  test('explains offline that a session needs a connection', async () => {
    const app = await renderFormFill(LIVE_FIELDS);
    act(() => app.adapters.connectivity.setOnline(false));

    await pressButton('Start live session');

    expect(await screen.findByText('A live session needs a connection')).toBeOnTheScreen();
  });

  test('copies the join link', async () => {
    const host = await renderSessionHost();

    await pressButton('Copy link');

    const { code } = host.getLiveSession().session;
    expect(host.adapters.clipboard.getText()).toBe(
      `https://${host.instance.host}/api/join/${code}`,
    );
  });

  test('removes a participant after a confirmation', async () => {
    await renderSessionWithGuest();

    await pressButton('Remove Luca Rossi');
    await pressButton('Remove');

    expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
  });

  test('shows the new code after a removal', async () => {
    const { host, guest } = await renderSessionWithGuest();

    await pressButton('Remove Luca Rossi');
    await pressButton('Remove');
    await screen.findByText('1 of 10');

    const { code } = host.instance.sessions.getSession(guest.session.id);
    expect(code).not.toBe(guest.session.code);
    expect(screen.getByLabelText(`Session code ${[...code].join(' ')}`)).toBeOnTheScreen();
  });

  test('Submit warns about a participant who is still sending', async () => {
    const { guest } = await renderSessionWithGuest();
    guest.enterValues({ 'photos.a': buildPhoto() });
    await screen.findByText('Guest · sending…');

    await pressButton('Back to form');
    await pressButton('Submit');

    expect(await screen.findByText(/Luca Rossi is still sending/)).toBeOnTheScreen();
  });

  test('Submit stops when an answer changes during the warning', async () => {
    const { host, guest } = await renderSessionWithGuest();
    guest.enterValues({ 'photos.a': buildPhoto() });
    await pressButton('Back to form');
    await pressButton('Submit');
    await screen.findByText('Submit and end the session?');
    guest.enterValues({ tenant: 'Rossi' });
    await screen.findByDisplayValue('Rossi');

    await pressButton('Submit anyway');

    expect(await screen.findByText(/has just changed an answer/)).toBeOnTheScreen();
    expect(host.services.drafts.getDraft(host.editor.draftId).status).toBe('editing');
  });
});

describe('Join', () => {
  async function renderJoin() {
    const host = await startHostPhone({ tenant: 'Rossi' });
    const guest = await renderApp({ instance: host.instance, isSignedIn: false });
    await pressButton('Join a session');

    async function joinSession() {
      const link = `https://${host.instance.host}/api/join/${host.session.code}`;
      await guest.user.paste(screen.getByLabelText('Session code'), link);
      await guest.user.paste(screen.getByLabelText('Your name'), 'Luca Rossi');
      await pressButton('Join');
    }
    return { host, guest, joinSession };
  }

  test('names every missing entry', async () => {
    await renderJoin();

    await pressButton('Join');

    expect(await screen.findByText('Enter all 6 characters')).toBeOnTheScreen();
    expect(screen.getByText('Enter your name')).toBeOnTheScreen();
    expect(screen.getByText('Enter the address that is shown under the code')).toBeOnTheScreen();
  });

  test.each([
    [404, 'invalidSessionCode', 'Code invalid or expired'],
    [410, 'sessionEnded', 'Session ended'],
    [409, 'sessionFull', 'The session is full'],
    [429, 'rateLimited', 'Too many attempts'],
  ])('explains the refusal %i %s', async (status, code, expectedText) => {
    const { host, joinSession } = await renderJoin();
    host.instance.addRoute('POST /sessions/join', () => createErrorReply(status, code));

    await joinSession();

    expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
  });

  test("a pasted link opens the form with each answer's last editor", async () => {
    const { joinSession } = await renderJoin();

    await joinSession();

    expect(await screen.findByDisplayValue('Rossi')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last edited by Anna Keller')).toBeOnTheScreen();
  });

  test('a guest cannot submit', async () => {
    const { joinSession } = await renderJoin();

    await joinSession();
    await screen.findByDisplayValue('Rossi');

    expect(queryButton('Submit')).toBeNull();
  });

  test('the end of the session replaces the form with an explanation', async () => {
    const { host, joinSession } = await renderJoin();
    await joinSession();
    await screen.findByDisplayValue('Rossi');

    await act(() => host.endSession());

    expect(await screen.findByText('Session ended')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('Rossi')).toBeNull();
  });

  test('an unread explanation is shown again after a restart', async () => {
    const { host, guest, joinSession } = await renderJoin();
    await joinSession();
    await screen.findByDisplayValue('Rossi');
    await act(() => host.endSession());
    await screen.findByText('Session ended');

    await guest.restart();

    expect(await screen.findByText('Session ended')).toBeOnTheScreen();
  });

  test('a guest resumes from Welcome after a restart', async () => {
    const { guest, joinSession } = await renderJoin();
    await joinSession();
    await screen.findByDisplayValue('Rossi');

    await guest.restart();
    await pressButton(/Inspection/);

    expect(await screen.findByDisplayValue('Rossi')).toBeOnTheScreen();
  });

  test('a guest leaves after a confirmation', async () => {
    const { host, guest, joinSession } = await renderJoin();
    await joinSession();
    await pressButton('Live session');
    await pressButton('Leave session');

    await screen.findByText('Leave the session?');
    await guest.user.press(screen.getAllByRole('button', { name: 'Leave session' }).at(-1));

    await waitFor(() => expect(host.getParticipants()).toHaveLength(1));
  });
});
