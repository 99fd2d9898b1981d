import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/buttons';
import { buildForm } from '../../../dev/testing/formBuilders';
import { openFromFormList, renderFormFill } from '../../../dev/testing/formFillHarness';

const SITE_FIELD = { id: 'site', type: 'text' };
const AREA_FIELD = { id: 'area', type: 'text' };

async function renderSavedDraft() {
  const app = await renderFormFill([SITE_FIELD, AREA_FIELD]);
  fireEvent.changeText(screen.getByLabelText('site'), 'Seefeld');
  fireEvent.changeText(screen.getByLabelText('area'), 'about eighty');
  await screen.findByText('Saved on this phone');
  return app;
}

async function restartAndOpenDraft(app) {
  const restartedApp = await app.restart();
  await act(() => restartedApp.services.forms.syncCatalog(app.principal));
  await openFromFormList(restartedApp, /^Seefeld/);
  return restartedApp;
}

async function renderDraftAfterUpdate(fields) {
  const app = await renderSavedDraft();
  app.instance.publishForm(buildForm(fields, { version: 2 }));
  return restartAndOpenDraft(app);
}

describe('autosave', () => {
  test('regression 4: text typed just before backgrounding survives a kill', async () => {
    const app = await renderFormFill([SITE_FIELD]);
    fireEvent.changeText(screen.getByLabelText('site'), 'Seefeld');

    await act(async () => app.adapters.appState.setActive(false));
    await restartAndOpenDraft(app);

    expect(screen.getByLabelText('site')).toHaveDisplayValue('Seefeld');
  });

  test('regression 6: a full storage shows a warning', async () => {
    const { adapters } = await renderSavedDraft();
    adapters.keyValueStorage.setFull(true);

    fireEvent.changeText(screen.getByLabelText('area'), '82');

    expect(await screen.findByText(/latest changes could not be saved/)).toBeOnTheScreen();
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  test('regression 6: the previous draft opens intact after a failed save', async () => {
    const app = await renderSavedDraft();
    app.adapters.keyValueStorage.setFull(true);
    fireEvent.changeText(screen.getByLabelText('area'), '82');
    await screen.findByText('Not saved');

    await restartAndOpenDraft(app);

    expect(screen.getByLabelText('area')).toHaveDisplayValue('about eighty');
  });
});

describe('a new form version', () => {
  const RETYPED_FIELDS = [SITE_FIELD, { ...AREA_FIELD, type: 'number' }];

  test('regression 5: the warning shows the answer that no longer fits', async () => {
    await renderDraftAfterUpdate(RETYPED_FIELDS);

    expect(await screen.findByText('The form was updated')).toBeOnTheScreen();
    expect(screen.getByText('about eighty')).toBeOnTheScreen();
  });

  test('an answer that no longer fits can be copied', async () => {
    const { adapters } = await renderDraftAfterUpdate(RETYPED_FIELDS);

    await pressButton('Copy');

    expect(adapters.clipboard.getText()).toBe('about eighty');
  });

  test('an acknowledged warning does not return', async () => {
    const app = await renderDraftAfterUpdate([SITE_FIELD, { ...AREA_FIELD, required: true }]);

    await pressButton('OK');
    await restartAndOpenDraft(app);

    expect(screen.queryByText('The form was updated')).toBeNull();
  });
});

describe('opening', () => {
  test('a draft that failed to load opens on retry', async () => {
    const { services } = await (await renderSavedDraft()).restart();
    jest.spyOn(services.drafts, 'openDraft').mockRejectedValueOnce(new Error('Read failed'));
    await pressButton(/^Seefeld/);
    await screen.findByText('This draft cannot be opened');

    await pressButton('Try again');

    expect(await screen.findByLabelText('site')).toHaveDisplayValue('Seefeld');
  });

  test('a draft that is deleted while it is open becomes read-only', async () => {
    const { services, editor } = await renderSavedDraft();

    await act(() => services.drafts.deleteDraft(editor.draftId));

    expect(screen.getByLabelText('site')).toHaveProp('readOnly', true);
  });
});
