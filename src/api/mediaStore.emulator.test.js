import { createFakeFileSystem } from '../../dev/fakes/media/fakeFileSystem';
import { createFakeMediaContent } from '../../dev/fakes/media/fakeMediaContent';
import { createFakeMediaStore } from '../../dev/fakes/media/fakeMediaStore';
import { startTestServer } from '../../dev/testing/serverHarness';
import { describeContent } from '../../dev/testing/serverUploads';
import { createHttpClient } from './httpClient';
import { createMediaStore } from './mediaStore';

const THREE_CHUNK_BYTES = 2000000;
const DRAFT = { draftId: 'draft-1' };

let server;
let member;
let fileSystem;
let file;

beforeAll(async () => {
  server = await startTestServer();
  member = await server.createMember();
});
afterAll(() => server.stop());

beforeEach(() => {
  const content = createFakeMediaContent('image/jpeg', THREE_CHUNK_BYTES);
  fileSystem = createFakeFileSystem();
  fileSystem.writeFile('media/photo.jpg', content);
  file = describeContent(content);
});

function createInstanceStore(sendRequest = fetch) {
  const httpClient = createHttpClient({
    fetch: sendRequest,
    baseUrl: server.baseUrl,
    getAuthHeaders: () => member.headers,
  });
  return createMediaStore({ httpClient, fileSystem });
}

function uploadPhoto(mediaStore, options) {
  return mediaStore.upload('media/photo.jpg', file.mime, {
    ...DRAFT,
    ...file,
    fieldType: 'photo',
    ...options,
  });
}

describe.each([
  ['the instance MediaStore', () => createInstanceStore()],
  ['the fake MediaStore', () => createFakeMediaStore({ fileSystem })],
])('%s', (_name, createStore) => {
  let mediaStore;
  beforeEach(() => {
    mediaStore = createStore();
  });

  test('downloads what it uploaded', async () => {
    const remoteKey = await uploadPhoto(mediaStore);

    await mediaStore.downloadAttachment({ ...file, remoteKey }, 'media/copy.jpg');

    expect(await fileSystem.calculateSha256('media/copy.jpg')).toBe(file.sha256);
  });

  test('gives a repeated upload the same remoteKey', async () => {
    expect(await uploadPhoto(mediaStore)).toBe(await uploadPhoto(mediaStore));
  });

  test('ends the progress of an upload at 1', async () => {
    const onProgress = jest.fn();

    await uploadPhoto(mediaStore, { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('refuses a file that does not match its hash for good', async () => {
    await expect(uploadPhoto(mediaStore, { sha256: 'a'.repeat(64) })).rejects.toMatchObject({
      code: 'invalidMedia',
      isTransient: false,
    });
  });

  test('rejects an aborted upload as transient', async () => {
    await expect(uploadPhoto(mediaStore, { signal: AbortSignal.abort() })).rejects.toMatchObject({
      isTransient: true,
    });
  });

  test('finds the attachments whose upload does not exist', async () => {
    const stored = { ...file, remoteKey: await uploadPhoto(mediaStore) };
    const missing = { ...file, remoteKey: 'b'.repeat(64) };

    expect(await mediaStore.findMissingUploads([stored, missing], DRAFT)).toEqual([missing]);
  });

  test('rejects the download of an unknown remoteKey', async () => {
    const download = mediaStore.downloadAttachment(
      { ...file, remoteKey: 'b'.repeat(64) },
      'media/copy.jpg',
    );

    await expect(download).rejects.toMatchObject({ code: 'notFound' });
  });
});

test('a new MediaStore resumes an interrupted upload at the missing chunk', async () => {
  const dropLastChunk = (url, options) =>
    url.endsWith('/chunks/2') ? Promise.reject(new Error('Connection lost')) : fetch(url, options);
  await expect(uploadPhoto(createInstanceStore(dropLastChunk))).rejects.toThrow();
  const recordingFetch = jest.fn(fetch);

  await uploadPhoto(createInstanceStore(recordingFetch));

  const sentChunks = recordingFetch.mock.calls.flatMap(([url]) => url.match(/chunks\/\d+$/) ?? []);
  expect(sentChunks).toEqual(['chunks/2']);
});
