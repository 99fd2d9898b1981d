import { LIMITS, RATE_LIMITS } from '@constata/core';
import { createFakeMediaContent } from '../../dev/fakes/media/fakeMediaContent.js';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import { createMediaClient, describeContent } from '../../dev/testing/serverUploads.js';
import { BLOB_CHUNK_BYTES } from '../storage/blobStore.js';

let server;
let form;
let member;
let owner;

beforeAll(async () => {
  server = await startTestServer();
  form = await server.publishForm({ isPublic: true, fields: [{ id: 'photos', type: 'photo' }] });
  member = await server.createMember();
  owner = createMediaClient(server, member);
});
afterAll(() => server.stop());

const createPhoto = byteCount => createFakeMediaContent('image/jpeg', byteCount);

async function startUpload(content) {
  return (await owner.startUpload(describeContent(content)).expect(200)).body;
}

describe('starting an upload', () => {
  test('requires a caller', async () => {
    const client = createMediaClient(server, { headers: {} });

    await client.startUpload(describeContent(createPhoto())).expect(401);
  });

  test.each([
    ['an SVG photo', { mime: 'image/svg+xml' }],
    ['a JPEG signature', { fieldType: 'signature' }],
    ['an oversized photo', { bytes: LIMITS.photoBytes + 1 }],
    ['an oversized video', { fieldType: 'video', mime: 'video/mp4', bytes: LIMITS.videoBytes + 1 }],
    ['an oversized note', { fieldType: 'voice', mime: 'audio/mp4', bytes: LIMITS.voiceBytes + 1 }],
  ])('refuses %s', async (_description, overrides) => {
    const reply = await owner.startUpload({ ...describeContent(createPhoto()), ...overrides });

    expect(reply.body.error.code).toBe('invalidMedia');
  });

  test('accepts a photo of exactly the size limit', async () => {
    await owner
      .startUpload({ ...describeContent(createPhoto()), bytes: LIMITS.photoBytes })
      .expect(200);
  });

  test('again lists only the missing chunks', async () => {
    const content = createPhoto(2 * BLOB_CHUNK_BYTES + 1);
    const { remoteKey } = await startUpload(content);
    await owner.putChunk(remoteKey, 0, content.subarray(0, BLOB_CHUNK_BYTES));

    expect(await startUpload(content)).toMatchObject({ remoteKey, missingChunkIndexes: [1, 2] });
  });

  test('refuses a session in which the caller does not take part', async () => {
    const sessionId = await server.createSession({ form, host: await server.createMember() });

    await owner.startUpload({ ...describeContent(createPhoto()), sessionId }).expect(403);
  });

  test('refuses a guest once the quota of the session is used', async () => {
    const sessionId = await server.createSession({ form, host: member });
    const guest = createMediaClient(server, await server.createGuest(sessionId));
    const { maxAmount } = RATE_LIMITS.guestBytesPerSession;
    await server.context.rateLimiter.consumeQuota('guestBytesPerSession', sessionId, maxAmount);

    await guest.startUpload(describeContent(createPhoto())).expect(429);
  });
});

describe('the daily quota of a public token', () => {
  const { publicBytesPerClient, publicBytesPerToken } = RATE_LIMITS;
  let caller;

  function startVideo(clientAddress, bytes = LIMITS.videoBytes) {
    const headers = { ...caller.headers, 'X-Forwarded-For': clientAddress };
    const video = { ...describeContent(createPhoto(), 'video/mp4'), fieldType: 'video', bytes };
    return createMediaClient(server, { headers }).startUpload(video);
  }

  beforeEach(async () => {
    caller = await server.createAnonymousCaller(form);
  });

  test('refuses the file that exceeds it', async () => {
    const allowedCount = Math.floor(publicBytesPerToken.maxAmount / LIMITS.videoBytes);
    for (let count = 0; count < allowedCount; count += 1) {
      await startVideo(`192.0.2.${count}`).expect(200);
    }

    await startVideo('192.0.2.200').expect(429);
  });

  test('stays available to others once a client has used its share', async () => {
    const allowedCount = Math.floor(publicBytesPerClient.maxAmount / LIMITS.videoBytes);
    for (let count = 0; count < allowedCount; count += 1) {
      await startVideo('198.51.100.1').expect(200);
    }

    await startVideo('198.51.100.1').expect(429);
    await startVideo('198.51.100.2').expect(200);
  });

  test('charges a tiny file more than its size', async () => {
    const usedBytes = publicBytesPerClient.maxAmount - 1000;
    await server.context.rateLimiter.consumeQuota('publicBytesPerClient', '203.0.113.1', usedBytes);

    await startVideo('203.0.113.1', 100).expect(429);
  });
});

