import { LIMITS } from '@constata/core';
import { buildLargestTable, buildLargestTexts } from '../dev/testing/largestResponses.js';
import { getResponse } from '../functions/responses/responseStore.js';
import { expectSent } from './pages/confirmationPage.js';
import { getFieldList, submitForm } from './pages/formFillPage.js';
import { openDraft, openForm } from './pages/formListPage.js';
import { joinAsGuest, startSession, waitUntilLive } from './pages/liveSessionPage.js';
import { downloadReportText } from './pages/reportPage.js';
import { createSamplePhoto } from './pages/sampleMedia.js';
import { loadValues, readDraft, runWithEditor } from './support/draftAccess.js';
import { test as baseTest, expect } from './support/fixtures.js';

const TRANSFER_TIMEOUT = { timeout: 600_000 };
const MP4_HEADER = [0, 0, 0, 0x18, 0x66, 0x74, 0x79, 0x70];

const test = baseTest.extend({
  /** `startDraft({ fields, values })` resolves to a member's phone that shows such a draft. */
  startDraft: ({ createMember, openPhone, publishForm }, provide) =>
    provide(async ({ fields, values = {} }) => {
      const form = await publishForm({ fields });
      const phone = await openPhone({ member: await createMember() });
      await openForm(phone, 'Test form');
      await getFieldList(phone).waitFor();
      await loadValues(phone, form, values);
      return phone;
    }),
});

test.describe.configure({ timeout: 900_000 });

/** Submits the draft of `phone`, and resolves to the values that the instance has stored. */
async function submitDraft(phone, serverContext) {
  const { draftId } = await readDraft(phone);
  await submitForm(phone);
  await expectSent(phone, TRANSFER_TIMEOUT);
  return (await getResponse(serverContext, draftId)).values;
}

/** Runs in the page. Attaches `count` different files of `bytes` that start with `leadingBytes`. */
async function attachFiles(editor, { fieldType, count, bytes, leadingBytes, ...properties }) {
  for (let sortIndex = 0; sortIndex < count; sortIndex += 1) {
    const content = new Uint8Array(bytes);
    content.set(leadingBytes);
    crypto.getRandomValues(content.subarray(-16));
    const capture = { ...properties, uri: URL.createObjectURL(new Blob([content])) };
    const file = await window.services.media.importCapture(editor.draftId, fieldType, capture);
    editor.applyEdits([{ fieldPath: `files.file${sortIndex}`, value: { ...file, sortIndex } }]);
  }
}

for (const [name, buildResponse, lastAnswer] of [
  ['the most fields and bytes', buildLargestTexts, 'Answer 1999.'],
  ['the most rows and columns', buildLargestTable, 'R499C29'],
]) {
  test(`a draft with ${name} is restored, sent and reported @exclusive`, async ({
    startDraft,
    serverContext,
  }) => {
    const { fields, values } = buildResponse();
    const phone = await startDraft({ fields, values });

    await phone.restart();
    await openDraft(phone, '100%');

    expect(await submitDraft(phone, serverContext)).toEqual(values);
    expect(await downloadReportText(phone, 'sent:report.share')).toContain(lastAnswer);
  });
}

test('a draft with the most photos is sent and reported @exclusive', async ({
  startDraft,
  serverContext,
}) => {
  const phone = await startDraft({ fields: [{ id: 'files', type: 'photo' }] });
  const { buffer } = await createSamplePhoto(0, { width: 160 });
  const photo = {
    fieldType: 'photo',
    mime: 'image/jpeg',
    width: 160,
    height: 120,
    caption: 'Wall',
  };
  const content = { leadingBytes: [...buffer], bytes: buffer.length + 16 };

  await runWithEditor(phone, attachFiles, { ...photo, ...content, count: LIMITS.attachmentCount });
  const { files } = await submitDraft(phone, serverContext);

  expect(new Set(files.map(file => file.remoteKey)).size).toBe(LIMITS.attachmentCount);
  const reportText = await downloadReportText(phone, 'sent:report.share');
  expect(reportText.match(/Wall/g)).toHaveLength(LIMITS.attachmentCount);
});

for (const file of [
  {
    fieldType: 'photo',
    bytes: LIMITS.photoBytes,
    mime: 'image/jpeg',
    leadingBytes: [0xff, 0xd8, 0xff],
    width: 2500,
    height: 1875,
  },
  {
    fieldType: 'voice',
    bytes: LIMITS.voiceBytes,
    mime: 'audio/mp4',
    leadingBytes: MP4_HEADER,
    durationMs: LIMITS.voiceDurationMs,
    waveform: [],
  },
  {
    fieldType: 'video',
    bytes: LIMITS.videoBytes,
    mime: 'video/mp4',
    leadingBytes: MP4_HEADER,
    durationMs: LIMITS.videoDurationMs,
  },
]) {
  test(`a draft with the largest ${file.fieldType} file is sent @exclusive`, async ({
    startDraft,
    serverContext,
  }) => {
    const phone = await startDraft({ fields: [{ id: 'files', type: file.fieldType }] });

    await runWithEditor(phone, attachFiles, { ...file, count: 1 });

    expect(await submitDraft(phone, serverContext)).toMatchObject({
      files: [{ bytes: file.bytes }],
    });
  });
}

test('a draft with the most fields and bytes reaches a guest @exclusive', async ({
  startDraft,
  openPhone,
}) => {
  const { fields, values } = buildLargestTexts();
  const host = await startDraft({ fields, values });
  const guest = await openPhone();
  const readGuestValues = async () => (await readDraft(guest)).values;

  await joinAsGuest(guest, await startSession(host));
  await waitUntilLive(guest);

  await expect.poll(readGuestValues, TRANSFER_TIMEOUT).toHaveProperty(fields.at(-1).id);
  expect(await readGuestValues()).toEqual(values);
});
