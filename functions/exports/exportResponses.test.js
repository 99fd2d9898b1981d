import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { createFakeMediaContent } from '../../dev/fakes/media/fakeMediaContent.js';
import { runAdminCommand } from '../../dev/testing/serverCli.js';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import { createMediaClient } from '../../dev/testing/serverUploads.js';

let server;
let member;
let outputDirectory;
let currentTime;

beforeEach(async () => {
  currentTime = new Date('2027-01-08T08:00:00Z');
  server = await startTestServer({ getNow: () => currentTime });
  member = await server.createMember();
  outputDirectory = await mkdtemp(path.join(os.tmpdir(), 'constata-export-'));
});
afterEach(() => Promise.all([server.stop(), rm(outputDirectory, { recursive: true })]));

/** Publishes `fields` as the current version of the exported form and submits `values` to it. */
async function submitValues(fields, values, responseId = 'draft-1') {
  const form = await server.publishForm({ id: 'handover', fields });
  await server.submitResponse(member, form, values, { responseId }).expect(200);
}

function runExport(...options) {
  currentTime = new Date('2027-02-01T00:00:00Z');
  return runAdminCommand(
    server.context,
    'responses',
    'export',
    'handover',
    '--output',
    outputDirectory,
    ...options,
  );
}

function readOutputFile(filePath) {
  return readFile(path.join(outputDirectory, filePath));
}

async function readCsv(fileName = 'responses.csv') {
  return parse(await readOutputFile(fileName), { bom: true, delimiter: ';', columns: true });
}

async function readJson() {
  return JSON.parse(await readOutputFile('responses.json'));
}

const NOTE_FIELD = { id: 'note', type: 'text', label: 'Note' };

test('the CSV has the byte order mark, semicolons and formats that Excel reads', async () => {
  const fields = [
    { id: 'size', type: 'number', label: 'Grösse', unit: 'm²' },
    { id: 'day', type: 'date', label: 'Tag' },
  ];
  await submitValues(fields, { size: -1234.5, day: '2027-04-01' });

  await runExport();

  expect(String(await readOutputFile('responses.csv')).split('\r\n')).toEqual([
    '\ufeff"responseId";"submittedAt";"submittedBy";"formVersion";"Grösse (m²) [size]";"Tag [day]"',
    '"draft-1";"2027-01-08 09:00:00";"Anna Keller";1;-1234.5;"2027-04-01"',
    '',
  ]);
});

test.each(['=1+1', '+41 79 000 00 00', '-2+3', '@SUM(A1)', '\t=1+1'])(
  '%j stays text in the CSV',
  async note => {
    await submitValues([NOTE_FIELD], { note });

    await runExport();

    expect(await readCsv()).toMatchObject([{ 'Note [note]': `'${note}` }]);
  },
);

test('separators, quotes and line breaks stay inside their cell', async () => {
  const note = 'Küche; "neu"\r\n=1+1,=2+2';
  await submitValues([NOTE_FIELD], { note });

  await runExport();

  expect(await readCsv()).toMatchObject([{ 'Note [note]': note }]);
});

test('the JSON holds the values unchanged', async () => {
  await submitValues([NOTE_FIELD], { note: '=1+1' });

  await runExport();

  expect(await readJson()).toEqual([
    {
      id: 'draft-1',
      formId: 'handover',
      formVersion: 1,
      title: '=1+1',
      values: { note: '=1+1' },
      anonymous: false,
      submittedBy: member.id,
      submitterName: 'Anna Keller',
      submittedAt: '2027-01-08T08:00:00.000Z',
    },
  ]);
});

test('--language selects the labels', async () => {
  await submitValues([{ ...NOTE_FIELD, label: { de: 'Notiz', it: 'Nota' } }], { note: 'a' });

  await runExport('--language', 'it');

  expect(await readCsv()).toMatchObject([{ 'Nota [note]': 'a' }]);
});

test('an answer to a field of an earlier version keeps its column', async () => {
  await submitValues([NOTE_FIELD], { note: 'old' }, 'draft-1');
  await submitValues([{ id: 'size', type: 'number' }], { size: 0 }, 'draft-2');

  await runExport();

  expect(await readCsv()).toMatchObject([
    { formVersion: '1', 'size [size]': '', 'Note [note]': 'old' },
    { formVersion: '2', 'size [size]': '0', 'Note [note]': '' },
  ]);
});

test('an unverified address is flagged in a column of its own', async () => {
  await submitValues([{ id: 'site', type: 'address' }], {
    site: { text: 'Alp 1', isUnverified: true },
  });

  await runExport();

  expect(await readCsv()).toMatchObject([
    { 'site [site]': 'Alp 1', 'site [site.isUnverified]': '1' },
  ]);
});

test('table rows go to a file of their own', async () => {
  const keys = [
    { id: 'a', cells: { note: 'Cellar' } },
    { id: 'b', cells: { note: 'Attic' } },
  ];
  await submitValues([{ id: 'keys', type: 'table', columns: [NOTE_FIELD] }], { keys });

  await runExport();

  expect(await readCsv('table-keys.csv')).toEqual([
    { responseId: 'draft-1', rowNumber: '1', 'Note [note]': 'Cellar' },
    { responseId: 'draft-1', rowNumber: '2', 'Note [note]': 'Attic' },
  ]);
});

describe('a photo', () => {
  const content = createFakeMediaContent('image/jpeg');

  beforeEach(async () => {
    const file = await createMediaClient(server, member).uploadFile({ content });
    const photos = [{ id: 'front', width: 4, height: 3, ...file }];
    await submitValues([{ id: 'photos', type: 'photo' }], { photos });
  });

  test('is written to the path in its cell', async () => {
    await runExport();

    const [row] = await readCsv();
    expect(await readOutputFile(row['photos [photos]'])).toEqual(content);
  });

  test('is not written with --no-media', async () => {
    await runExport('--no-media');

    expect(await readdir(outputDirectory)).toEqual([
      'forms.json',
      'responses.csv',
      'responses.json',
    ]);
  });
});

test('--from and --before select by the day in Switzerland', async () => {
  const timesById = { early: '08T22:59', first: '08T23:00', last: '09T22:59', late: '09T23:00' };
  for (const [responseId, time] of Object.entries(timesById)) {
    currentTime = new Date(`2027-01-${time}:00Z`);
    await submitValues([NOTE_FIELD], {}, responseId);
  }

  await runExport('--from', '9.1.2027', '--before', '2027-01-10');

  expect(await readJson()).toMatchObject([{ id: 'first' }, { id: 'last' }]);
});

test('responses with equal times are exported once across pages', async () => {
  const form = await server.publishForm({ id: 'handover' });
  const responseIds = Array.from({ length: 60 }, (_, index) => `draft-${100 + index}`);
  await Promise.all(
    responseIds.map(responseId => server.submitResponse(member, form, {}, { responseId })),
  );

  await runExport();

  expect((await readCsv()).map(row => row.responseId)).toEqual(responseIds);
});

test('an export never overwrites an earlier one', async () => {
  await submitValues([NOTE_FIELD], {});
  await runExport();

  expect(await runExport()).toContain('is not empty');
});
