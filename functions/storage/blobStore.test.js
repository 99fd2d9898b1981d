import { randomBytes } from 'node:crypto';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import { BLOB_CHUNK_BYTES } from './blobStore.js';
import { calculateSha256 } from './hashing.js';

const content = randomBytes(2 * BLOB_CHUNK_BYTES + 100);

let server;
let blobStore;

beforeAll(async () => {
  server = await startTestServer();
  blobStore = server.context.blobStore;
  await blobStore.writeBlob('large', content);
});
afterAll(() => server.stop());

test.each([0, 1, BLOB_CHUNK_BYTES, BLOB_CHUNK_BYTES + 1, 5 * BLOB_CHUNK_BYTES])(
  'a blob of %i bytes is read back unchanged',
  async byteCount => {
    const bytes = randomBytes(byteCount);

    await blobStore.writeBlob(`size/${byteCount}`, bytes);

    expect(calculateSha256(await blobStore.readBlob(`size/${byteCount}`))).toBe(
      calculateSha256(bytes),
    );
  },
);

test('writeBlob joins parts that do not align with chunks', async () => {
  const parts = [
    content.subarray(0, 5),
    content.subarray(5, 1_000_000),
    content.subarray(1_000_000),
  ];

  await blobStore.writeBlob('parts', parts);

  expect(calculateSha256(await blobStore.readBlob('parts'))).toBe(calculateSha256(content));
});

test.each([
  ['inside a chunk', 10, 19],
  ['across two chunks', BLOB_CHUNK_BYTES - 2, BLOB_CHUNK_BYTES + 2],
  ['beyond the end', content.length - 3, content.length + 50],
])('readBlob returns a range %s', async (_description, start, end) => {
  expect(await blobStore.readBlob('large', { start, end })).toEqual(
    content.subarray(start, end + 1),
  );
});

test('a blob is not readable before completeBlob', async () => {
  await blobStore.writeChunk('incomplete', 0, Buffer.from('ab'));

  await expect(blobStore.readBlob('incomplete')).rejects.toThrow('does not exist');
});

test('the first write of a chunk wins', async () => {
  await blobStore.writeChunk('rewritten', 0, Buffer.from('ab'));
  await blobStore.writeChunk('rewritten', 0, Buffer.from('cd'));

  expect(String(await blobStore.readChunk('rewritten', 0))).toBe('ab');
});

test('listChunkIndexes sorts numerically', async () => {
  await blobStore.writeChunk('sparse', 10, Buffer.from('ab'));
  await blobStore.writeChunk('sparse', 2, Buffer.from('cd'));

  expect(await blobStore.listChunkIndexes('sparse')).toEqual([2, 10]);
});

test('a missing chunk fails the read', async () => {
  await blobStore.writeChunk('damaged', 1, Buffer.from('cd'));
  await blobStore.completeBlob('damaged', { byteCount: 4, chunkBytes: 2 });

  await expect(blobStore.readBlob('damaged')).rejects.toThrow('has no chunk 0');
});

test('deleteBlob deletes the manifest and the chunks', async () => {
  await blobStore.writeBlob('deleted', Buffer.from('abc'));

  await blobStore.deleteBlob('deleted');

  expect(await blobStore.getBlobInfo('deleted')).toBeNull();
  expect(await blobStore.listChunkIndexes('deleted')).toEqual([]);
});
