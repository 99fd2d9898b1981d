import { DAY_MS } from '@constata/core';
import { createFakeMediaContent } from '../../dev/fakes/media/fakeMediaContent.js';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import { createMediaClient, describeContent } from '../../dev/testing/serverUploads.js';
import { deleteResponse, getResponse } from '../responses/responseStore.js';
import { mediaResource } from './index.js';
import { getUploadBlobId } from './uploadStore.js';

let server;
let form;
let member;
let memberClient;

beforeEach(async () => {
  server = await startTestServer();
  form = await server.publishForm({
    isPublic: true,
    responseVisibleToRoles: ['manager'],
    fields: [{ id: 'photos', type: 'photo' }],
  });
  member = await server.createMember();
  memberClient = createMediaClient(server, member);
});
afterEach(() => server.stop());

function submitPhotos(files, { caller = member, draftId = 'draft-1', sessionId } = {}) {
  const photos = files.map((file, index) => ({
    id: `photo${index}`,
    width: 4,
    height: 3,
    ...file,
  }));
  return server.request
    .put(`/responses/${draftId}`)
    .set(caller.headers)
    .send({ formId: form.id, formVersion: form.version, values: { photos }, sessionId });
}

async function uploadAsGuest({ host = member, content } = {}) {
  const sessionId = await server.createSession({ form, host });
  const guestClient = createMediaClient(server, await server.createGuest(sessionId));
  const file = await guestClient.uploadFile({ draftId: 'guest-draft', sessionId, content });
  return { sessionId, file };
}

function getSessionDocument(sessionId) {
  return server.context.firestore.doc(`sessions/${sessionId}`);
}

async function hasStoredChunks({ remoteKey }) {
  return (await server.context.blobStore.listChunkIndexes(getUploadBlobId(remoteKey))).length > 0;
}

function runCleanUpAfter(durationMs) {
  server.advanceClock(durationMs);
  return mediaResource.deleteExpiredData(server.context);
}

describe('a response is accepted', () => {
  test('with one upload in two attachments', async () => {
    const file = await memberClient.uploadFile();

    await submitPhotos([file, file]).expect(200);
  });

  test("with an anonymous respondent's upload", async () => {
    const caller = await server.createAnonymousCaller(form);
    const file = await createMediaClient(server, caller).uploadFile();

    await submitPhotos([file], { caller }).expect(200);
  });

  test("with a guest's file, 20 days after the session ended", async () => {
    const content = createFakeMediaContent('image/jpeg');
    const { sessionId, file } = await uploadAsGuest({ content });
    await getSessionDocument(sessionId).update({ status: 'ended' });
    await runCleanUpAfter(20 * DAY_MS);

    await submitPhotos([file], { sessionId }).expect(200);

    const { values } = await getResponse(server.context, 'draft-1');
    expect((await memberClient.downloadFile(values.photos[0].remoteKey)).body).toEqual(content);
  });
});

describe('a response is refused', () => {
  const getErrorCode = async request => (await request).body.error?.code;

  test('with an attachment that has no remoteKey', async () => {
    const { remoteKey, ...file } = await memberClient.uploadFile();

    expect(await getErrorCode(submitPhotos([file]))).toBe('mediaIncomplete');
  });

  test('with an incomplete upload', async () => {
    const file = describeContent(createFakeMediaContent('image/jpeg'));
    const { remoteKey } = (await memberClient.startUpload(file)).body;

    expect(await getErrorCode(submitPhotos([{ ...file, remoteKey }]))).toBe('mediaIncomplete');
  });

  test("with a hash that is not the upload's", async () => {
    const file = { ...(await memberClient.uploadFile()), sha256: 'a'.repeat(64) };

    expect(await getErrorCode(submitPhotos([file]))).toBe('mediaIncomplete');
  });

  test("with another member's upload", async () => {
    const file = await createMediaClient(server, await server.createMember()).uploadFile();

    expect(await getErrorCode(submitPhotos([file]))).toBe('mediaIncomplete');
  });

  test('with an upload that another holder of the public token made for their draft', async () => {
    const caller = await server.createAnonymousCaller(form);
    const file = await createMediaClient(server, caller).uploadFile({ draftId: 'draft-2' });

    expect(await getErrorCode(submitPhotos([file], { caller }))).toBe('mediaIncomplete');
  });

  test('with an upload of a session in which the submitter is only a participant', async () => {
    const { sessionId, file } = await uploadAsGuest({ host: await server.createMember() });
    await server.addParticipant(sessionId, member);

    expect(await getErrorCode(submitPhotos([file], { sessionId }))).toBe('mediaIncomplete');
  });
});

describe('an upload', () => {
  test.each([
    [['manager'], 200],
    [['caretaker'], 404],
  ])('of a response answers a member with the roles %j with %i', async (roles, expectedStatus) => {
    const file = await memberClient.uploadFile();
    await submitPhotos([file]);
    const reader = createMediaClient(server, await server.createMember({ roles }));

    await reader.downloadFile(file.remoteKey).expect(expectedStatus);
  });

  test('of a session is readable by another guest', async () => {
    const { sessionId, file } = await uploadAsGuest();
    const reader = createMediaClient(server, await server.createGuest(sessionId));

    await reader.downloadFile(file.remoteKey).expect(200);
  });

  test("of a session is hidden from another session's guest", async () => {
    const { file } = await uploadAsGuest();
    const otherSessionId = await server.createSession({ form, host: member });
    const reader = createMediaClient(server, await server.createGuest(otherSessionId));

    await reader.downloadFile(file.remoteKey).expect(404);
  });

  test('that the host made outside the session is hidden from its guests', async () => {
    const sessionId = await server.createSession({ form, host: member });
    const file = await memberClient.uploadFile();
    const reader = createMediaClient(server, await server.createGuest(sessionId));

    await reader.downloadFile(file.remoteKey).expect(404);
  });

  test('is deleted with its response', async () => {
    const file = await memberClient.uploadFile();
    await submitPhotos([file]);

    await deleteResponse(server.context, [mediaResource], 'draft-1');

    expect(await hasStoredChunks(file)).toBe(false);
  });
});

describe('the clean-up', () => {
  test.each([
    ['keeps', 6, true],
    ['deletes', 8, false],
  ])('%s an unused upload after %i days', async (_outcome, dayCount, isExpectedToExist) => {
    const file = await memberClient.uploadFile();

    await runCleanUpAfter(dayCount * DAY_MS);

    expect(await hasStoredChunks(file)).toBe(isExpectedToExist);
  });

  test('keeps the upload of a response', async () => {
    const file = await memberClient.uploadFile();
    await submitPhotos([file]);

    await runCleanUpAfter(400 * DAY_MS);

    await memberClient.downloadFile(file.remoteKey).expect(200);
  });

  test('deletes the unused upload of a deleted session', async () => {
    const { sessionId, file } = await uploadAsGuest();
    await getSessionDocument(sessionId).delete();

    await runCleanUpAfter(8 * DAY_MS);

    expect(await hasStoredChunks(file)).toBe(false);
  });
});
