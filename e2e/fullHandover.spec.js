import { HANDOVER } from '../dev/testing/serverHandover.js';
import { getUploadBlobId } from '../functions/media/uploadStore.js';
import { getResponse } from '../functions/responses/responseStore.js';
import { calculateSha256 } from '../functions/storage/hashing.js';
import { expectSent } from './pages/confirmationPage.js';
import { getButton, goBack } from './pages/controls.js';
import {
  chooseSegment,
  fillField,
  getCard,
  markRestInOrder,
  selectSection,
  showCard,
  submitForm,
} from './pages/formFillPage.js';
import { openForm } from './pages/formListPage.js';
import {
  getLiveBar,
  joinAsGuest,
  returnToForm,
  startSession,
  waitUntilLive,
} from './pages/liveSessionPage.js';
import { addFromGallery } from './pages/mediaPage.js';
import { downloadReportText } from './pages/reportPage.js';
import { createSamplePhotos } from './pages/sampleMedia.js';
import { drawSignature, saveSignature, signField } from './pages/signaturePage.js';
import { pickSuggestion } from './pages/swissFieldsPage.js';
import { readDraft } from './support/draftAccess.js';
import { expect, test } from './support/fixtures.js';

const ROOMS = HANDOVER.sections.filter(({ firstFieldId }) => firstFieldId.endsWith('-floor'));
const PHOTOS_PER_ROOM = 5;
const TENANT_REMARK = 'One cellar key follows by post';
const UPLOAD_TIMEOUT = { timeout: 180_000 };

async function countRoomPhotos(phone) {
  const { values } = await readDraft(phone);
  return ROOMS.flatMap(room => values[`${room.id}-photos`] ?? []).length;
}

function readImageBytes(card) {
  return card.locator('img').evaluate(async ({ src }) => [...(await (await fetch(src)).bytes())]);
}

test('full handover: 8 rooms, 40 photos, a tenant who signs, and a PDF for both', async ({
  createMember,
  openPhone,
  serverContext,
}) => {
  test.setTimeout(900_000);
  const host = await openPhone({ member: await createMember() });
  const tenant = await openPhone();

  await test.step('the host fills in the parties and the tenant joins', async () => {
    await openForm(host, 'Flat handover');
    await pickSuggestion(host, 'address', 'Bahnhofstrasse 1 Zürich', /Bahnhofstrasse 1\b/);
    await fillField(host, 'tenantName', 'Luca Rossi');
    await fillField(host, 'handoverDate', '8.1.2027');
    await chooseSegment(host, 'handoverType', 'Move-in');
    const code = await startSession(host);
    await returnToForm(host);
    await joinAsGuest(tenant, code, 'Luca Rossi');
    await waitUntilLive(tenant);
  });

  await test.step('the tenant writes a remark offline while the host records the rooms', async () => {
    await tenant.setOffline(true);
    await expect(getLiveBar(tenant)).toContainText('Reconnecting…');
    await selectSection(tenant, 'Signatures');
    await fillField(tenant, 'remarks', TENANT_REMARK);

    await selectSection(host, 'Hall');
    await chooseSegment(host, 'hall-floor', 'Defect');
    await fillField(host, 'hall-floor-description', 'Deep scratch by the door');
    for (const [roomIndex, room] of ROOMS.entries()) {
      await selectSection(host, room.title.en);
      await markRestInOrder(host);
      const photos = await createSamplePhotos(PHOTOS_PER_ROOM, roomIndex * PHOTOS_PER_ROOM);
      await addFromGallery(host, await showCard(host, `${room.id}-photos`), photos);
    }
  });

  await test.step('the tenant returns, reviews and signs', async () => {
    await tenant.setOffline(false);
    await waitUntilLive(tenant);
    await expect.poll(() => countRoomPhotos(tenant), UPLOAD_TIMEOUT).toBe(40);
    await getButton(
      tenant,
      'review:signature.sign',
      {},
      await showCard(tenant, 'tenantSignature'),
    ).click();
    await tenant.page.getByRole('button', { name: 'Review what you sign' }).click();
    await expect(tenant.page.getByTestId('review-list')).toContainText('Defects and wear');
    await goBack(tenant);
    await drawSignature(tenant);
    await saveSignature(tenant);
  });
  const drawnSignature = Buffer.from(await readImageBytes(getCard(tenant, 'tenantSignature')));
  const { draftId } = await readDraft(host);

  await test.step('the host signs and submits', async () => {
    await selectSection(host, 'Signatures');
    await fillField(host, 'internalNote', 'Withhold part of the deposit');
    await expect(await showCard(host, 'tenantSignature')).toContainText(
      'Luca Rossi',
      UPLOAD_TIMEOUT,
    );
    await signField(host, await showCard(host, 'managerSignature'), 'Anna Keller');
    await submitForm(host);
    await expectSent(host);
  });

  await test.step("the stored PNG is the tenant's", async () => {
    const [{ remoteKey }] = (await getResponse(serverContext, draftId)).values.tenantSignature;
    const storedSignature = await serverContext.blobStore.readBlob(getUploadBlobId(remoteKey));
    expect(calculateSha256(storedSignature)).toBe(calculateSha256(drawnSignature));
  });

  await test.step('both get the PDF, the tenant without the internal note', async () => {
    const hostText = await downloadReportText(host, 'sent:report.share', 'Deutsch');
    const tenantText = await downloadReportText(tenant, 'sent:report.save', 'Italiano');

    for (const answer of [
      'Bahnhofstrasse 1',
      '08.01.2027',
      'Deep scratch by the door',
      TENANT_REMARK,
    ]) {
      expect(hostText).toContain(answer);
      expect(tenantText).toContain(answer);
    }
    expect(hostText).toContain('Withhold part of the deposit');
    expect(tenantText).not.toContain('Withhold');
  });
});

test('the condition of a flat without defects takes at most 25 taps', async ({
  createMember,
  openPhone,
}) => {
  const phone = await openPhone({ member: await createMember() });
  await openForm(phone, 'Flat handover');
  await phone.page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });

  for (const room of ROOMS) {
    await selectSection(phone, room.title.en);
    await markRestInOrder(phone);
  }

  const { values } = await readDraft(phone);
  const conditionFields = HANDOVER.fields.filter(field => field.listId === 'condition');
  expect(conditionFields.filter(field => values[field.id] !== 'ok')).toEqual([]);
  expect(await phone.page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(25);
});
