import { closeConfirmation, expectSent } from './pages/confirmationPage.js';
import { getButton, getText } from './pages/controls.js';
import { fillField, showCard, submitForm } from './pages/formFillPage.js';
import { openDraft, openForm } from './pages/formListPage.js';
import { addFromGallery } from './pages/mediaPage.js';
import { downloadReportText } from './pages/reportPage.js';
import { createSamplePhotos } from './pages/sampleMedia.js';
import { expect, test } from './support/fixtures.js';

function readDraftEntries({ page }) {
  return page.evaluate(async () => {
    const { storage } = window.services;
    const readEntry = async key => [key, await storage.getItem(key)];
    return Object.fromEntries(await Promise.all((await storage.listKeys('draft')).map(readEntry)));
  });
}

/** Sends the open draft, and resolves to its entries after a refused attempt with all uploads. */
async function submitWithBackup(phone) {
  const refusal = { status: 422, json: { error: { code: 'invalidResponse' } } };
  await phone.page.route('**/api/responses/*', route => route.fulfill(refusal), { times: 1 });
  await submitForm(phone);
  await getButton(phone, 'formList:draft.open').click();
  const backup = await readDraftEntries(phone);
  await submitForm(phone);
  await expectSent(phone);
  await closeConfirmation(phone);
  await expect(getText(phone, 'formList:noDrafts.title')).toBeVisible();
  return backup;
}

test('a sent draft that is restored without its files and changed becomes a new response', async ({
  createMember,
  openPhone,
  publishForm,
}) => {
  await publishForm({
    titleFieldId: 'note',
    fields: [
      { id: 'note', type: 'text' },
      { id: 'photos', type: 'photo', required: true },
    ],
    title: { en: 'Test form', de: 'Testformular' },
  });
  const phone = await openPhone({ member: await createMember() });
  await openForm(phone, 'Test form');
  await fillField(phone, 'note', 'First version');
  await addFromGallery(phone, await showCard(phone, 'photos'), await createSamplePhotos(1));
  const backup = await submitWithBackup(phone);
  await phone.page.evaluate(entries => window.services.storage.setItems(entries), backup);
  await phone.restart();
  await openDraft(phone, 'First version');
  await fillField(phone, 'note', 'Second version');
  await submitForm(phone);

  await getButton(phone, 'formList:delivery.sendAsNew').click();

  await expectSent(phone);
  expect(await downloadReportText(phone, 'sent:report.share', 'English')).toContain(
    'Second version',
  );
});
