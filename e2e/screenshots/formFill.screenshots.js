import { findListItem } from '@constata/core';
import { flatHandoverForm } from '../../dev/seed/forms/flatHandoverForm.js';
import { seedReferenceLists } from '../../dev/seed/forms/index.js';
import { siteReportForm } from '../../dev/seed/forms/siteReportForm.js';
import { closeConfirmation } from '../pages/confirmationPage.js';
import { getButton, goBack } from '../pages/controls.js';
import {
  addRow,
  chooseSegment,
  closeRow,
  fillField,
  getCard,
  getRowButton,
  goToNextSection,
  markRestInOrder,
  pickListItem,
  selectSection,
  showCard,
  submitForm,
  waitUntilSaved,
} from '../pages/formFillPage.js';
import { openDraft, openForm } from '../pages/formListPage.js';
import { captureScreenshot, expect, test } from '../support/fixtures.js';

function getItemLabel({ language }, listId, itemId) {
  const list = seedReferenceLists.find(({ id }) => id === listId);
  return findListItem(list, itemId).label[language];
}

function getHandoverSectionTitle({ language }, sectionId) {
  return flatHandoverForm.sections.find(({ id }) => id === sectionId).title[language];
}

async function startSeedForm(phone, form) {
  await openForm(phone, form.title[phone.language]);
}

test('rooms and errors', async ({ createMember, openPhone }) => {
  const phone = await openPhone({ member: await createMember() });
  await startSeedForm(phone, flatHandoverForm);
  await expect(getCard(phone, 'address')).toBeVisible();
  await captureScreenshot(phone, 'empty');

  await fillField(phone, 'address', 'Seefeldstrasse 41, Zürich');
  await fillField(phone, 'flat', '3.5, 2. OG');
  await fillField(phone, 'tenantName', 'Luca Rossi');
  await fillField(phone, 'handoverDate', '31.3.27');
  await getButton(phone, 'fields:date.openCalendar').click();
  await captureScreenshot(phone, 'calendar');
  await getButton(phone, 'common:close').click();
  await chooseSegment(phone, 'handoverType', getItemLabel(phone, 'handover-types', 'moveIn'));
  await captureScreenshot(phone, 'parties');

  await goToNextSection(phone);
  await chooseSegment(phone, 'hall-walls', getItemLabel(phone, 'condition', 'wear'));
  await markRestInOrder(phone);
  await captureScreenshot(phone, 'marked-in-order');

  await goToNextSection(phone);
  await chooseSegment(phone, 'kitchen-floor', getItemLabel(phone, 'condition', 'ok'));
  await chooseSegment(phone, 'kitchen-worktop', getItemLabel(phone, 'condition', 'defect'));
  await captureScreenshot(phone, 'defect');

  await submitForm(phone);
  await captureScreenshot(phone, 'errors');
  await selectSection(phone, getHandoverSectionTitle(phone, 'signatures'));
  await captureScreenshot(phone, 'last-section');
});

test('tables', async ({ createMember, openPhone }) => {
  const phone = await openPhone({ member: await createMember() });
  await startSeedForm(phone, flatHandoverForm);
  await selectSection(phone, getHandoverSectionTitle(phone, 'metersAndKeys'));

  await addRow(phone, 'meters');
  await pickListItem(phone, 'meterType', getItemLabel(phone, 'meter-types', 'electricityPeak'));
  await getCard(phone, 'meterType').getByRole('button').first().click();
  await captureScreenshot(phone, 'list-sheet');
  await phone.page.getByRole('searchbox').fill('xyz');
  await captureScreenshot(phone, 'list-no-match');
  await getButton(phone, 'common:close').click();
  await expect(phone.page.getByRole('searchbox')).toBeHidden();

  await fillField(phone, 'meterNumber', 'EWZ 408 117');
  await fillField(phone, 'reading', phone.language === 'en' ? '18,240' : '18.240');
  await showCard(phone, 'reading');
  await captureScreenshot(phone, 'row-ambiguous-number');
  await fillField(phone, 'reading', '18240');
  await closeRow(phone);

  await getRowButton(phone, 'meters', 1, 'duplicateRow').click();
  await getRowButton(phone, 'meters', 1, 'duplicateRow').click();
  await getRowButton(phone, 'meters', 1, 'deleteRow').click();
  await captureScreenshot(phone, 'table');
});

