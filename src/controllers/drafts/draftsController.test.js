import {
  corruptEntry,
  enterValues,
  openNewDraft,
  startAppWithDraft,
} from '../../../dev/testing/draftHarness';
import { advanceTime, installFakeTimers } from '../../../dev/testing/fakeClock';
import { buildForm } from '../../../dev/testing/formBuilders';
import { selectDrafts } from '../../store/draftsSlice';

const FIELDS = [
  { id: 'tenant', type: 'text' },
  { id: 'rooms', type: 'text' },
];

const listDrafts = (app, principal = app.principal) =>
  selectDrafts(app.services.store.getState(), principal);

async function readValuesAfterRestart(app, { draftId }) {
  const { services } = await app.restart({ isOnline: false });
  return (await services.drafts.openDraft(draftId)).getValues();
}

installFakeTimers();

describe('autosave', () => {
  test('stores an edit within 500 ms', async () => {
    const { app, editor } = await startAppWithDraft(FIELDS, { tenant: 'Rossi' });

    await advanceTime(500);

    expect(await readValuesAfterRestart(app, editor)).toEqual({ tenant: 'Rossi' });
  });

  test('stores a burst of keystrokes in one write', async () => {
    const { app, editor } = await startAppWithDraft(FIELDS);
    const initialWriteCount = app.adapters.keyValueStorage.getWriteCount();

    ['R', 'Ro', 'Ros'].forEach(tenant => enterValues(editor, { tenant }));
    await advanceTime(2000);

    expect(app.adapters.keyValueStorage.getWriteCount() - initialWriteCount).toBe(1);
  });

  test('regression 4: stores an edit at once when the app goes to the background', async () => {
    const { app, editor } = await startAppWithDraft(FIELDS, { tenant: 'Rossi' });

    app.adapters.appState.setActive(false);
    await advanceTime(0);

    expect(await readValuesAfterRestart(app, editor)).toEqual({ tenant: 'Rossi' });
  });

  test('lists the draft with its title and progress', async () => {
    const { app, editor } = await startAppWithDraft(FIELDS, { tenant: 'Rossi' });

    await editor.release();

    expect(listDrafts(await app.restart())).toMatchObject([{ title: 'Rossi', progress: 50 }]);
  });

  test('does not list a draft that was only opened', async () => {
    const { app, editor } = await startAppWithDraft(FIELDS);

    await editor.release();

    expect(listDrafts(app)).toEqual([]);
  });
});

describe('with full storage', () => {
  async function editWithFullStorage() {
    const { app, editor } = await startAppWithDraft(FIELDS, { tenant: 'Rossi' });
    await editor.save();
    app.adapters.keyValueStorage.setFull(true);
    enterValues(editor, { tenant: 'Favre' });
    await advanceTime(500);
    return { app, editor };
  }

  test('regression 6: the save status is failed', async () => {
    const { editor } = await editWithFullStorage();

    expect(editor.getSaveStatus()).toBe('failed');
  });

  test('regression 6: the previous draft is intact', async () => {
    const { app, editor } = await editWithFullStorage();

    expect(await readValuesAfterRestart(app, editor)).toEqual({ tenant: 'Rossi' });
  });

  test('a failed repetition of a successful save leaves the status saved', async () => {
    const { app, editor } = await startAppWithDraft(FIELDS, { tenant: 'Rossi' });
    app.services.store.subscribe(() => app.adapters.keyValueStorage.setFull(true));

    await Promise.allSettled([editor.save(), editor.save()]);

    expect(editor.getSaveStatus()).toBe('saved');
  });

  test('the edits of a closed form are stored once there is space', async () => {
    const { app, editor } = await editWithFullStorage();
    await editor.release();

    app.adapters.keyValueStorage.setFull(false);
    await advanceTime(5000);

    expect(await readValuesAfterRestart(app, editor)).toEqual({ tenant: 'Favre' });
  });
});

describe('after a new form version changes a filled text field to a number', () => {
  async function reopenOnNewVersion(summaryChanges = {}) {
    const { app, editor } = await startAppWithDraft(FIELDS, { tenant: 'Rossi', rooms: 'three' });
    const { drafts, forms } = app.services;
    await editor.release();
    app.instance.publishForm(
      buildForm([FIELDS[0], { id: 'rooms', type: 'number' }], { version: 2 }),
    );
    await forms.syncCatalog(app.principal);
    app.adapters.connectivity.setOnline(false);
    await drafts.updateDraft(editor.draftId, summaryChanges);
    const values = (await drafts.openDraft(editor.draftId)).getValues();
    return { values, draft: drafts.getDraft(editor.draftId) };
  }

  test('the matching answers are kept', async () => {
    expect((await reopenOnNewVersion()).values).toEqual({ tenant: 'Rossi' });
  });

  test('regression 5: the draft records the answer that no longer fits', async () => {
    const { draft } = await reopenOnNewVersion();

    expect(draft.versionChange.discardedAnswers).toEqual([
      { label: { en: 'rooms' }, text: 'three' },
    ]);
  });

  test('a queued draft stays on the version that was confirmed', async () => {
    expect((await reopenOnNewVersion({ status: 'queued' })).draft.formVersion).toBe(1);
  });
});

test('a pending autosave does not recreate a deleted draft', async () => {
  const { app, editor } = await startAppWithDraft(FIELDS, { tenant: 'Rossi' });

  await app.services.drafts.deleteDraft(editor.draftId);
  await advanceTime(500);

  expect(listDrafts(await app.restart())).toEqual([]);
});

test.each([
  ['account', { userId: 'other' }],
  ['instance', { instanceHost: 'other.example.ch' }],
])('a draft is not listed for another %s', async (_description, principalChanges) => {
  const { app, editor } = await startAppWithDraft(FIELDS, { tenant: 'Rossi' });
  await editor.release();

  expect(listDrafts(app, { ...app.principal, ...principalChanges })).toEqual([]);
});

test.each(['drafts/', 'draftValues/'])(
  'a corrupt %s entry harms no other draft',
  async keyPrefix => {
    const { app, form, editor } = await startAppWithDraft(FIELDS, { tenant: 'Rossi' });
    const otherEditor = await openNewDraft(app, form, { tenant: 'Favre' });
    await advanceTime(500);

    corruptEntry(app, keyPrefix, editor.draftId);

    expect(await readValuesAfterRestart(app, otherEditor)).toEqual({ tenant: 'Favre' });
  },
);

test('a draft whose summary is corrupt opens with its values', async () => {
  const { app, editor } = await startAppWithDraft(FIELDS, { tenant: 'Rossi' });
  await editor.release();

  corruptEntry(app, 'drafts/', editor.draftId);

  expect(await readValuesAfterRestart(app, editor)).toEqual({ tenant: 'Rossi' });
});
