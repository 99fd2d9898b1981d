import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/buttons';
import { enterValues, openNewDraft } from '../../../dev/testing/draftHarness';
import { buildForm } from '../../../dev/testing/formBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { putResponse } from '../../api/responsesApi';
import { setUploadProgress } from '../../store/uploadsSlice';

const form = buildForm([{ id: 'note', type: 'text' }]);

async function submitForm({ user }) {
  await pressButton('Inspection');
  await user.paste(await screen.findByLabelText('note'), 'All in order');
  await pressButton('Submit');
}

test('Done leads from a sent form to a list without the draft', async () => {
  const app = await renderApp({ forms: [form] });
  await submitForm(app);
  await screen.findByText('Form sent');

  await pressButton('Done');

  expect(await screen.findByText('No drafts')).toBeOnTheScreen();
});

test('a running upload shows its progress', async () => {
  const app = await renderApp({ forms: [form] });
  const { store, submissions } = app.services;
  submissions.addPreparationStep(({ draftId }) => {
    store.dispatch(setUploadProgress({ draftId, uploadedCount: 1, totalCount: 4, fraction: 0.25 }));
    return new Promise(() => {});
  });

  await submitForm(app);

  await screen.findByText('Sending…');
  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
});

test('a form queued offline is confirmed when the connection returns', async () => {
  const app = await renderApp({ forms: [form] });
  act(() => app.adapters.connectivity.setOnline(false));
  await submitForm(app);
  await screen.findByText('Not sent yet');

  act(() => app.adapters.connectivity.setOnline(true));

  expect(await screen.findByText('Form sent')).toBeOnTheScreen();
});

test('Send now repeats an interrupted submission', async () => {
  const app = await renderApp({ forms: [form] });
  app.network.injectFault('unavailable', { route: 'PUT /responses/:id' });
  await submitForm(app);

  await pressButton('Send now');

  expect(app.instance.getResponses()).toHaveLength(1);
});

test('a refusal gives the reason and leads back to the answers', async () => {
  const app = await renderApp({ forms: [form] });
  app.instance.withdrawForm(form.id);
  await submitForm(app);
  await screen.findByText(/has withdrawn this form/);

  await pressButton('Open draft');

  expect(await screen.findByDisplayValue('All in order')).toBeOnTheScreen();
});

async function submitConflictingDraft() {
  const app = await renderApp({ forms: [form] });
  const { drafts, getApiClient } = app.services;
  await act(async () => {
    const editor = await openNewDraft(app, form, { note: 'First' });
    await putResponse(
      getApiClient(app.principal),
      drafts.getDraft(editor.draftId),
      editor.getValues(),
    );
    enterValues(editor, { note: 'Second' });
    await editor.release();
  });
  await pressButton('Second');
  await pressButton('Submit');
  await screen.findByText('Send as a new response');
  return app;
}

test('a conflicting draft is not sent unseen after its form was updated', async () => {
  const app = await submitConflictingDraft();
  app.instance.publishForm({ ...form, version: 2 });
  await act(() => app.services.forms.syncCatalog(app.principal));

  await pressButton('Send as a new response');

  expect(await screen.findByText(/The form is a draft again/)).toBeOnTheScreen();
  expect(app.instance.getResponses()).toHaveLength(1);
});

test('a changed draft whose earlier version has arrived is sent as a new response', async () => {
  const app = await submitConflictingDraft();

  await pressButton('Send as a new response');

  await screen.findByText('Form sent');
  expect(app.instance.getResponses().map(({ values }) => values.note)).toEqual(['First', 'Second']);
});

describe('a queued form on a full disk', () => {
  async function submitOnFullDisk() {
    const app = await renderApp({ forms: [form] });
    const { connectivity, keyValueStorage } = app.adapters;
    act(() => connectivity.setOnline(false));
    await submitForm(app);
    await screen.findByText('Not sent yet');
    keyValueStorage.setFull(true);
    act(() => connectivity.setOnline(true));
    await screen.findByText(/Free up storage on this phone. Your answers are saved/);
    return app;
  }

  test('says on its card why it waits', async () => {
    await submitOnFullDisk();

    await pressButton('Done');

    expect(await screen.findByText('Free up storage on this phone to send it')).toBeOnTheScreen();
  });

  test('is sent when the user returns after freeing up storage', async () => {
    const { adapters } = await submitOnFullDisk();

    adapters.keyValueStorage.setFull(false);
    act(() => adapters.appState.setActive(true));

    expect(await screen.findByText('Form sent')).toBeOnTheScreen();
  });
});
