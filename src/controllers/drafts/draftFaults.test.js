import { enterValues, startAppWithDraft } from '../../../dev/testing/draftHarness';
import { advanceTime, installFakeTimers } from '../../../dev/testing/fakeClock';
import { buildForm } from '../../../dev/testing/formBuilders';
import { attachCapture } from '../../../dev/testing/mediaHarness';

const TENANT_FIELD = { id: 'tenant', type: 'text' };
const FIELDS = [TENANT_FIELD, { id: 'rooms', type: 'text' }, { id: 'photos', type: 'photo' }];
const SAVED_VALUES = { tenant: 'Rossi', rooms: 'three' };

async function startWithSavedDraft() {
  const { app, editor } = await startAppWithDraft(FIELDS, SAVED_VALUES);
  await editor.save();
  return { app, editor };
}

/**
 * Runs `task(app, editor)` once for each of its storage writes, with a kill before that write, and
 * once to its end. Resolves to the relaunched `{ app, draft, values }` of each run.
 */
async function killAtEveryWrite(task) {
  const outcomes = [];
  let isTaskComplete = false;
  while (!isTaskComplete) {
    const { app: killedApp, editor } = await startWithSavedDraft();
    killedApp.adapters.keyValueStorage.killAfterWrites(outcomes.length);
    const completion = task(killedApp, editor).then(() => true);
    await advanceTime(1000);
    isTaskComplete = await Promise.race([completion, false]);

    const app = await killedApp.restart();
    const { drafts } = app.services;
    const values = (await drafts.openDraft(editor.draftId)).getValues();
    outcomes.push({ app, draft: drafts.getDraft(editor.draftId), values });
  }
  return outcomes;
}

installFakeTimers();

describe('a kill at any storage write', () => {
  test("of an autosave leaves the draft's title equal to its values", async () => {
    const outcomes = await killAtEveryWrite((_app, editor) => {
      enterValues(editor, { tenant: 'Favre' });
      return editor.save();
    });

    expect(outcomes.map(({ draft, values }) => [draft.title, values.tenant])).toEqual([
      ['Rossi', 'Rossi'],
      ['Favre', 'Favre'],
    ]);
  });

  test('of a capture leaves no attachment without its file', async () => {
    const outcomes = await killAtEveryWrite(async (app, editor) => {
      await attachCapture(app, editor, 'photos.a');
      await editor.save();
    });

    expect(outcomes.at(-1).values.photos).toHaveLength(1);
    for (const { app, values } of outcomes) {
      const attachedPaths = (values.photos ?? []).map(photo => photo.localUri);
      expect(app.adapters.fileSystem.listFilePaths('media')).toEqual(
        expect.arrayContaining(attachedPaths),
      );
    }
  });

  test('of a form update keeps an answer that no longer fits', async () => {
    const outcomes = await killAtEveryWrite(async ({ instance, services, principal }, editor) => {
      await editor.release();
      instance.publishForm(buildForm([TENANT_FIELD], { version: 2 }));
      await services.forms.syncCatalog(principal);
      await services.drafts.openDraft(editor.draftId);
    });

    expect(outcomes.at(-1).draft.formVersion).toBe(2);
    for (const { draft, values } of outcomes) {
      expect(values.rooms ?? draft.versionChange.discardedAnswers[0].text).toBe('three');
    }
  });
});

test('a capture on a full disk fails and leaves the draft unchanged', async () => {
  const { app, editor } = await startWithSavedDraft();
  app.adapters.keyValueStorage.setFull(true);

  await expect(attachCapture(app, editor, 'photos.a')).rejects.toThrow('disk is full');

  expect(editor.getValues()).toEqual(SAVED_VALUES);
});
