import { randomUUID } from 'node:crypto';
import { LANGUAGES } from '@constata/core';
import sharp from 'sharp';
import { extractPdfPages, extractPdfText } from '../../../dev/testing/extractPdfText.js';
import { buildRows } from '../../../dev/testing/formBuilders.js';
import { publishHandover, submitHandover } from '../../../dev/testing/serverHandover.js';
import { startTestServer } from '../../../dev/testing/serverHarness.js';
import { createMediaClient } from '../../../dev/testing/serverUploads.js';
import { STRINGS } from './strings.js';

const JPEG_MAGIC_NUMBER = Buffer.from([0xff, 0xd8, 0xff, 0xdb]);

let server;
let member;

beforeAll(async () => {
  server = await startTestServer({ logError: jest.fn() });
  member = await server.createMember();
});
afterAll(() => server.stop());

async function downloadReport(responseId, language = 'en') {
  const path = `/responses/${responseId}/reports/${language}`;
  return (await server.request.get(path).set(member.headers).expect(200)).body;
}

async function renderAnswer(field, value, responseId = randomUUID()) {
  const form = await server.publishForm({ fields: [{ id: 'answer', ...field }] });
  await server.submitResponse(member, form, { answer: value }, { responseId }).expect(200);
  return downloadReport(responseId);
}

async function renderPhoto(content, properties) {
  const draftId = randomUUID();
  const file = await createMediaClient(server, member).uploadFile({ draftId, content });
  const photo = { id: 'a', width: 400, height: 300, ...file, ...properties };
  return renderAnswer({ type: 'photo' }, [photo], draftId);
}

const createWhiteImage = () =>
  sharp({ create: { width: 400, height: 300, channels: 3, background: 'white' } }).jpeg();
const openEmbeddedImage = pdf => sharp(pdf.subarray(pdf.indexOf(JPEG_MAGIC_NUMBER)));

describe('the report of a handover', () => {
  const tenantName = 'Łucja Dvořák-Şahin Đorđević Ștefănescu Þórð Ġużè Kőszegi';
  const textsByLanguage = {};

  beforeAll(async () => {
    const form = await publishHandover(server);
    const responseId = await submitHandover(server, { member, form, answers: { tenantName } });
    for (const language of ['de', 'fr']) {
      textsByLanguage[language] = await extractPdfText(await downloadReport(responseId, language));
    }
  });

  test.each([
    ['the organisation and the title', /^Alpina Immobilien AG Abnahmeprotokoll Seefeldstrasse 41/],
    ['the defects with their descriptions', /Mängel und Abnutzung \(2\) \S+ Küche Brandfleck/],
    ['table rows', /Briefkasten 2/],
    ['a signature with its name and time', /Verwaltung Anna Keller \d\d\.\d\d\.\d{4}, \d\d:\d\d/],
    ['page numbers', /Seite (\d) von \1$/],
    ['names in European Latin alphabets', tenantName],
  ])('shows %s', (_description, expectedText) => {
    expect(textsByLanguage.de).toMatch(expectedText);
  });

  test('has its labels and choices in the requested language', () => {
    expect(textsByLanguage.fr).toMatch(/État des lieux.*Défauts et usure.*En ordre/);
  });
});

describe('a table across pages', () => {
  const buildColumns = length =>
    Array.from({ length }, (_, index) => ({ id: `c${index}`, type: 'text' }));
  const names = Array.from({ length: 80 }, (_, index) => `Key${index}`);
  const rows = buildRows(names.map(c0 => ({ c0 })));

  test.each([2, 30])('with %i columns keeps every row', async columnCount => {
    const pdf = await renderAnswer({ type: 'table', columns: buildColumns(columnCount) }, rows);

    expect((await extractPdfText(pdf)).match(/Key\d+/g)).toEqual(names);
  });

  test('repeats its header', async () => {
    const pages = await extractPdfPages(
      await renderAnswer({ type: 'table', columns: buildColumns(2) }, rows),
    );

    expect(pages[1]).toContain('answer c0 c1');
  });
});

test('a text that is taller than a page is complete', async () => {
  const pdf = await renderAnswer({ type: 'text' }, `${'Line\n'.repeat(200)}End of the text`);

  expect(await extractPdfText(pdf)).toContain('End of the text');
});

test('a character that the font lacks is shown as a box', async () => {
  const pdf = await renderAnswer({ type: 'text' }, 'Mieter 王 zahlt CHF 1250');

  expect(await extractPdfText(pdf)).toContain('answer Mieter □ zahlt CHF 1250');
});

test('regression 14: a JPEG with EXIF orientation 6 is upright', async () => {
  const content = await createWhiteImage().withMetadata({ orientation: 6 }).toBuffer();

  const image = openEmbeddedImage(await renderPhoto(content, { width: 300, height: 400 }));

  const { width, height, orientation } = await image.metadata();
  expect({ width, height, orientation }).toEqual({ width: 300, height: 400 });
});

test("a photo's annotation is drawn on it", async () => {
  const annotations = [
    {
      shape: 'freehand',
      color: 'red',
      points: [
        { x: 0, y: 150 },
        { x: 400, y: 150 },
      ],
    },
  ];

  const image = openEmbeddedImage(
    await renderPhoto(await createWhiteImage().toBuffer(), { annotations }),
  );

  const [red, green] = await image
    .extract({ left: 200, top: 150, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red - green).toBeGreaterThan(80);
});

test('an undecodable photo leaves a note and its caption', async () => {
  const pdf = await renderPhoto(Buffer.concat([JPEG_MAGIC_NUMBER, Buffer.alloc(60)]), {
    caption: 'Crack',
  });

  expect(await extractPdfText(pdf)).toContain('The image cannot be shown. Crack');
});

test.each(LANGUAGES)('the %s strings have every key', language => {
  expect(Object.keys(STRINGS[language])).toEqual(Object.keys(STRINGS.en));
});
