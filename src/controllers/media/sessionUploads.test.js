import { enterValues, startAppWithDraft } from '../../../dev/testing/draftHarness';
import { advanceTime, installFakeTimers } from '../../../dev/testing/fakeClock';
import { attachCapture } from '../../../dev/testing/mediaHarness';
import { ApiError } from '../../api/ApiError';
import { addLiveSession, removeLiveSession } from '../../store/liveSessionsSlice';

const FIELDS = [
  { id: 'photos', type: 'photo' },
  { id: 'privatePhotos', type: 'photo', isSessionHostOnly: true },
  { id: 'defect', type: 'text' },
  { id: 'defectPhotos', type: 'photo', condition: { fieldId: 'defect', op: 'filled' } },
];

let app;
let editor;
let uploadSpy;

installFakeTimers();
beforeEach(async () => {
  ({ app, editor } = await startAppWithDraft(FIELDS));
  uploadSpy = jest.spyOn(app.adapters.mediaStore, 'upload');
});

const advanceSeconds = seconds => advanceTime(seconds * 1000);
const getUploadOptions = () => uploadSpy.mock.lastCall[2];

async function startSession() {
  await app.services.drafts.updateDraft(editor.draftId, { sessionId: 'session-1' });
  app.services.store.dispatch(addLiveSession({ draftId: editor.draftId }));
}

async function capturePhoto(fieldPath = 'photos.a') {
  const { id, ...photo } = await attachCapture(app, editor, fieldPath);
  await advanceSeconds(1);
  return photo;
}

test('a photo from before the session is uploaded into it', async () => {
  await capturePhoto();

  await startSession();
  await advanceSeconds(1);

  expect(getUploadOptions().sessionId).toBe('session-1');
});

describe('in an open session', () => {
  beforeEach(startSession);

  test('a capture is uploaded once and receives its remoteKey', async () => {
    await capturePhoto();
    await advanceSeconds(60);

    expect(uploadSpy).toHaveBeenCalledTimes(1);
    expect(editor.getValue('photos.a').remoteKey).toBe(await uploadSpy.mock.results[0].value);
  });

  test('a host-only photo stays on the phone', async () => {
    await capturePhoto('privatePhotos.a');

    expect(uploadSpy).not.toHaveBeenCalled();
  });

  test('a hidden photo is uploaded only once its field is visible', async () => {
    await capturePhoto('defectPhotos.a');
    expect(uploadSpy).not.toHaveBeenCalled();

    editor.applyEdits([{ fieldPath: 'defect', value: 'Crack' }], 'remote');
    await advanceSeconds(1);

    expect(uploadSpy).toHaveBeenCalled();
  });

  test('an upload is repeated until the network returns', async () => {
    uploadSpy.mockRejectedValue(new ApiError('networkFailure'));
    await capturePhoto();
    await advanceSeconds(60);

    uploadSpy.mockRestore();
    await advanceSeconds(10);

    expect(editor.getValue('photos.a').status).toBe('uploaded');
  });

  describe('during an upload', () => {
    let completeUpload;
    let photo;
    beforeEach(async () => {
      uploadSpy.mockReturnValue(
        new Promise(resolve => {
          completeUpload = () => resolve('a'.repeat(64));
        }),
      );
      photo = await capturePhoto();
    });

    test('a typed caption is kept', async () => {
      enterValues(editor, { 'photos.a': { ...photo, caption: 'Crack' } });

      completeUpload();
      await advanceSeconds(1);

      expect(editor.getValue('photos.a')).toMatchObject({ caption: 'Crack', status: 'uploaded' });
    });

    test('a removed photo does not return', async () => {
      enterValues(editor, { 'photos.a': null });

      completeUpload();
      await advanceSeconds(1);

      expect(editor.getValue('photos')).toEqual([]);
    });

    test('removing the photo aborts it', async () => {
      enterValues(editor, { 'photos.a': null });
      await advanceSeconds(1);

      expect(getUploadOptions().signal.aborted).toBe(true);
    });
  });
});

test('a photo taken after the session stays on the phone', async () => {
  await startSession();
  app.services.store.dispatch(removeLiveSession(editor.draftId));

  await capturePhoto();

  expect(uploadSpy).not.toHaveBeenCalled();
});
