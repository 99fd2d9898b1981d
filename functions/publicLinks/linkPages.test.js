import { LANGUAGES, parseLink } from '@constata/core';
import { WORKSPACE_HOST } from '../../dev/localInstance.js';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import { withdrawForm } from '../forms/formStore.js';
import { revokePublicLink } from './publicLinkStore.js';
import { STRINGS } from './strings.js';

let server;
let form;
let token;

beforeEach(async () => {
  server = await startTestServer();
  form = await server.publishForm({ isPublic: true, title: { en: 'Damage <b>', fr: 'Dégât' } });
  ({ token } = await server.createAnonymousCaller(form));
});
afterEach(() => server.stop());

function parseButtonLink(html) {
  return parseLink(html.match(/class="button" href="([^"]+)"/)[1]);
}

test("a public link's page opens the form in the app", async () => {
  const { text } = await server.request.get(`/public/${token}`).expect(200);

  expect(parseButtonLink(text)).toEqual({
    type: 'publicForm',
    instanceHost: WORKSPACE_HOST,
    publicToken: token,
  });
});

test("a join link's page opens the code in the app, whether or not a session has it", async () => {
  const { text } = await server.request.get('/join/k7m4qx').expect(200);

  expect(parseButtonLink(text)).toEqual({
    type: 'session',
    instanceHost: WORKSPACE_HOST,
    code: 'K7M4QX',
  });
});

test("the page follows the browser's language", async () => {
  const { text } = await server.request.get(`/public/${token}`).set('Accept-Language', 'fr-CH');

  expect(text).toContain('<h1>Dégât</h1>');
  expect(text).toContain('Ouvrir dans Constata');
});

test("markup in a form's title stays text", async () => {
  const { text } = await server.request.get(`/public/${token}`).set('Accept-Language', 'en');

  expect(text).toContain('<h1>Damage &lt;b&gt;</h1>');
});

test("the page's font URL resolves to a font", async () => {
  const pageUrl = `${server.baseUrl}/public/${token}`;
  const { text } = await server.request.get(`/public/${token}`);

  const reply = await fetch(new URL(text.match(/url\('([^']+)'\)/)[1], pageUrl));

  expect(reply.headers.get('Content-Type')).toBe('font/ttf');
});

test.each([
  ['a revoked link', () => revokePublicLink(server.context, token)],
  ['a withdrawn form', () => withdrawForm(server.context, form.id)],
])('the page of %s says that it is no longer valid', async (_description, invalidateLink) => {
  await invalidateLink();

  const { text } = await server.request.get(`/public/${token}?language=en`).expect(404);

  expect(text).toContain('This link is no longer valid');
});

test('a malformed session code is not repeated on the page', async () => {
  const { text } = await server.request.get('/join/Call-0800-123').expect(404);

  expect(text).not.toContain('0800-123');
});

test.each(LANGUAGES)('the %s strings have every key', language => {
  expect(Object.keys(STRINGS[language])).toEqual(Object.keys(STRINGS.en));
});
