import { DAY_MS } from '@constata/core';
import { NETWORK_FAULT_NAMES } from '../../../dev/fakes/createFakeNetwork';
import { createErrorReply } from '../../../dev/fakes/createFakeRouter';
import { addFakeUploadRoutes } from '../../../dev/fakes/media/addFakeUploadRoutes';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { corruptEntry, enterValues, openNewDraft } from '../../../dev/testing/draftHarness';
import { advanceTime, changePhoneClock, installFakeTimers } from '../../../dev/testing/fakeClock';
import { buildForm } from '../../../dev/testing/formBuilders';
import { attachCapture } from '../../../dev/testing/mediaHarness';
import { signInMember } from '../../../dev/testing/signInMember';

const SUBMIT_ROUTE = 'PUT /responses/:id';
const YEAR_MS = 365 * DAY_MS;
const FORM = buildForm([
  { id: 'tenant', type: 'text' },
  { id: 'floor', type: 'reflist', listId: 'floors' },
  { id: 'photos', type: 'photo' },
]);
const FLOORS = { id: 'floors', items: [{ id: 'oak', label: 'Oak' }] };

let app;
let uploads;
let draftId;

async function startWithSavedDraft() {
  app = await createTestServices({
    forms: [FORM],
    lists: [FLOORS],
    adapters: { mediaStore: null },
  });
  uploads = addFakeUploadRoutes(app.instance);
  const editor = await openNewDraft(app, FORM, { tenant: 'Rossi', floor: 'oak' });
  await attachCapture(app, editor, 'photos.a');
  await editor.release();
  draftId = editor.draftId;
}

const getDraft = () => app.services.drafts.getDraft(draftId);
const waitForAttempt = () => advanceTime(100);
const waitForRetries = () => advanceTime(300000);

async function submitDraft({ isOnline = true } = {}) {
  app.adapters.connectivity.setOnline(isOnline);
  await app.services.submissions.submitDraft(draftId);
  await waitForAttempt();
}

async function restartOnline() {
  app = await app.restart({ isOnline: true });
  await waitForRetries();
}

function expectDeliveredOnce() {
  const responses = app.instance.getResponses();
  expect(responses).toMatchObject([{ id: draftId, values: { tenant: 'Rossi', floor: 'oak' } }]);
  expect(responses[0].values.photos.map(uploads.hasUpload)).toEqual([true]);
  expect(getDraft()).toBeUndefined();
}

installFakeTimers();
beforeEach(startWithSavedDraft);

describe('a kill', () => {
  test('at any storage write of a submission leaves it to be delivered once', async () => {
    const initialWriteCount = app.adapters.keyValueStorage.getWriteCount();
    await submitDraft();
    const totalWriteCount = app.adapters.keyValueStorage.getWriteCount() - initialWriteCount;
    expect(totalWriteCount).toBeGreaterThan(1);

    // The first write queues the draft.
    for (let writeCount = 1; writeCount < totalWriteCount; writeCount += 1) {
      await startWithSavedDraft();
      app.adapters.keyValueStorage.killAfterWrites(writeCount);
      await submitDraft();
      await restartOnline();
      expectDeliveredOnce();
    }
  });

  test('before the draft is queued leaves it editable', async () => {
    app.adapters.keyValueStorage.killAfterWrites(0);
    app.services.submissions.submitDraft(draftId);
    await waitForAttempt();

    await restartOnline();

    expect([getDraft().status, app.instance.getResponses()]).toEqual(['editing', []]);
  });

  test('while a listener stores the reply repeats the listener at the next launch', async () => {
    app.services.submissions.onSubmitted(() => new Promise(() => {}));
    await submitDraft();
    const storeReply = jest.fn();

    app = await app.restart({ isOnline: false });
    app.services.submissions.onSubmitted(storeReply);
    app.adapters.connectivity.setOnline(true);
    await waitForAttempt();

    expect(storeReply).toHaveBeenCalledTimes(1);
    expectDeliveredOnce();
  });
});

describe('a full disk', () => {
  test('makes Submit fail and leaves the draft editable', async () => {
    app.adapters.keyValueStorage.setFull(true);

    await expect(submitDraft()).rejects.toThrow('disk is full');
    await waitForRetries();

    expect([getDraft().status, app.instance.getResponses()]).toEqual(['editing', []]);
  });

  test('delays a queued draft until there is space', async () => {
    await submitDraft({ isOnline: false });
    app.adapters.keyValueStorage.setFull(true);
    app.adapters.connectivity.setOnline(true);
    await waitForRetries();

    app.adapters.keyValueStorage.setFull(false);
    await waitForRetries();

    expectDeliveredOnce();
  });
});

