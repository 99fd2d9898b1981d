import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { LIMITS, parseLink } from '@constata/core';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { runAdminCommand } from '../../dev/testing/serverCli.js';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import { getInstanceSettings } from '../instance/instanceStore.js';

let server;
let directory;

beforeEach(async () => {
  server = await startTestServer();
  directory = await mkdtemp(path.join(os.tmpdir(), 'constata-cli-'));
});
afterEach(() => Promise.all([server.stop(), rm(directory, { recursive: true })]));

function runCommand(...commandArguments) {
  return runAdminCommand(server.context, ...commandArguments);
}

function buildField(id, properties) {
  return { id, type: 'text', label: id, ...properties };
}

function buildFormJson(fields = [buildField('note')]) {
  return JSON.stringify({ id: 'damage', title: 'Dégât', isPublic: true, fields });
}

async function runFormCommand(commandName, fileContent) {
  const filePath = path.join(directory, 'form.json');
  await writeFile(filePath, fileContent);
  return runCommand('forms', commandName, filePath);
}

async function decodeQrCode(filePath) {
  const { data, info } = await sharp(filePath)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(data, info.width, info.height).data;
}

describe('instance configure', () => {
  test('changes only the given settings', async () => {
    await runCommand('instance', 'configure', '--require-2fa', '--languages', 'FR, de');
    await runCommand('instance', 'configure', '--name', 'Régie du Lac');

    expect(await getInstanceSettings(server.context)).toEqual({
      name: 'Régie du Lac',
      languages: ['fr', 'de'],
      requires2fa: true,
      isDemo: false,
    });
  });

  test('refuses an unsupported language', async () => {
    expect(await runCommand('instance', 'configure', '--languages', 'de,es')).toMatch(
      /^Error.*\n {2}languages\.1:/,
    );
  });
});

describe('forms validate', () => {
  const buildCondition = fieldId => ({ condition: { fieldId, op: 'filled' } });
  const tooManyFields = Array.from({ length: LIMITS.formFieldCount + 1 }, (_, index) =>
    buildField(`field${index}`),
  );

  test.each([
    ['fields.note: duplicate id "note"', [buildField('note'), buildField('note')]],
    [
      'fields.floor: unknown list "floors"',
      [buildField('floor', { type: 'reflist', listId: 'floors' })],
    ],
    [
      'fields.a: condition cycle: a -> b -> a',
      [buildField('a', buildCondition('b')), buildField('b', buildCondition('a'))],
    ],
    ['fields.note: Unrecognized key: "requierd"', [buildField('note', { requierd: true })]],
    ['fields: Too big: expected array to have <=2000 items', tooManyFields],
  ])('reports %s', async (expectedText, fields) => {
    expect(await runFormCommand('validate', buildFormJson(fields))).toContain(expectedText);
  });

  test('accepts a byte order mark', async () => {
    expect(await runFormCommand('validate', `\ufeff${buildFormJson()}`)).toContain(
      '(Dégât) is valid',
    );
  });

  test('refuses a file that is not UTF-8', async () => {
    expect(await runFormCommand('validate', Buffer.from(buildFormJson(), 'latin1'))).toContain(
      'Save it as UTF-8',
    );
  });

  test('names the file that has a syntax error', async () => {
    expect(await runFormCommand('validate', '{ "id": }')).toContain('form.json is not valid JSON');
  });

  test('publishes nothing', async () => {
    await runFormCommand('validate', buildFormJson());

    expect(await runCommand('forms', 'list')).toBe('None.');
  });
});

describe('with a published form', () => {
  beforeEach(() => runFormCommand('publish', buildFormJson()));

  test('the output of forms show publishes as the same version', async () => {
    const definition = await runCommand('forms', 'show', 'damage');

    expect(await runFormCommand('publish', definition)).toContain('as version 1');
  });

  test('forms withdraw marks it as withdrawn', async () => {
    await runCommand('forms', 'withdraw', 'damage');

    expect(await runCommand('forms', 'list')).toMatch(/damage +1 +withdrawn/);
  });

  test('links create writes a QR code whose token opens the form', async () => {
    const output = await runCommand('links', 'create', 'damage', '--output', directory);

    const { publicToken } = parseLink(await decodeQrCode(output.match(/QR code: +(.+)/)[1]));

    const { body } = await server.request.get('/forms').set('X-Public-Token', publicToken);
    expect(body.forms).toMatchObject([{ id: 'damage' }]);
  });

  test('links create writes a poster of one page', async () => {
    const output = await runCommand('links', 'create', 'damage', '--output', directory);

    const pdf = await readFile(output.match(/Poster: +(.+)/)[1], 'latin1');

    expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(1);
  });

  test('links revoke affects only the given link', async () => {
    const first = await server.createAnonymousCaller({ id: 'damage' });
    const second = await server.createAnonymousCaller({ id: 'damage' });

    await runCommand('links', 'revoke', first.token);

    const output = await runCommand('links', 'list');
    expect(output).toContain(`${first.token}  damage  revoked`);
    expect(output).toContain(`${second.token}  damage  active`);
  });

  test('responses delete deletes only the given response', async () => {
    const member = await server.createMember();
    const form = { id: 'damage', version: 1 };
    await server.submitResponse(member, form, {}, { responseId: 'first' });
    await server.submitResponse(member, form, {}, { responseId: 'second' });

    await runCommand('responses', 'delete', 'first', '--yes');

    expect((await runCommand('responses', 'list', 'damage')).match(/^\w+/gm)).toEqual([
      'ID',
      'second',
    ]);
  });

  test("responses list prints no control character of a respondent's title", async () => {
    const form = { id: 'damage', version: 1 };
    await server.submitResponse(await server.createAnonymousCaller(form), form, {
      note: 'Lift\u001b[2J',
    });

    expect(await runCommand('responses', 'list', 'damage')).toContain('Lift [2J');
  });
});

test('links create refuses a form that is not public', async () => {
  const form = await server.publishForm();

  expect(await runCommand('links', 'create', form.id, '--output', directory)).toContain(
    '"isPublic": true',
  );
});
