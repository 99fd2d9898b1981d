import supertest from 'supertest';
import { startTestServer } from '../dev/testing/serverHarness.js';

const logError = jest.fn();
let server;

beforeEach(async () => {
  server = await startTestServer({
    settings: { name: 'Régie du Lac', languages: ['fr'] },
    logError,
  });
});
afterEach(() => server.stop());

test('GET /instance returns the settings and the Firebase configuration', async () => {
  const { body } = await server.request.get('/instance');

  expect(body).toEqual({
    name: 'Régie du Lac',
    languages: ['fr'],
    requires2fa: false,
    isDemo: false,
    firebaseConfig: { projectId: server.projectId, apiKey: expect.any(String) },
  });
});

test('GET /instance answers 404 until the instance is configured', async () => {
  await server.context.firestore.doc('instance/settings').delete();

  const reply = await server.request.get('/instance');

  expect(reply).toMatchObject({ status: 404, body: { error: { code: 'instanceNotConfigured' } } });
});

test('routes also answer without the /api prefix', async () => {
  const { body } = await supertest(new URL(server.baseUrl).origin).get('/instance');

  expect(body.name).toBe('Régie du Lac');
});

test('replies are not cached', async () => {
  const { headers } = await server.request.get('/instance');

  expect(headers['cache-control']).toBe('no-store');
});

test('an unknown route answers with a JSON error', async () => {
  const reply = await server.request.get('/unknown');

  expect(reply).toMatchObject({ status: 404, body: { error: { code: 'notFound' } } });
});

test('malformed JSON is a client error', async () => {
  const reply = await server.request.put('/responses/draft').type('json').send('{"formId":');

  expect(reply).toMatchObject({ status: 400, body: { error: { code: 'invalidRequest' } } });
});

test('an unexpected error is logged and not sent to the caller', async () => {
  const error = new Error('connection details');
  jest.spyOn(server.context.auth, 'verifyIdToken').mockRejectedValueOnce(error);

  const { body } = await server.request
    .get('/forms')
    .set('Authorization', 'Bearer token')
    .expect(500);

  expect(body).toEqual({ error: { code: 'internal', message: 'Internal server error' } });
  expect(logError).toHaveBeenCalledWith(error);
});
