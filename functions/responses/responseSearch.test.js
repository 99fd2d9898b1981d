import { startTestServer } from '../../dev/testing/serverHarness.js';
import { searchResponses } from './responseSearch.js';

const TITLES = [
  'Seestrasse 1, Zürich',
  'Rue du Lac 12, Genève',
  'Seestrasse 3, Thun',
  'Seestrasse 5, Zürich',
];

let server;
let form;

beforeAll(async () => {
  server = await startTestServer();
  form = await server.publishForm({ title: { de: 'Abnahme', fr: 'État des lieux' } });
  const member = await server.createMember();
  for (const note of TITLES) {
    await server.submitResponse(member, form, { note }).expect(200);
  }
});
afterAll(() => server.stop());

/** Returns the titles on each page of the search. */
async function listPages(options) {
  const pages = [];
  let cursor;
  do {
    const page = await searchResponses(server.context, { formId: form.id, cursor, ...options });
    pages.push(page.responses.map(response => response.title));
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

test('pages hold every response once, newest first', async () => {
  expect(await listPages({ pageSize: 2 })).toEqual([
    [TITLES[3], TITLES[2]],
    [TITLES[1], TITLES[0]],
  ]);
});

test.each(['zurich', 'Zuerich', 'ZÜR', 'zürich seestr.'])('%j finds Zürich', async q => {
  expect(await listPages({ q })).toEqual([[TITLES[3], TITLES[0]]]);
});

test('paging skips responses that match only one of the words', async () => {
  expect(await listPages({ q: 'seestrasse zurich', pageSize: 1 })).toEqual([
    [TITLES[3]],
    [TITLES[0]],
  ]);
});

test("the form's title is searchable in each language", async () => {
  expect(await listPages({ q: 'etat geneve' })).toEqual([[TITLES[1]]]);
});

test("submittedBy excludes other members' responses", async () => {
  expect(await listPages({ submittedBy: 'other-member' })).toEqual([[]]);
});
