import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { getButton, pressButton } from '../../../dev/testing/buttons';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { openNewDraft } from '../../../dev/testing/draftHarness';
import { buildForm } from '../../../dev/testing/formBuilders';
import { mountApp, renderApp } from '../../../dev/testing/renderApp';

const fields = [
  { id: 'address', type: 'text' },
  { id: 'note', type: 'text' },
];
const inspection = buildForm(fields, { titleFieldId: 'address' });
const siteReport = buildForm(fields, { id: 'siteReport', title: { en: 'Site report' } });

async function renderWithDrafts(addresses) {
  const app = await createTestServices({ forms: [inspection, siteReport] });
  const draftIds = [];
  for (const address of addresses) {
    const editor = await openNewDraft(app, inspection, { address });
    await editor.release();
    draftIds.push(editor.draftId);
  }
  return { ...(await mountApp(app)), draftIds };
}

async function createAppWithoutCatalog() {
  const app = await createTestServices({ forms: [inspection] });
  await app.services.forms.clearCache(app.principal);
  return app;
}

async function queueFirstDraft({ adapters, services, draftIds }) {
  act(() => adapters.connectivity.setOnline(false));
  await act(() => services.submissions.submitDraft(draftIds[0]));
}

async function askToDeleteDraft() {
  await pressButton('Draft options');
  await pressButton('Delete draft');
  await screen.findByText('Delete this draft?');
}

test('an empty workspace shows both empty states', async () => {
  await renderApp();

  expect(screen.getByText('No drafts')).toBeOnTheScreen();
  expect(screen.getByText('No forms yet')).toBeOnTheScreen();
});

test('a skeleton shows until the first sync ends', async () => {
  const app = await createAppWithoutCatalog();
  const catalogReply = {};
  app.instance.addRoute('GET /forms', () => new Promise(resolve => (catalogReply.send = resolve)));
  await mountApp(app);
  expect(screen.getByRole('progressbar', { name: 'Loading…' })).toBeOnTheScreen();

  catalogReply.send({ forms: [], lists: [] });

  expect(await screen.findByText('No forms yet')).toBeOnTheScreen();
});

test('a failed first sync can be retried', async () => {
  const app = await createAppWithoutCatalog();
  app.network.injectFault('unavailable', { route: 'GET /forms' });
  await mountApp(app);
  await screen.findByText('Your forms could not be loaded');

  await pressButton('Try again');

  expect(await screen.findByText('Inspection')).toBeOnTheScreen();
});

test('a failed refresh keeps the cached forms and says so', async () => {
  const app = await createTestServices({ forms: [inspection] });
  app.network.injectFault('captivePortal', { route: 'GET /forms' });

  await mountApp(app);

  expect(await screen.findByText('The list may be out of date.')).toBeOnTheScreen();
  expect(screen.getByText('Inspection')).toBeOnTheScreen();
});

test('an offline launch shows the cached forms under a banner', async () => {
  const app = await renderApp({ forms: [inspection] });

  await app.restart({ isOnline: false });

  expect(await screen.findByText('Inspection')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test.each([
  ['a push message', ({ adapters }) => adapters.pushChannel.notifyFormsChanged()],
  ['a return to the foreground', ({ adapters }) => adapters.appState.setActive(true)],
  ['a reconnection', ({ adapters }) => adapters.connectivity.setOnline(true)],
  ['a pull', () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh()],
])('%s refreshes the forms', async (_trigger, triggerRefresh) => {
  const app = await renderApp({ forms: [inspection] });
  app.instance.publishForm(siteReport);

  await act(async () => triggerRefresh(app));

  expect(await screen.findByText('Site report')).toBeOnTheScreen();
});

test('a draft shows its title and progress', async () => {
  await renderWithDrafts(['Seefeldstrasse 41']);

  expect(getButton('Seefeldstrasse 41')).toHaveTextContent(/50%/);
});

test('search matches drafts without regard to accents', async () => {
  const { user } = await renderWithDrafts(['Seeweg 1, Zürich', 'Rue du Lac 12, Vevey']);

  await user.paste(screen.getByRole('searchbox'), 'zuerich');

  expect(screen.getByText('Seeweg 1, Zürich')).toBeOnTheScreen();
  expect(screen.queryByText(/Vevey|Site report/)).not.toBeOnTheScreen();
});

test('a search without matches says so', async () => {
  const { user } = await renderApp({ forms: [inspection] });

  await user.paste(screen.getByRole('searchbox'), 'invoice');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('drafts beyond the fourth show on request', async () => {
  await renderWithDrafts(['Flat 1', 'Flat 2', 'Flat 3', 'Flat 4', 'Flat 5']);
  expect(screen.getAllByText(/^Flat/)).toHaveLength(4);

  await pressButton('Show all 5 drafts');

  expect(screen.getAllByText(/^Flat/)).toHaveLength(5);
});

test('an unsent draft is listed before newer drafts', async () => {
  const app = await renderWithDrafts(['Oldest', 'Flat 2', 'Flat 3', 'Flat 4', 'Flat 5']);

  await queueFirstDraft(app);

  expect(getButton('Oldest')).toHaveTextContent(/Not sent.*Sends when you are back online/);
});

test('a queued draft that is sent later is announced', async () => {
  const app = await renderWithDrafts(['Seeweg 1']);
  await queueFirstDraft(app);

  act(() => app.adapters.connectivity.setOnline(true));

  expect(await screen.findByText('“Seeweg 1” was sent.')).toBeOnTheScreen();
});

test('a refused draft shows the reason', async () => {
  const { instance, services, draftIds } = await renderWithDrafts(['Seeweg 1']);
  instance.withdrawForm(inspection.id);

  await act(() => services.submissions.submitDraft(draftIds[0]));

  expect(await screen.findByText(/has withdrawn this form/)).toBeOnTheScreen();
});

test('a draft is deleted after confirmation', async () => {
  await renderWithDrafts(['Seeweg 1']);
  await askToDeleteDraft();

  await pressButton('Delete');

  expect(await screen.findByText('No drafts')).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the draft', async () => {
  await renderWithDrafts(['Seeweg 1']);
  await askToDeleteDraft();

  await pressButton('Cancel');

  await waitFor(() => expect(screen.queryByText('Delete this draft?')).not.toBeOnTheScreen());
  expect(getButton('Seeweg 1')).toBeOnTheScreen();
});