test('queued and refused', async ({ createMember, openPhone }) => {
  const phone = await openPhone({ member: await createMember() });
  await startSeedForm(phone, siteReportForm);
  await fillField(phone, 'siteName', 'Überbauung Letzigraben');
  await fillField(phone, 'reportDate', '8.1.2027');
  await chooseSegment(phone, 'weather', getItemLabel(phone, 'weather', 'snow'));
  await fillField(phone, 'temperature', '-3,5');
  await goToNextSection(phone);
  await fillField(phone, 'workDone', 'Decke über 2. OG betoniert');
  await phone.setOffline(true);
  await submitForm(phone);
  await closeConfirmation(phone);
  await openDraft(phone, 'Überbauung Letzigraben');
  await expect(getButton(phone, 'formFill:editAgain')).toBeVisible();
  await captureScreenshot(phone, 'queued');

  await phone.page.route('**/api/responses/*', route => route.abort());
  await phone.setOffline(false);
  await expect(phone.page.getByText(phone.t('formFill:unconfirmed'))).toBeVisible();
  await captureScreenshot(phone, 'unconfirmed');

  const refusal = { status: 410, json: { error: { code: 'formWithdrawn', message: 'Withdrawn' } } };
  await phone.page.route('**/api/responses/*', route => route.fulfill(refusal));
  await phone.page.evaluate(() => window.services.submissions.retryNow());
  await expect(getButton(phone, 'formFill:submit')).toBeVisible();
  await captureScreenshot(phone, 'refused');
});

test('version change and storage failures', async ({ createMember, openPhone, publishForm }) => {
  const [siteName, , , temperature] = siteReportForm.fields;
  const title = 'Baujournal';
  const { id } = await publishForm({
    title,
    fields: [siteName, { id: temperature.id, label: temperature.label, type: 'text' }],
  });
  const phone = await openPhone({ member: await createMember() });
  await openForm(phone, title);
  await fillField(phone, 'siteName', 'Letzigraben');
  await fillField(phone, 'temperature', '−3 °C … +4 °C');
  await waitUntilSaved(phone);

  await publishForm({ id, title: 'Baujournal 2027', fields: [siteName, temperature] });
  await phone.restart();
  await expect(phone.page.getByText('Baujournal 2027')).toBeAttached();
  await openDraft(phone, 'Letzigraben');
  await expect(getButton(phone, 'formFill:versionChange.continue')).toBeVisible();
  await captureScreenshot(phone, 'version-change');
  await getButton(phone, 'formFill:versionChange.continue').click();
  await captureScreenshot(phone, 'version-change-banner');
  await getButton(phone, 'formFill:versionChange.show').click();
  await getButton(phone, 'formFill:versionChange.discard', { count: 1 }).click();
  await expect(getButton(phone, 'formFill:versionChange.show')).toBeHidden();

  await phone.page.evaluate(() => {
    window.services.adapters.keyValueStorage.setMany = () => Promise.reject(new Error('ENOSPC'));
  });
  await fillField(phone, 'temperature', '4');
  await expect(phone.page.getByText(phone.t('formFill:saveFailure'))).toBeVisible();
  await captureScreenshot(phone, 'storage-full');

  await goBack(phone);
  await phone.page.evaluate(() => {
    const { promise, reject } = Promise.withResolvers();
    window.services.drafts.openDraft = () => promise;
    window.failOpening = () => reject(new Error('Corrupt draft'));
  });
  await openDraft(phone, 'Letzigraben');
  await captureScreenshot(phone, 'loading');
  await phone.page.evaluate(() => window.failOpening());
  await captureScreenshot(phone, 'open-failure');
});
