import { createTestServices } from '../../../dev/testing/createTestServices';
import { enterValues, openNewDraft, startAppWithDraft } from '../../../dev/testing/draftHarness';
import { advanceTime, installFakeTimers } from '../../../dev/testing/fakeClock';
import { buildForm } from '../../../dev/testing/formBuilders';
import { ApiError } from '../../api/ApiError';

const SUBMIT_ROUTE = 'PUT /responses/:id';
const FIELDS = [
  { id: 'tenant', type: 'text' },
  { id: 'details', type: 'text', condition: { fieldId: 'tenant', op: 'eq', value: 'Favre' } },
];

const listStoredValues = app => app.instance.getResponses().map(response => response.values);

async function submitNewDraft({ isOnline = true, faultName } = {}) {
  const { app, editor } = await startAppWithDraft(FIELDS, { tenant: 'Rossi', details: 'Hidden' });
  app.adapters.connectivity.setOnline(isOnline);
  if (faultName) {
    app.network.injectFault(faultName, { route: SUBMIT_ROUTE });
  }
  await app.services.submissions.submitDraft(editor.draftId);
  await advanceTime(100);
  return { app, editor, draftId: editor.draftId };
}

installFakeTimers();

test('a submission holds the visible answers only', async () => {
  const { app } = await submitNewDraft();

  expect(listStoredValues(app)).toEqual([{ tenant: 'Rossi' }]);
});

test('a sent draft is deleted', async () => {
  const { app, draftId } = await submitNewDraft();

  expect((await app.restart()).services.drafts.getDraft(draftId)).toBeUndefined();
});

test('a draft submitted offline is sent on reconnection', async () => {
  const { app } = await submitNewDraft({ isOnline: false });

  app.adapters.connectivity.setOnline(true);
  await advanceTime(100);

  expect(listStoredValues(app)).toEqual([{ tenant: 'Rossi' }]);
});

test('a draft submitted offline is sent at the next launch', async () => {
  const { app } = await submitNewDraft({ isOnline: false });

  await app.restart({ isOnline: true });
  await advanceTime(100);

  expect(listStoredValues(app)).toEqual([{ tenant: 'Rossi' }]);
});

test('regression 7: two concurrent submits send one request', async () => {
  const { app, editor } = await startAppWithDraft(FIELDS, { tenant: 'Rossi' });
  const { submitDraft } = app.services.submissions;

  await Promise.all([submitDraft(editor.draftId), submitDraft(editor.draftId)]);
  await advanceTime(10000);

  expect(app.instance.getRequests(SUBMIT_ROUTE)).toHaveLength(1);
});

describe.each([
  'droppedRequest',
  'droppedReply',
  'noReply',
  'rateLimited',
  'unavailable',
  'captivePortal',
])('after the fault %s', faultName => {
  test('the draft stays queued', async () => {
    const { app, draftId } = await submitNewDraft({ faultName });

    expect(app.services.drafts.getDraft(draftId).status).toBe('queued');
  });

  test('regression 8: one response is stored without user action', async () => {
    const { app, draftId } = await submitNewDraft({ faultName });

    await advanceTime(120000);

    expect(listStoredValues(app)).toEqual([{ tenant: 'Rossi' }]);
    expect(app.services.drafts.getDraft(draftId)).toBeUndefined();
  });
});

test('a queued draft refuses edits', async () => {
  const { editor } = await submitNewDraft({ isOnline: false });

  expect(enterValues(editor, { tenant: 'Keller' })).toEqual({ code: 'readOnly' });
});

test('a submission that never left the phone can be cancelled', async () => {
  const { app, draftId } = await submitNewDraft({ isOnline: false });

  expect(await app.services.submissions.cancelSubmission(draftId)).toBe(true);
});

test('a submission without a reply cannot be cancelled, also after a restart', async () => {
  const { app, draftId } = await submitNewDraft({ faultName: 'droppedReply' });

  const { services } = await app.restart({ isOnline: false });

  expect(await services.submissions.cancelSubmission(draftId)).toBe(false);
});

test('the refusal of a cancelled attempt does not affect the next submission', async () => {
  const { app, draftId } = await submitNewDraft({ isOnline: false });
  const { submissions } = app.services;
  submissions.addPreparationStep(
    jest.fn().mockImplementationOnce(async () => {
      await submissions.cancelSubmission(draftId);
      await submissions.submitDraft(draftId);
      throw new ApiError('invalidMedia');
    }),
  );

  app.adapters.connectivity.setOnline(true);
  await advanceTime(10000);

  expect(listStoredValues(app)).toEqual([{ tenant: 'Rossi' }]);
});

test("a participant's edit that arrives while Submit is stored returns the draft", async () => {
  const { app, editor } = await startAppWithDraft(FIELDS, { tenant: 'Rossi' });
  const removeListener = editor.onSave(() => {
    removeListener();
    editor.applyEdits([{ fieldPath: 'tenant', value: 'Keller' }], 'remote');
  });

  await app.services.submissions.submitDraft(editor.draftId);
  await advanceTime(100);

  const { services } = await app.restart();
  expect(services.drafts.getDraft(editor.draftId)).toMatchObject({
    failureCode: 'changedInSession',
  });
});

test('a reply that arrives after sign-out reaches no listener', async () => {
  const { app } = await submitNewDraft({ isOnline: false });
  const onSubmitted = jest.fn();
  app.services.submissions.onSubmitted(onSubmitted);
  app.instance.addRoute(SUBMIT_ROUTE, async ({ params: { id } }) => {
    await app.services.account.signOut();
    return { id };
  });

  app.adapters.connectivity.setOnline(true);
  await advanceTime(100);

  expect(app.instance.getRequests(SUBMIT_ROUTE)).toHaveLength(1);
  expect(onSubmitted).not.toHaveBeenCalled();
});

describe('when the first of three queued drafts has a withdrawn form', () => {
  async function sendQueue() {
    const forms = ['withdrawn', 'second', 'third'].map(id => buildForm(FIELDS, { id }));
    const app = await createTestServices({ forms });
    app.adapters.connectivity.setOnline(false);
    const draftIds = [];
    for (const form of forms) {
      const { draftId } = await openNewDraft(app, form, { tenant: form.id });
      await app.services.submissions.submitDraft(draftId);
      draftIds.push(draftId);
    }
    app.instance.withdrawForm('withdrawn');
    app.adapters.connectivity.setOnline(true);
    await advanceTime(100);
    return { app, firstDraft: app.services.drafts.getDraft(draftIds[0]) };
  }

  test('regression 9: it is kept with the reason', async () => {
    expect((await sendQueue()).firstDraft).toMatchObject({
      status: 'refused',
      failureCode: 'formWithdrawn',
    });
  });

  test('regression 9: the others are sent', async () => {
    const { app } = await sendQueue();

    expect(
      listStoredValues(app)
        .map(values => values.tenant)
        .sort(),
    ).toEqual(['second', 'third']);
  });
});
