import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeInstance } from '../../../dev/fakes/createFakeInstance';
import { createErrorReply } from '../../../dev/fakes/createFakeRouter';
import { WORKSPACE_HOST } from '../../../dev/localInstance';
import { findButton, pressButton } from '../../../dev/testing/buttons';
import { buildForm } from '../../../dev/testing/formBuilders';
import { renderApp } from '../../../dev/testing/renderApp';

const LINK = `constata://open/${WORKSPACE_HOST}/public/token`;
const form = buildForm([{ id: 'damage', type: 'text' }], { titleFieldId: 'damage' });

const renderSignedOut = options => renderApp({ forms: [form], isSignedIn: false, ...options });
const openLink = (app, link = LINK) => act(async () => app.adapters.links.openUrl(link));

async function leaveDraft(app) {
  await openLink(app);
  await app.user.paste(await screen.findByLabelText('damage'), 'Broken lamp');
  await pressButton('Back');
  await findButton('Broken lamp');
}

test('a link opens the form from a cold start', async () => {
  await renderSignedOut({ initialUrl: LINK });

  expect(await screen.findByLabelText('damage')).toBeOnTheScreen();
});

test('the form names the organisation and the host that receive it', async () => {
  await openLink(await renderSignedOut());

  expect(await screen.findByText('Goes to Test Immobilien AG')).toBeOnTheScreen();
  expect(screen.getByText(WORKSPACE_HOST)).toBeOnTheScreen();
});

test('the redirect of a sign-in opens no screen', async () => {
  await openLink(await renderSignedOut(), 'constata://sign-in?code=a&state=b');

  expect(await findButton('Connect to my workspace')).toBeOnTheScreen();
});

test('the draft resumes from Welcome after an offline restart', async () => {
  const app = await renderSignedOut();
  await leaveDraft(app);
  await app.restart({ isOnline: false });

  await pressButton('Broken lamp');

  expect(await screen.findByDisplayValue('Broken lamp')).toBeOnTheScreen();
});

test('the same link resumes its draft, also offline', async () => {
  const app = await renderSignedOut();
  await leaveDraft(app);
  act(() => app.adapters.connectivity.setOnline(false));

  await openLink(app);

  expect(await screen.findByDisplayValue('Broken lamp')).toBeOnTheScreen();
});

test('another token of the same form starts its own draft', async () => {
  const app = await renderSignedOut();
  await leaveDraft(app);

  await openLink(app, `${LINK}2`);

  expect(await screen.findByLabelText('damage')).toHaveDisplayValue('');
});

test('a form first opened offline loads when the connection returns', async () => {
  const { adapters } = await renderSignedOut({ initialUrl: LINK, isOnline: false });
  await screen.findByText('No connection');

  act(() => adapters.connectivity.setOnline(true));

  expect(await screen.findByLabelText('damage')).toBeOnTheScreen();
});

test('a revoked link says so and keeps the draft', async () => {
  const app = await renderSignedOut();
  await leaveDraft(app);
  app.instance.addRoute('GET /forms', () => createErrorReply(403, 'publicLinkRevoked'));
  await openLink(app);
  await screen.findByText('This form is closed');

  await pressButton('Open draft');

  expect(await screen.findByDisplayValue('Broken lamp')).toBeOnTheScreen();
});

test('a link to a host without an instance says that no form was found', async () => {
  await openLink(await renderSignedOut(), 'https://unknown.test/api/public/token');

  expect(await screen.findByText('Form not found')).toBeOnTheScreen();
});

describe('a member who submits the form of another organisation', () => {
  async function submitToOtherInstance() {
    const ownInstance = createFakeInstance();
    const otherInstance = createFakeInstance({ host: 'other.test', forms: [form] });
    const handleRequest = request =>
      (request.url.includes('//other.test/') ? otherInstance : ownInstance).handleRequest(request);
    const app = await renderApp({ instance: { ...ownInstance, handleRequest } });

    await openLink(app, 'https://other.test/api/public/token');
    await app.user.paste(await screen.findByLabelText('damage'), 'Broken lamp');
    await pressButton('Submit');
    await waitFor(() => expect(otherInstance.getResponses()).toHaveLength(1));
    return { ...app, otherInstance };
  }

  test('sends it no credentials', async () => {
    const { otherInstance } = await submitToOtherInstance();

    const requests = otherInstance.getRequests('.*');
    const headerNames = new Set(requests.flatMap(request => Object.keys(request.headers)));
    expect(headerNames).toEqual(new Set(['content-type', 'x-public-token']));
  });

  test('stays signed in', async () => {
    await submitToOtherInstance();

    await pressButton('Done');

    expect(await findButton('Settings')).toBeOnTheScreen();
  });
});
