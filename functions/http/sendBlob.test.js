import express from 'express';
import supertest from 'supertest';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import { createErrorHandler } from './errorHandler.js';
import { sendBlob } from './sendBlob.js';

const MB = 1024 * 1024;

let server;
let client;

beforeAll(async () => {
  server = await startTestServer();
  const { context } = server;
  await context.blobStore.writeBlob('digits', Buffer.from('0123456789'));
  const app = express()
    .get('/:blobId', (request, response) =>
      sendBlob(context, request, response, {
        ...request.params,
        mime: 'text/plain',
        fileName: 'a.txt',
      }),
    )
    .use(createErrorHandler(context));
  client = supertest(app);
});
afterAll(() => server.stop());

test.each([
  ['bytes=2-4', 206, '234'],
  ['bytes=8-99', 206, '89'],
  ['bytes=-3', 206, '789'],
  ['malformed', 200, '0123456789'],
])('Range: %s gives %i with %j', async (range, status, text) => {
  expect(await client.get('/digits').set('Range', range)).toMatchObject({ status, text });
});

test('a range after the end is refused with the size', async () => {
  const { headers } = await client.get('/digits').set('Range', 'bytes=10-').expect(416);

  expect(headers['content-range']).toBe('bytes */10');
});

test("a range is shortened to fit a function's streamed reply", async () => {
  await server.context.blobStore.writeBlob('large', Buffer.alloc(9 * MB));

  const { headers } = await client.get('/large').set('Range', 'bytes=0-');

  expect(headers['content-range']).toBe(`bytes 0-${8 * MB - 1}/${9 * MB}`);
});

test('a missing blob is not found', async () => {
  expect((await client.get('/missing')).status).toBe(404);
});
