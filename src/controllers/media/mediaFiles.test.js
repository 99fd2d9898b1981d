import { convertItemToEdits, DAY_MS, LIMITS } from '@constata/core';
import { createFakeMediaContent } from '../../../dev/fakes/media/fakeMediaContent';
import { enterValues, startAppWithDraft } from '../../../dev/testing/draftHarness';
import { advanceTime, installFakeTimers } from '../../../dev/testing/fakeClock';
import { attachCapture } from '../../../dev/testing/mediaHarness';
import { FILE_DELETION_DELAY_MS } from './fileCleaner';

const FIELDS = [
  { id: 'photos', type: 'photo' },
  { id: 'videos', type: 'video' },
  { id: 'defects', type: 'table', columns: [{ id: 'photos', type: 'photo' }] },
];

let app;
let editor;
let fileSystem;

installFakeTimers();
beforeEach(async () => {
  ({ app, editor } = await startAppWithDraft(FIELDS, { 'defects.row1': { sortIndex: 0 } }));
  fileSystem = app.adapters.fileSystem;
});

const listFiles = () => fileSystem.listFilePaths('media');
const waitForDeletion = () => advanceTime(FILE_DELETION_DELAY_MS);

async function submitDraft({ services } = app) {
  await services.submissions.submitDraft(editor.draftId);
  await advanceTime(0);
}

describe('a capture', () => {
  test.each([
    [
      'mediaTooLarge',
      'photos.a',
      { content: createFakeMediaContent('image/jpeg', LIMITS.photoBytes + 1) },
    ],
    ['mediaTooLong', 'videos.a', { durationMs: LIMITS.videoDurationMs + 1000 }],
    ['unsupportedMedia', 'photos.a', { content: Buffer.from('GIF89a, labelled as a JPEG') }],
  ])('is refused as %s and leaves no file', async (code, fieldPath, overrides) => {
    await expect(attachCapture(app, editor, fieldPath, overrides)).rejects.toMatchObject({ code });

    expect(listFiles()).toEqual([]);
  });

  test('regression 10: displays and uploads after the documents directory has moved', async () => {
    const photo = await attachCapture(app, editor, 'photos.a');
    await editor.save();

    fileSystem.moveDocumentsDirectory('file:///updated');
    const updatedApp = await app.restart();

    expect(await updatedApp.services.media.loadUri(editor, photo)).toBe(
      `file:///updated/${photo.localUri}`,
    );
    await submitDraft(updatedApp);
    expect(app.adapters.mediaStore.contentsByRemoteKey.size).toBe(1);
  });

  test('regression 11: survives a purge of the cache directory', async () => {
    const content = createFakeMediaContent('image/jpeg');
    const photo = await attachCapture(app, editor, 'photos.a', { content });

    fileSystem.purgeCacheDirectory();

    expect(fileSystem.readFile(photo.localUri)).toEqual(content);
  });
});

describe('a file', () => {
  test('regression 13: is removed with its table row and never uploaded', async () => {
    await attachCapture(app, editor, 'defects.row1.photos.a');

    enterValues(editor, { 'defects.row1': null });
    await waitForDeletion();

    expect(listFiles()).toEqual([]);
    await submitDraft();
    expect(app.instance.getResponses()).toHaveLength(1);
    expect(app.adapters.mediaStore.contentsByRemoteKey.size).toBe(0);
  });

  test('is removed with its attachment, thumbnail included', async () => {
    const thumbnailUri = fileSystem.createCacheFile(createFakeMediaContent('image/jpeg'));
    await attachCapture(app, editor, 'videos.a', { thumbnailUri });
    expect(listFiles()).toHaveLength(2);

    enterValues(editor, { 'videos.a': null });
    await waitForDeletion();

    expect(listFiles()).toEqual([]);
  });

  test('is kept when the deletion of its row is undone', async () => {
    const photo = await attachCapture(app, editor, 'defects.row1.photos.a');
    const row = editor.getValue('defects.row1');
    enterValues(editor, { 'defects.row1': null });
    await advanceTime(8000);

    editor.applyEdits(convertItemToEdits(FIELDS[2], 'defects', row));
    await waitForDeletion();

    expect(listFiles()).toEqual([photo.localUri]);
  });

  test('is kept while a duplicate of its row exists', async () => {
    const photo = await attachCapture(app, editor, 'defects.row1.photos.a');
    const duplicate = { ...editor.getValue('defects.row1'), id: 'row2' };
    editor.applyEdits(convertItemToEdits(FIELDS[2], 'defects', duplicate));

    enterValues(editor, { 'defects.row1': null });
    await waitForDeletion();

    expect(listFiles()).toEqual([photo.localUri]);
  });

  test('is kept between its capture and the edit that attaches it', async () => {
    enterValues(editor, { 'defects.row1': null });
    const [capture] = await app.adapters.mediaPicker.pickMedia({ mediaType: 'photo' });
    const photo = await app.services.media.importCapture(editor.draftId, 'photo', capture);

    await waitForDeletion();

    expect(listFiles()).toEqual([photo.localUri]);
  });

  test('is removed with its draft', async () => {
    await attachCapture(app, editor, 'photos.a');

    await app.services.drafts.deleteDraft(editor.draftId);

    expect(listFiles()).toEqual([]);
  });

  test('is removed at launch if its draft was never stored', async () => {
    await attachCapture(app, editor, 'photos.a');

    await app.restart();

    expect(listFiles()).toEqual([]);
  });
});

describe('the photo of a sent response', () => {
  let photo;
  beforeEach(async () => {
    await attachCapture(app, editor, 'photos.a');
    await submitDraft();
    [photo] = app.instance.getResponses()[0].values.photos;
  });

  const loadUri = request =>
    app.services.media.loadUri({ principal: app.principal }, photo, request);

  test('opens without the instance', async () => {
    app.adapters.mediaStore.contentsByRemoteKey.clear();

    expect(await loadUri()).toContain(photo.sha256);
  });

  test("is removed with the account's cache", async () => {
    await app.services.forms.clearCache(app.principal);

    expect(listFiles()).toEqual([]);
  });

  test('is removed at a launch 15 days later', async () => {
    jest.setSystemTime(Date.now() + 15 * DAY_MS);

    await app.restart();

    expect(listFiles()).toEqual([]);
  });

  test('is downloaded once for two concurrent views', async () => {
    await fileSystem.deletePath('media');
    const download = jest.spyOn(app.adapters.mediaStore, 'downloadAttachment');

    await Promise.all([loadUri(), loadUri()]);

    expect(download).toHaveBeenCalledTimes(1);
  });

  test('stops downloading when its last view closes', async () => {
    await fileSystem.deletePath('media');
    const download = jest
      .spyOn(app.adapters.mediaStore, 'downloadAttachment')
      .mockReturnValue(new Promise(() => {}));
    const views = [new AbortController(), new AbortController()];
    views.forEach(view => loadUri({ signal: view.signal }));
    await advanceTime(0);
    const { signal } = download.mock.lastCall[2];

    views[0].abort();
    expect(signal.aborted).toBe(false);
    views[1].abort();
    expect(signal.aborted).toBe(true);
  });
});
