import { enterValues, startAppWithDraft } from '../../../dev/testing/draftHarness';
import { advanceTime, installFakeTimers } from '../../../dev/testing/fakeClock';
import { attachCapture } from '../../../dev/testing/mediaHarness';
import { ApiError } from '../../api/ApiError';
import { selectSubmission } from '../../store/submissionsSlice';
import { selectUploadProgress } from '../../store/uploadsSlice';

const UPLOAD_DURATION_MS = 1000;
const FIELDS = [
  { id: 'state', type: 'text' },
  { id: 'photos', type: 'photo', condition: { fieldId: 'state', op: 'eq', value: 'damaged' } },
];

let app;
let editor;
let uploadFile;
let uploadSpy;

installFakeTimers();
beforeEach(async () => {
  ({ app, editor } = await startAppWithDraft(FIELDS, { state: 'damaged' }));
  uploadFile = app.adapters.mediaStore.upload;
  uploadSpy = jest.spyOn(app.adapters.mediaStore, 'upload');
});

async function attachPhotos(count) {
  const photos = [];
  for (let index = 0; index < count; index += 1) {
    photos.push(await attachCapture(app, editor, `photos.photo${index}`));
  }
  return photos;
}

async function submitAndWait(durationMs = 0) {
  await app.services.submissions.submitDraft(editor.draftId);
  await advanceTime(durationMs);
}

function delayUploads() {
  uploadSpy.mockImplementation(async (...parameters) => {
    await new Promise(resolve => setTimeout(resolve, UPLOAD_DURATION_MS));
    return uploadFile(...parameters);
  });
}

const getState = () => app.services.store.getState();
const getStoredUploads = () => app.adapters.mediaStore.contentsByRemoteKey;

test('a draft outside a session uploads nothing', async () => {
  await attachPhotos(1);

  await advanceTime(60000);

  expect(uploadSpy).not.toHaveBeenCalled();
});

test('the response carries the remoteKey and no local property', async () => {
  const [{ localUri, status, ...photo }] = await attachPhotos(1);

  await submitAndWait();

  const [remoteKey] = getStoredUploads().keys();
  expect(app.instance.getResponses()[0].values.photos).toEqual([{ ...photo, remoteKey }]);
});

test('the photo of a hidden field is not uploaded', async () => {
  await attachPhotos(1);
  enterValues(editor, { state: 'intact' });

  await submitAndWait();

  expect(uploadSpy).not.toHaveBeenCalled();
});

test('three uploads run in parallel', async () => {
  await attachPhotos(5);
  delayUploads();

  await submitAndWait();

  expect(uploadSpy).toHaveBeenCalledTimes(3);
});

test('the store holds the progress of the uploads', async () => {
  await attachPhotos(4);
  delayUploads();

  await submitAndWait(UPLOAD_DURATION_MS);

  expect(selectUploadProgress(getState(), editor.draftId)).toEqual({
    uploadedCount: 3,
    totalCount: 4,
    fraction: 0.75,
  });
});

test('a failed upload is retried three times with backoff', async () => {
  await attachPhotos(1);
  const startedAtMs = Date.now();
  const attemptTimesMs = [];
  uploadSpy.mockImplementation(async () => {
    attemptTimesMs.push(Date.now() - startedAtMs);
    throw new ApiError('networkFailure');
  });

  await submitAndWait(5000);

  expect(attemptTimesMs).toEqual([0, 500, 1500, 3500]);
});

test('regression 12: after photo 37 of 40 fails, the retry uploads only that photo', async () => {
  const { localUri: failingUri } = (await attachPhotos(40))[36];
  uploadSpy.mockImplementation((localUri, ...parameters) =>
    localUri === failingUri
      ? Promise.reject(new ApiError('networkFailure'))
      : uploadFile(localUri, ...parameters),
  );
  await submitAndWait(4000);
  expect(selectSubmission(getState(), editor.draftId).phase).toBe('waiting');
  expect(app.instance.getResponses()).toEqual([]);

  uploadSpy.mockClear().mockImplementation(uploadFile);
  await app.restart();
  await advanceTime(0);

  expect(uploadSpy.mock.calls.map(([localUri]) => localUri)).toEqual([failingUri]);
  expect(app.instance.getResponses()[0].values.photos).toHaveLength(40);
});

test('an upload that the instance has deleted is sent again', async () => {
  const [{ id, ...photo }] = await attachPhotos(1);
  enterValues(editor, { [`photos.${id}`]: { ...photo, remoteKey: 'a'.repeat(64) } });

  await submitAndWait();

  const [{ remoteKey }] = app.instance.getResponses()[0].values.photos;
  expect(getStoredUploads().has(remoteKey)).toBe(true);
});

test('a file that exists nowhere returns the draft with the attachment marked', async () => {
  const [photo] = await attachPhotos(1);
  await app.adapters.fileSystem.deletePath(photo.localUri);

  await submitAndWait();

  expect(app.services.drafts.getDraft(editor.draftId).failureCode).toBe('mediaMissing');
  expect(editor.getValue('photos')[0].status).toBe('failed');
});

test('a file that neither the phone nor the instance has any more returns the draft', async () => {
  const [{ id, ...photo }] = await attachPhotos(1);
  enterValues(editor, { [`photos.${id}`]: { ...photo, remoteKey: 'b'.repeat(64) } });
  await app.adapters.fileSystem.deletePath(photo.localUri);

  await submitAndWait();

  expect(app.services.drafts.getDraft(editor.draftId).failureCode).toBe('mediaMissing');
});

test('cancelling the submission stops its uploads', async () => {
  await attachPhotos(5);
  delayUploads();
  await submitAndWait();

  await app.services.submissions.cancelSubmission(editor.draftId);
  await advanceTime(10 * UPLOAD_DURATION_MS);

  expect(getStoredUploads().size).toBe(0);
});
