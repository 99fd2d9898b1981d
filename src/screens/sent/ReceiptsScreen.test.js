import { act, screen, waitFor } from '@testing-library/react-native';
import { addReportRoutes } from '../../../dev/fakes/addReportRoutes';
import { createErrorReply } from '../../../dev/fakes/createFakeRouter';
import { WORKSPACE_HOST } from '../../../dev/localInstance';
import { pressButton } from '../../../dev/testing/buttons';
import { buildForm } from '../../../dev/testing/formBuilders';
import { startHostPhone, startParticipantPhone } from '../../../dev/testing/liveHarness';
import { mountApp, renderApp } from '../../../dev/testing/renderApp';
import { selectReceipts } from '../../store/receiptsSlice';

const form = buildForm([{ id: 'damage', type: 'text' }]);

let app;

describe('an anonymous respondent', () => {
  beforeEach(async () => {
    const initialUrl = `constata://open/${WORKSPACE_HOST}/public/token`;
    app = await renderApp({ forms: [form], isSignedIn: false, initialUrl });
    addReportRoutes(app.instance, form);
    await app.user.paste(await screen.findByLabelText('damage'), 'Broken lamp');
    await pressButton('Submit');
    await screen.findByText('Form sent');
  });

  test('saves their copy from the confirmation with the receipt token', async () => {
    await pressButton('Save PDF copy');

    await waitFor(() => expect(app.adapters.sharing.sharedFiles).toHaveLength(1));
    const [{ headers }] = app.instance.getRequests('GET /receipt/reports/en');
    expect(headers['x-receipt-token']).toBe(`receipt-${app.instance.getResponses()[0].id}`);
  });

  test('finds their copy from Welcome after a restart', async () => {
    app = await app.restart();

    await pressButton('Your copies');

    expect(await screen.findByText('Broken lamp')).toBeOnTheScreen();
  });

  test('is told when the copy has been revoked', async () => {
    app.instance.addRoute('GET /receipt', () => createErrorReply(403, 'receiptRevoked'));
    await pressButton('Done');

    await pressButton('Your copies');

    expect(await screen.findByText(/This copy is not available/)).toBeOnTheScreen();
  });

  test('can remove their copy from the phone', async () => {
    await pressButton('Done');
    await pressButton('Your copies');

    await pressButton('Remove copy');
    await pressButton('Remove');

    await screen.findByText('No copies');
    expect(await app.services.storage.listKeys('receipts/')).toEqual([]);
  });
});

test("a guest's copy becomes available when the host submits after the session", async () => {
  const host = await startHostPhone({ remarks: 'Walk-through' });
  addReportRoutes(host.instance, host.editor.form);
  app = await mountApp(await startParticipantPhone(host));
  await act(() => host.endSession());
  await screen.findByText(/ready as soon as the form has been submitted/);

  await act(() => host.services.submissions.submitDraft(host.draftId));

  expect(await screen.findByText('Save PDF copy', {}, { timeout: 20000 })).toBeOnTheScreen();
});

describe("a member who joined a colleague's session", () => {
  beforeEach(async () => {
    const host = await startHostPhone({ remarks: 'Walk-through' });
    addReportRoutes(host.instance, host.editor.form);
    app = await mountApp(await startParticipantPhone(host, { id: 'member-2' }));
    await act(() => host.services.submissions.submitDraft(host.draftId));
    await screen.findByText('Session ended');
    await waitFor(() => expect(host.instance.getResponses()).toHaveLength(1));
  });

  test('finds their copy under Sent', async () => {
    await pressButton('Done');
    await pressButton('Sent');

    await pressButton('Your copies');

    expect(await screen.findByText('Save PDF copy')).toBeOnTheScreen();
  });

  test('leaves no receipt on the phone after signing out', async () => {
    await act(() => app.services.account.signOut());

    expect(await app.services.storage.listKeys('receipts/')).toEqual([]);
  });

  test('has their copy hidden while their sign-in is expired', async () => {
    await act(() => app.services.account.expireSignIn(app.principal));

    expect(selectReceipts(app.services.store.getState())).toEqual([]);
  });
});