describe('writing chunks', () => {
  test('is refused for anyone but the owner', async () => {
    const content = createPhoto();
    const { remoteKey } = await startUpload(content);
    const otherMember = createMediaClient(server, await server.createMember());

    await otherMember.putChunk(remoteKey, 0, content).expect(404);
  });

  test("is refused for the host of a guest's upload", async () => {
    const content = createPhoto();
    const sessionId = await server.createSession({ form, host: member });
    const guest = createMediaClient(server, await server.createGuest(sessionId));
    const { body } = await guest.startUpload({ ...describeContent(content), sessionId });

    await owner.putChunk(body.remoteKey, 0, content).expect(404);
  });

  test.each([
    ['longer than declared', 0, 65],
    ['shorter than declared', 0, 63],
    ['beyond the last one', 1, 64],
  ])('refuses a chunk %s', async (_description, chunkIndex, byteCount) => {
    const { remoteKey } = await startUpload(createPhoto(64));

    await owner.putChunk(remoteKey, chunkIndex, createPhoto(byteCount)).expect(422);
  });

  test('never replaces a stored chunk', async () => {
    const content = createPhoto();
    const { remoteKey } = await startUpload(content);
    await owner.putChunk(remoteKey, 0, content);

    await owner.putChunk(remoteKey, 0, createPhoto());
    await owner.completeUpload(remoteKey);

    expect((await owner.downloadFile(remoteKey)).body).toEqual(content);
  });
});

describe('completing an upload', () => {
  test('is refused while a chunk is missing', async () => {
    const { remoteKey } = await startUpload(createPhoto());

    expect((await owner.completeUpload(remoteKey)).body.error.code).toBe('mediaIncomplete');
  });

  test('discards content with another hash', async () => {
    const content = createPhoto();
    const { remoteKey } = await startUpload(content);
    await owner.putChunk(remoteKey, 0, createPhoto());

    await owner.completeUpload(remoteKey).expect(422);

    expect((await startUpload(content)).missingChunkIndexes).toEqual([0]);
  });

  test('refuses an HTML page that is declared as a JPEG', async () => {
    const content = Buffer.from('<html><body>Not a photo</body></html>');
    const { remoteKey } = await startUpload(content);
    await owner.putChunk(remoteKey, 0, content);

    expect((await owner.completeUpload(remoteKey)).body.error.code).toBe('invalidMedia');
  });
});

describe('downloading', () => {
  test('returns a range that spans two chunks', async () => {
    const content = createPhoto(BLOB_CHUNK_BYTES + 100);
    const { remoteKey } = await owner.uploadFile({ content });
    const start = BLOB_CHUNK_BYTES - 10;

    const reply = await owner
      .downloadFile(remoteKey)
      .set('Range', `bytes=${start}-${start + 19}`)
      .expect(206);

    expect(reply.body).toEqual(content.subarray(start, start + 20));
  });

  test('never serves active content', async () => {
    const { remoteKey } = await owner.uploadFile();

    expect((await owner.downloadFile(remoteKey)).headers).toMatchObject({
      'content-disposition': expect.stringMatching(/^attachment/),
      'content-security-policy': expect.stringContaining('sandbox'),
      'content-type': 'image/jpeg',
      'x-content-type-options': 'nosniff',
    });
  });

  test('is refused for an unverified upload', async () => {
    const content = createPhoto();
    const { remoteKey } = await startUpload(content);
    await owner.putChunk(remoteKey, 0, content);

    await owner.downloadFile(remoteKey).expect(404);
  });

  test('is refused for the holder of a public token', async () => {
    const client = createMediaClient(server, await server.createAnonymousCaller(form));
    const { remoteKey } = await client.uploadFile();

    await client.downloadFile(remoteKey).expect(403);
  });
});
