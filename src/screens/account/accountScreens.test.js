import { act, screen } from '@testing-library/react-native';
import { createFakeCustomToken } from '../../../dev/fakes/createFakeAuthServer';
import { createErrorReply } from '../../../dev/fakes/createFakeRouter';
import { LINK_BASE_URL } from '../../../dev/localInstance';
import { pressButton } from '../../../dev/testing/buttons';
import { renderApp } from '../../../dev/testing/renderApp';
import { TEST_MEMBER } from '../../../dev/testing/signInMember';

const GRANT = { customToken: createFakeCustomToken(TEST_MEMBER.id), member: TEST_MEMBER };

let app;

async function openInstanceEntry(options) {
  app = await renderApp({ isSignedIn: false, ...options });
  app.instance.addRoute('GET /sign-in/demo-accounts', () => ({ accounts: [TEST_MEMBER] }));
  app.instance.addRoute('POST /sign-in/demo', () => GRANT);
  app.instance.addRoute('POST /sign-in/token', () => GRANT);
  await pressButton('Connect to my workspace');
}

async function submitAddress(address = app.instance.host) {
  await app.user.paste(screen.getByLabelText('Workspace address'), address);
  await pressButton('Continue');
}

function completeBrowserSessions() {
  app.adapters.authBrowser.setSessionHandler(url => {
    const state = new URL(url).searchParams.get('state');
    return `constata://sign-in?code=code-1&state=${state}&iss=${LINK_BASE_URL}`;
  });
}

describe('Instance Entry', () => {
  test.each([
    [' ', 'Enter the workspace address'],
    ['anna@example.ch', 'This is not a workspace address'],
    ['unknown.test', 'Workspace not found'],
  ])('answers the address %j with "%s"', async (address, expectedMessage) => {
    await openInstanceEntry();

    await submitAddress(address);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('says "No connection" while offline', async () => {
    await openInstanceEntry({ isOnline: false });

    await submitAddress();

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });
});

describe('Sign-in', () => {
  test('leads to Form List after the browser session', async () => {
    await openInstanceEntry();
    await submitAddress();
    completeBrowserSessions();

    await pressButton('Sign in');

    expect(await screen.findByText('No forms yet')).toBeOnTheScreen();
  });

  test('returns to Instance Entry when the browser session is cancelled', async () => {
    await openInstanceEntry();
    await submitAddress();

    await pressButton('Sign in');

    expect(await screen.findByLabelText('Workspace address')).toHaveDisplayValue(app.instance.host);
  });

  test('says that the connection failed during the code exchange', async () => {
    await openInstanceEntry();
    await submitAddress();
    completeBrowserSessions();
    app.network.injectFault('droppedRequest', { route: 'POST /sign-in/token' });

    await pressButton('Sign in');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });

  test('announces a required second factor', async () => {
    await openInstanceEntry({ settings: { requires2fa: true } });

    await submitAddress();

    expect(await screen.findByText('Have your authenticator app ready.')).toBeOnTheScreen();
  });

  test('signs a demo account in with one tap', async () => {
    await openInstanceEntry({ settings: { isDemo: true } });
    await submitAddress();

    await pressButton(/Anna Keller/);

    expect(await screen.findByText('No forms yet')).toBeOnTheScreen();
  });

  test('offers a retry when the demo accounts fail to load', async () => {
    await openInstanceEntry({ settings: { isDemo: true } });
    app.network.injectFault('unavailable', { route: 'GET /sign-in/demo-accounts' });
    await submitAddress();

    await pressButton('Try again');

    expect(await screen.findByText('Anna Keller')).toBeOnTheScreen();
  });

  test('replaces Form List when the instance ends the sign-in', async () => {
    app = await renderApp();
    app.instance.addRoute('GET /forms', () => createErrorReply(401, 'unauthenticated'));

    await act(() => Promise.allSettled([app.services.forms.syncCatalog(app.principal)]));

    expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
  });
});
