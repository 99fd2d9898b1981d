import { seedForms } from '../../dev/seed/forms/index.js';
import { closeConfirmation, expectQueued } from '../pages/confirmationPage.js';
import { getButton, goBack } from '../pages/controls.js';
import { fillField, getInput, selectSection, showCard, submitForm } from '../pages/formFillPage.js';
import { openDraft, openForm } from '../pages/formListPage.js';
import { addFromGallery } from '../pages/mediaPage.js';
import { createSamplePhotos } from '../pages/sampleMedia.js';
import { drawSignature, getPad, saveSignature, signField } from '../pages/signaturePage.js';
import { captureScreenshot, expect, test } from '../support/fixtures.js';

const HANDOVER = seedForms.find(form => form.id === 'flat-handover');
const ANSWERS = {
  address: { text: 'Seefeldstrasse 41, Zürich', isUnverified: true },
  flat: '3.2',
  tenantName: 'Luca Rossi',
  handoverDate: '2027-01-08',
  handoverType: 'moveOut',
  'hall-floor': 'ok',
  'hall-walls': 'wear',
  'hall-ceiling': 'ok',
  'kitchen-floor': 'defect',
  'keys.a': { sortIndex: 0 },
  'keys.a.keyType': 'flat',
  'keys.a.keyCount': 3,
};

/** Applies `valuesByPath` to the open draft, as another participant would. */
function applyRemoteValues({ page }, valuesByPath) {
  return page.evaluate(async values => {
    const { drafts, store } = window.services;
    const editor = await drafts.openDraft(store.getState().drafts.ids[0]);
    editor.applyEdits(
      Object.entries(values).map(([fieldPath, value]) => ({ fieldPath, value })),
      'remote',
    );
    await editor.release();
  }, valuesByPath);
}

test('review and signature', async ({ createMember, openPhone }) => {
  const phone = await openPhone({ member: await createMember() });
  const { page, t, language } = phone;
  await openForm(phone, HANDOVER.title[language]);
  await selectSection(phone, HANDOVER.sections.at(-1).title[language]);
  await getButton(
    phone,
    'review:signature.sign',
    {},
    await showCard(phone, 'tenantSignature'),
  ).click();
  await expect(getPad(phone)).toBeVisible();
  await captureScreenshot(phone, 'pad-empty');

  await applyRemoteValues(phone, ANSWERS);
  await captureScreenshot(phone, 'pad-answers-changed');
  await page.getByRole('button', { name: t('review:pad.review') }).click();
  await expect(page.getByTestId('review-list')).toBeVisible();
  await captureScreenshot(phone, 'covered-answers');
  await goBack(phone);
  await drawSignature(phone);
  await getButton(phone, 'common:save').click();
  await captureScreenshot(phone, 'pad-name-missing');

  await page.getByLabel(t('review:pad.name')).fill('Luca Rossi');
  await captureScreenshot(phone, 'pad-signed');
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
  await captureScreenshot(phone, 'pad-landscape');
  await page.setViewportSize({ width, height });
  await saveSignature(phone);
  await showCard(phone, 'tenantSignature');
  await captureScreenshot(phone, 'signed');

  await fillField(phone, 'remarks', 'X');
  await expect(getButton(phone, 'review:signature.editConfirm')).toBeVisible();
  await captureScreenshot(phone, 'edit-question');
  await getButton(phone, 'review:signature.editConfirm').click();
  await expect(getInput(phone, 'remarks')).toHaveValue('X');
  await showCard(phone, 'tenantSignature');
  await captureScreenshot(phone, 'changed-since-signing');

  await getButton(phone, 'formFill:review').click();
  await expect(page.getByTestId('review-list')).toBeVisible();
  await captureScreenshot(phone, 'incomplete');
});

test('an empty, a complete and a submitted form', async ({
  createMember,
  openPhone,
  publishForm,
}) => {
  const getLabel = fieldId => HANDOVER.fields.find(({ id }) => id === fieldId).label;
  const { title } = await publishForm({
    title: {
      en: 'Final inspection',
      de: 'Nachkontrolle',
      fr: 'Contrôle final',
      it: 'Controllo finale',
    },
    fields: [
      { id: 'tenant', type: 'text', label: getLabel('tenantName') },
      {
        id: 'photos',
        type: 'photo',
        label: { en: 'Photos', de: 'Fotos', fr: 'Photos', it: 'Foto' },
      },
      { id: 'signature', type: 'signature', label: getLabel('tenantSignature') },
    ],
  });
  const phone = await openPhone({ member: await createMember() });
  const { page, t, language } = phone;
  await openForm(phone, title[language]);
  await getButton(phone, 'formFill:review').click();
  await expect(page.getByText(t('review:empty.title'))).toBeVisible();
  await captureScreenshot(phone, 'empty');

  await goBack(phone);
  await fillField(phone, 'tenant', 'Luca Rossi');
  await addFromGallery(phone, await showCard(phone, 'photos'), await createSamplePhotos(2));
  await signField(phone, await showCard(phone, 'signature'), 'Luca Rossi');
  await getButton(phone, 'formFill:review').click();
  await expect(page.getByText(t('review:complete'))).toBeVisible();
  await captureScreenshot(phone, 'complete');

  await goBack(phone);
  await phone.setOffline(true);
  await submitForm(phone);
  await expectQueued(phone);
  await closeConfirmation(phone);
  await openDraft(phone, t('formList:delivery.offline'));
  await showCard(phone, 'signature');
  await captureScreenshot(phone, 'signature-read-only');
});

test('a signature field that another participant hides', async ({
  createMember,
  openPhone,
  publishForm,
}) => {
  const { label } = HANDOVER.fields.find(field => field.id === 'tenantSignature');
  const condition = { fieldId: 'tenant', op: 'filled' };
  await publishForm({
    fields: [
      { id: 'tenant', type: 'text' },
      { id: 'signature', type: 'signature', label, condition },
    ],
  });
  const phone = await openPhone({ member: await createMember() });
  await openForm(phone, 'Test form');
  await fillField(phone, 'tenant', 'Luca Rossi');
  await getButton(phone, 'review:signature.sign').click();
  await expect(getPad(phone)).toBeVisible();

  await applyRemoteValues(phone, { tenant: null });

  await expect(phone.page.getByText(phone.t('fields:hiddenField.title'))).toBeVisible();
  await captureScreenshot(phone, 'pad-field-hidden');
});
