import { act, screen, waitFor } from '@testing-library/react-native';
import { addReportRoutes } from '../../../dev/fakes/addReportRoutes';
import { createErrorReply } from '../../../dev/fakes/createFakeRouter';
import { pressButton } from '../../../dev/testing/buttons';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { buildForm } from '../../../dev/testing/formBuilders';
import { mountApp } from '../../../dev/testing/renderApp';

const form = buildForm(
  [
    { id: 'address', type: 'text' },
    { id: 'tenant', type: 'text' },
  ],
  { title: { en: 'Handover', fr: 'État des lieux' } },
);

let app;

/** Shows Form List on a phone whose member has submitted `addresses` elsewhere. */
async function renderWithResponses(...addresses) {
  const testApp = await createTestServices({ forms: [form] });
  addReportRoutes(testApp.instance, form);
  const { requestJson } = testApp.services.getApiClient(testApp.principal);
  for (const [index, address] of addresses.entries()) {
    const body = { formId: form.id, formVersion: 1, values: { address, tenant: 'Luca Rossi' } };
    await requestJson(`/responses/response${index}`, { method: 'PUT', body });
  }
  app = await mountApp(testApp);
}

async function openResponse(address = 'Seefeldstrasse 41') {
  await renderWithResponses(address);
  await pressButton('Sent');
  await pressButton(address);
}

async function sharePdf(languageName) {
  await pressButton('Share PDF');
  await pressButton(languageName);
}

test('an empty list says what will appear', async () => {
  await renderWithResponses();

  await pressButton('Sent');

  expect(await screen.findByText('Nothing sent yet')).toBeOnTheScreen();
});

test('a search keeps only the matching responses', async () => {
  await renderWithResponses('Seefeldstrasse 41', 'Rue du Lac 12');
  await pressButton('Sent');
  await screen.findByText('Rue du Lac 12');

  await app.user.paste(screen.getByLabelText('Search sent forms'), 'seefeld');

  await waitFor(() => expect(screen.queryByText('Rue du Lac 12')).not.toBeOnTheScreen());
  expect(screen.getByText('Seefeldstrasse 41')).toBeOnTheScreen();
});

test('a failed list can be retried', async () => {
  await renderWithResponses('Seefeldstrasse 41');
  app.network.injectFault('unavailable', { route: 'GET /responses' });
  await pressButton('Sent');

  await pressButton('Try again');

  expect(await screen.findByText('Seefeldstrasse 41')).toBeOnTheScreen();
});

test('an offline list loads when the connection returns', async () => {
  await renderWithResponses('Seefeldstrasse 41');
  act(() => app.adapters.connectivity.setOnline(false));
  await pressButton('Sent');
  await screen.findByText('Not on this phone');

  act(() => app.adapters.connectivity.setOnline(true));

  expect(await screen.findByText('Seefeldstrasse 41')).toBeOnTheScreen();
});

test('a response shows its answers', async () => {
  await openResponse();

  expect(await screen.findByText('Luca Rossi')).toBeOnTheScreen();
});

test('a deleted response says so', async () => {
  await renderWithResponses('Seefeldstrasse 41');
  app.instance.addRoute('GET /responses/:id', () => createErrorReply(404, 'notFound'));

  await pressButton('Sent');
  await pressButton('Seefeldstrasse 41');

  expect(await screen.findByText('This form was deleted')).toBeOnTheScreen();
});

test('the PDF is shared in the chosen language', async () => {
  await openResponse();

  await sharePdf('Français');

  await waitFor(() =>
    expect(app.adapters.sharing.sharedFiles).toMatchObject([
      { fileName: 'État des lieux Seefeldstrasse 41.pdf' },
    ]),
  );
  expect(app.instance.getRequests('GET /responses/:id/reports/fr')).toHaveLength(1);
});

test('a title with a path stays a plain file name', async () => {
  await openResponse('../a/b');

  await sharePdf('English');

  await waitFor(() =>
    expect(app.adapters.sharing.sharedFiles).toMatchObject([{ fileName: 'Handover a b.pdf' }]),
  );
});

test('sign-out deletes the copy that was handed to the share sheet', async () => {
  await openResponse();
  await sharePdf('English');
  await waitFor(() => expect(app.adapters.sharing.sharedFiles).toHaveLength(1));

  await act(() => app.services.account.signOut());

  expect(app.adapters.sharing.sharedFiles).toEqual([]);
});

test('a damaged download is reported, and neither shared nor kept', async () => {
  await openResponse();
  app.instance.addRoute('GET /responses/:id/reports/:language', () => new Response('damaged'));

  await sharePdf('English');

  expect(await screen.findByText(/The PDF could not be/)).toBeOnTheScreen();
  expect(app.adapters.sharing.sharedFiles).toEqual([]);
  expect(app.adapters.fileSystem.listFilePaths('reports')).toEqual([]);
});
