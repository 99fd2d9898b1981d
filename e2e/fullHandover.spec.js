import { HANDOVER } from '../dev/testing/serverHandover.js';
import { getUploadBlobId } from '../functions/media/uploadStore.js';
import { getResponse } from '../functions/responses/responseStore.js';
import { calculateSha256 } from '../functions/storage/hashing.js';
import { expectSent } from './pages/confirmationPage.js';
import { FormFillPage } from './pages/FormFillPage.js';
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
import { drawSignature, getReviewButton, saveSignature, signField } from './pages/signaturePage.js';
import { SwissFieldsPage } from './pages/SwissFieldsPage.js';
import { expect, test } from './support/fixtures.js';

const ROOMS = HANDOVER.sections.filter(({ firstFieldId }) => firstFieldId.endsWith('-floor'));
const PHOTOS_PER_ROOM = 5;
const TENANT_REMARK = 'One cellar key follows by post';
const UPLOAD_TIMEOUT = { timeout: 180_000 };

/** Returns the id and the values of the only draft on `phone`. */
function readDraft({ page }) {
  return page.evaluate(async () => {
    const { drafts, store } = window.services;
    const editor = await drafts.openDraft(store.getState().drafts.ids[0]);
    await editor.release();
    return { draftId: editor.draftId, values: editor.getValues() };
  });
}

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
  const hostForm = new SwissFieldsPage(host);
  const tenantForm = new FormFillPage(tenant);

  await test.step('the host fills in the parties and the tenant joins', async () => {
    await openForm(host, 'Flat handover');
    await hostForm.pickSuggestion('address', 'Bahnhofstrasse 1 Zürich', /Bahnhofstrasse 1\b/);
    await hostForm.fillField('tenantName', 'Luca Rossi');
    await hostForm.fillField('handoverDate', '8.1.2027');
    await hostForm.chooseSegment('handoverType', 'Move-in');
    const code = await startSession(host);
    await returnToForm(host);
    await joinAsGuest(tenant, code, 'Luca Rossi');
    await waitUntilLive(tenant);
  });

  await test.step('the tenant writes a remark offline while the host records the rooms', async () => {
    await tenant.setOffline(true);
    await expect(getLiveBar(tenant)).toContainText('Reconnecting…');
    await tenantForm.selectSection('Signatures');
    await tenantForm.fillField('remarks', TENANT_REMARK);

    await hostForm.selectSection('Hall');
    await hostForm.chooseSegment('hall-floor', 'Defect');
    await hostForm.fillField('hall-floor-description', 'Deep scratch by the door');
    for (const [roomIndex, room] of ROOMS.entries()) {
      await hostForm.selectSection(room.title.en);
      await hostForm.markRestInOrder();
      const photos = await createSamplePhotos(PHOTOS_PER_ROOM, roomIndex * PHOTOS_PER_ROOM);
      await addFromGallery(host, await hostForm.showCard(`${room.id}-photos`), photos);
    }
  });

  await test.step('the tenant returns, reviews and signs', async () => {
    await tenant.setOffline(false);
    await waitUntilLive(tenant);
    await expect.poll(() => countRoomPhotos(tenant), UPLOAD_TIMEOUT).toBe(40);
    await getReviewButton(
      tenant,
      'signature.sign',
      await tenantForm.showCard('tenantSignature'),
    ).click();
    await tenant.page.getByRole('button', { name: 'Review what you sign' }).click();
    await expect(tenant.page.getByTestId('review-list')).toContainText('Defects and wear');
    await tenantForm.goBack();
    await drawSignature(tenant);
    await saveSignature(tenant);
  });
  const drawnSignature = Buffer.from(await readImageBytes(tenantForm.getCard('tenantSignature')));
  const { draftId } = await readDraft(host);

  await test.step('the host signs and submits', async () => {
    await hostForm.selectSection('Signatures');
    await hostForm.fillField('internalNote', 'Withhold part of the deposit');
    await expect(await hostForm.showCard('tenantSignature')).toContainText(
      'Luca Rossi',
      UPLOAD_TIMEOUT,
    );
    await signField(host, await hostForm.showCard('managerSignature'), 'Anna Keller');
    await hostForm.submit();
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
  const formFill = new FormFillPage(phone);
  await openForm(phone, 'Flat handover');
  await phone.page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });

  for (const room of ROOMS) {
    await formFill.selectSection(room.title.en);
    await formFill.markRestInOrder();
  }

  const { values } = await readDraft(phone);
  const conditionFields = HANDOVER.fields.filter(field => field.listId === 'condition');
  expect(conditionFields.filter(field => values[field.id] !== 'ok')).toEqual([]);
  expect(await phone.page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(25);
});
