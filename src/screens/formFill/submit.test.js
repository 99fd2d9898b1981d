import { act, screen, within } from '@testing-library/react-native';
import { getButton, pressButton, queryButton } from '../../../dev/testing/buttons';
import { buildRows } from '../../../dev/testing/formBuilders';
import { loadValues, openFromFormList, renderFormFill } from '../../../dev/testing/formFillHarness';

const REQUIRED_MESSAGE = 'Please fill in this field.';
const SITE_FIELD = { id: 'site', type: 'text', required: true };

async function renderFilledForm() {
  const app = await renderFormFill([SITE_FIELD]);
  await app.user.type(screen.getByLabelText('site'), 'Seefeld');
  return app;
}

/** Submits the draft while offline, restarts the app and opens the queued draft. */
async function renderQueuedDraft() {
  const app = await renderFilledForm();
  act(() => app.adapters.connectivity.setOnline(false));
  await pressButton('Submit');
  await screen.findByText('Not sent yet');
  const restartedApp = await app.restart({ isOnline: false });
  await openFromFormList(restartedApp, /^Seefeld/);
  return restartedApp;
}

/** Returns the function that ends the capture. */
function startPendingCapture({ media }, { draftId }) {
  let finishCapture;
  const capture = new Promise(resolve => {
    finishCapture = resolve;
  });
  media.trackCapture(draftId, () => capture);
  return finishCapture;
}

describe('Submit', () => {
  test('sends the answers and shows the confirmation', async () => {
    const { instance } = await renderFilledForm();

    await pressButton('Submit');

    expect(await screen.findByText('Form sent')).toBeOnTheScreen();
    expect(instance.getResponses()).toMatchObject([{ values: { site: 'Seefeld' } }]);
  });

  test('with errors counts them and does not queue the draft', async () => {
    const { services, editor } = await renderFormFill([SITE_FIELD, { ...SITE_FIELD, id: 'owner' }]);

    await pressButton('Submit');

    expect(await screen.findByText('2 answers need your attention.')).toBeOnTheScreen();
    expect(services.drafts.getDraft(editor.draftId).status).toBe('editing');
  });

  test('lowers the error count when an answer is corrected', async () => {
    const { user } = await renderFormFill([SITE_FIELD, { ...SITE_FIELD, id: 'owner' }]);
    await user.press(getButton('Submit'));

    await user.type(screen.getByLabelText('site'), 'Seefeld');

    expect(await screen.findByText('1 answer needs your attention.')).toBeOnTheScreen();
  });

  test('opens the section of the first error', async () => {
    const sections = [{ id: 'closing', title: 'Closing', firstFieldId: 'site' }];
    await renderFormFill([{ id: 'notes', type: 'text' }, SITE_FIELD], {
      formProperties: { sections },
    });

    await pressButton('Submit');

    const card = within(await screen.findByTestId('field-site'));
    expect(card.getByText(REQUIRED_MESSAGE)).toBeOnTheScreen();
  });

  test('opens the row editor when the first error is in a table cell', async () => {
    const columns = [{ id: 'reading', type: 'number', required: true }];
    const { editor } = await renderFormFill([{ id: 'meters', type: 'table', columns }]);
    loadValues(editor, { meters: buildRows([{ reading: 1 }, {}]) });

    await pressButton('Submit');

    const card = within(await screen.findByTestId('field-meters.row1.reading'));
    expect(card.getByText(REQUIRED_MESSAGE)).toBeOnTheScreen();
  });

  test('with full storage reports the failure and keeps the form open', async () => {
    const { adapters } = await renderFilledForm();
    adapters.keyValueStorage.setFull(true);

    await pressButton('Submit');

    expect(await screen.findByText(/The draft could not be saved/)).toBeOnTheScreen();
    expect(getButton('Submit')).toBeEnabled();
  });

  test('is abandoned if the user leaves while captures are pending', async () => {
    const { services, editor } = await renderFilledForm();
    let finishCaptures;
    const captures = new Promise(resolve => {
      finishCaptures = resolve;
    });
    jest.spyOn(services.media, 'waitForCaptures').mockReturnValue(captures);
    await pressButton('Submit');
    await pressButton('Back');

    await act(async () => finishCaptures());

    expect(await screen.findByRole('heading', { name: 'Drafts' })).toBeOnTheScreen();
    expect(services.drafts.getDraft(editor.draftId).status).toBe('editing');
  });

  test('is abandoned if the user opens a row while captures are pending', async () => {
    const { services, editor } = await renderFormFill([
      { id: 'rows', type: 'table', columns: [SITE_FIELD] },
    ]);
    loadValues(editor, { rows: buildRows([{ site: 'Letzigraben' }]) });
    const finishCaptures = startPendingCapture(services, editor);
    await pressButton('Submit');
    await pressButton('Letzigraben');

    await act(async () => finishCaptures());

    expect(await screen.findByText(/The form was not sent/)).toBeOnTheScreen();
    expect(services.drafts.getDraft(editor.draftId).status).toBe('editing');
  });

  test('is not offered to a session participant', async () => {
    const { services, editor } = await renderFormFill([SITE_FIELD]);

    await act(() => services.drafts.updateDraft(editor.draftId, { mode: 'shared' }));

    expect(queryButton('Submit')).toBeNull();
  });
});

describe('a queued draft', () => {
  test('is read-only', async () => {
    await renderQueuedDraft();

    expect(screen.getByLabelText('site')).toHaveProp('readOnly', true);
    expect(queryButton('Submit')).toBeNull();
  });

  test('becomes editable through Edit again', async () => {
    const { user } = await renderQueuedDraft();

    await pressButton('Edit again');
    await user.type(screen.getByLabelText('site'), ' 41');

    expect(screen.getByLabelText('site')).toHaveDisplayValue('Seefeld 41');
  });

  test('cannot be edited again while its delivery is uncertain', async () => {
    const { adapters, network } = await renderQueuedDraft();
    network.injectFault('droppedReply', { route: 'PUT /responses/:id', count: Infinity });

    act(() => adapters.connectivity.setOnline(true));

    expect(await screen.findByText('Awaiting confirmation')).toBeOnTheScreen();
    expect(queryButton('Edit again')).toBeNull();
  });

  test('gives way to the confirmation when it is delivered', async () => {
    const { adapters } = await renderQueuedDraft();

    act(() => adapters.connectivity.setOnline(true));

    expect(await screen.findByText('Form sent')).toBeOnTheScreen();
  });

  test('shows the reason when the server refuses it', async () => {
    const { adapters, instance } = await renderQueuedDraft();
    instance.withdrawForm('inspection');

    act(() => adapters.connectivity.setOnline(true));

    expect(await screen.findByText(/has withdrawn this form/)).toBeOnTheScreen();
  });
});
