// The fixture holds what an earlier release stored on a phone (dev/scripts/writePhoneFixture.js).
// A failure means that an app update would lose that data: fix the reader and keep the fixture.
import { decodeEditDocument } from '@constata/core';
import { createFakeInstance } from '../../dev/fakes/createFakeInstance';
import fixture from '../../dev/fixtures/phone-v1.json';
import { createTestServices } from '../../dev/testing/createTestServices';
import { advanceTime, installFakeTimers } from '../../dev/testing/fakeClock';
import { selectMemberPrincipal } from '../store/accountSlice';
import { selectDrafts } from '../store/draftsSlice';
import { selectLanguage } from '../store/preferencesSlice';

const { drafts, form, list, member, session } = fixture;

let app;

function restoreStoredData({ keyValueStorage, secureStorage, fileSystem }) {
  keyValueStorage.setMany(fixture.keyValueStorage);
  secureStorage.setMany(fixture.secureStorage);
  for (const [path, base64] of Object.entries(fixture.files)) {
    fileSystem.writeFile(path, Buffer.from(base64, 'base64'));
  }
}

const getState = () => app.services.store.getState();
const findResponse = draft => app.instance.getResponses().find(({ id }) => id === draft.id);

function goOnline() {
  app.adapters.connectivity.setOnline(true);
  return advanceTime(1000);
}

installFakeTimers();
beforeEach(async () => {
  jest.setSystemTime(new Date(fixture.writtenAt));
  const instance = createFakeInstance({ forms: [form], lists: [list] });
  instance.sessions.addSession({ ...session, edits: new Map(session.edits), presence: new Map() });
  const emptyApp = await createTestServices({ instance, isSignedIn: false, isOnline: false });
  restoreStoredData(emptyApp.adapters);
  app = await emptyApp.restart();
});

test('the launch finds no unreadable entry', () => {
  expect(app.adapters.logger.errors).toEqual([]);
});

test('the member is signed in', () => {
  expect(selectMemberPrincipal(getState())).toEqual(member);
});

test('the chosen language applies', () => {
  expect(selectLanguage(getState())).toBe('it');
});

test('the cached catalog lists the form offline', async () => {
  expect(await app.services.forms.loadCatalog(member)).toMatchObject([{ title: form.title }]);
});

test('every draft is listed with its title', () => {
  const titles = selectDrafts(getState(), member).map(draft => draft.title);
  const expectedTitles = Object.values(drafts).map(draft => draft.values.tenant);

  expect(titles.sort()).toEqual(expectedTitles.sort());
});

test.each(Object.keys(drafts))(
  'the %s draft opens offline with its form and values',
  async name => {
    const editor = await app.services.drafts.openDraft(drafts[name].id);

    expect(editor).toMatchObject({ form, listsById: { [list.id]: list } });
    expect(editor.getValues()).toEqual(drafts[name].values);
  },
);

test('the answers and the signature of the signed draft are still valid', async () => {
  const editor = await app.services.drafts.openDraft(drafts.signed.id);

  expect(await editor.validate()).toEqual([]);
});

test('the queued draft is sent with its photo', async () => {
  const [{ localUri }] = drafts.queued.values.photos;

  await goOnline();

  const [{ remoteKey }] = findResponse(drafts.queued).values.photos;
  const content = app.adapters.mediaStore.contentsByRemoteKey.get(remoteKey);
  expect(content.toString('base64')).toBe(fixture.files[localUri]);
});

test('the unconfirmed draft cannot be edited again', async () => {
  expect(await app.services.submissions.cancelSubmission(drafts.unconfirmed.id)).toBe(false);
});

test("the edit in the live outbox replaces the session's older value", async () => {
  await goOnline();

  const documents = [...app.instance.sessions.getSession(session.id).edits.values()];
  expect(documents.map(document => decodeEditDocument(form, document).value)).toEqual([
    drafts.hosted.values.tenant,
  ]);
});