describe('a queued draft', () => {
  beforeEach(() => submitDraft({ isOnline: false }));

  test('is delivered although its summary is corrupt', async () => {
    corruptEntry(app, 'drafts/', draftId);

    await restartOnline();

    expectDeliveredOnce();
  });

  test('is delivered although the whole form cache is corrupt', async () => {
    const { entries } = app.adapters.keyValueStorage;
    [...entries.keys()]
      .filter(key => key.startsWith('cache/'))
      .forEach(key => entries.set(key, '{'));

    await restartOnline();

    expectDeliveredOnce();
  });

  test('leaves the queue with the reason if its values are corrupt', async () => {
    corruptEntry(app, 'draftValues/', draftId);

    await restartOnline();

    expect(getDraft()).toMatchObject({ status: 'refused', failureCode: 'draftUnreadable' });
  });

  test('is delivered after a new sign-in if the keychain entry is corrupt', async () => {
    // The Auth SDK warns about the entry.
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { entries } = app.adapters.secureStorage;
    entries.forEach((_text, key) => entries.set(key, '{'));
    await restartOnline();

    await signInMember(app);
    await waitForRetries();

    expectDeliveredOnce();
  });

  test('is delivered after the token has expired', async () => {
    app.instance.auth.expireTokens();

    await restartOnline();

    expectDeliveredOnce();
  });

  test.each([
    ['back', -YEAR_MS],
    ['forward', YEAR_MS],
  ])('is delivered after the clock was set a year %s', async (_direction, errorMs) => {
    changePhoneClock(app, errorMs);
    app.instance.auth.expireTokens();

    await restartOnline();

    expectDeliveredOnce();
  });

  test('is delivered as confirmed after a form update removed its field and list item', async () => {
    app.instance.publishForm({ ...FORM, version: 2, fields: FORM.fields.slice(1) });
    app.instance.saveList({ ...FLOORS, version: 2, items: [] });
    app.network.injectFault('droppedRequest', { route: SUBMIT_ROUTE, count: Infinity });
    app.adapters.connectivity.setOnline(true);
    await app.services.forms.syncCatalog(app.principal);

    await restartOnline();

    expectDeliveredOnce();
  });

  test('is not opened while another member is signed in', async () => {
    const onOpened = jest.fn();
    await app.services.account.expireSignIn(app.principal);
    app.services.drafts.onDraftOpened(onOpened);
    app.adapters.connectivity.setOnline(true);

    await signInMember(app, { id: 'member-2' });
    await waitForRetries();

    expect(onOpened).not.toHaveBeenCalled();
  });

  test('is delivered once its member is back after an account switch', async () => {
    await app.services.account.expireSignIn(app.principal);
    app.adapters.connectivity.setOnline(true);
    await signInMember(app, { id: 'member-2' });
    await app.services.account.signOut();

    await signInMember(app);
    await waitForAttempt();

    expectDeliveredOnce();
  });
});

test.each(NETWORK_FAULT_NAMES)('an upload outlasts the fault %s', async faultName => {
  app.network.injectFault(faultName, { route: 'PUT /media/:remoteKey/chunks/1' });

  await submitDraft();
  await waitForRetries();

  expectDeliveredOnce();
});

test('uploads that expired during an unanswered submission are sent again', async () => {
  app.network.injectFault('droppedRequest', { route: SUBMIT_ROUTE });
  await submitDraft();
  app.instance.addRoute(SUBMIT_ROUTE, ({ params, body }) =>
    body.values.photos.every(uploads.hasUpload) ? params : createErrorReply(422, 'mediaIncomplete'),
  );

  uploads.deleteUploads();
  await waitForRetries();

  expect(getDraft()).toBeUndefined();
});

test('a correction after a cancelled submission is what the instance stores', async () => {
  app.network.injectFault('noReply', { route: 'POST /media' });
  await submitDraft();
  await app.services.submissions.cancelSubmission(draftId);
  enterValues(await app.services.drafts.openDraft(draftId), { tenant: 'Favre' });

  await submitDraft();
  await waitForRetries();

  expect(app.instance.getResponses()).toMatchObject([{ values: { tenant: 'Favre' } }]);
});
