import { findListItem } from '@constata/core';
import { flatHandoverForm } from '../../dev/seed/forms/flatHandoverForm.js';
import { seedReferenceLists } from '../../dev/seed/forms/index.js';
import { siteReportForm } from '../../dev/seed/forms/siteReportForm.js';
import { closeConfirmation } from '../pages/confirmationPage.js';
import { FormFillPage } from '../pages/FormFillPage.js';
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
  return new FormFillPage(phone);
}

test('rooms and errors', async ({ createMember, openPhone }) => {
  const phone = await openPhone({ member: await createMember() });
  const formFill = await startSeedForm(phone, flatHandoverForm);
  await expect(formFill.getCard('address')).toBeVisible();
  await captureScreenshot(phone, 'empty');

  await formFill.fillField('address', 'Seefeldstrasse 41, Zürich');
  await formFill.fillField('flat', '3.5, 2. OG');
  await formFill.fillField('tenantName', 'Luca Rossi');
  await formFill.fillField('handoverDate', '31.3.27');
  await formFill.getButton('fields:date.openCalendar').click();
  await captureScreenshot(phone, 'calendar');
  await formFill.getButton('common:close').click();
  await formFill.chooseSegment('handoverType', getItemLabel(phone, 'handover-types', 'moveIn'));
  await captureScreenshot(phone, 'parties');

  await formFill.goToNextSection();
  await formFill.chooseSegment('hall-walls', getItemLabel(phone, 'condition', 'wear'));
  await formFill.markRestInOrder();
  await captureScreenshot(phone, 'marked-in-order');

  await formFill.goToNextSection();
  await formFill.chooseSegment('kitchen-floor', getItemLabel(phone, 'condition', 'ok'));
  await formFill.chooseSegment('kitchen-worktop', getItemLabel(phone, 'condition', 'defect'));
  await captureScreenshot(phone, 'defect');

  await formFill.submit();
  await captureScreenshot(phone, 'errors');
  await formFill.selectSection(getHandoverSectionTitle(phone, 'signatures'));
  await captureScreenshot(phone, 'last-section');
});

test('tables', async ({ createMember, openPhone }) => {
  const phone = await openPhone({ member: await createMember() });
  const formFill = await startSeedForm(phone, flatHandoverForm);
  await formFill.selectSection(getHandoverSectionTitle(phone, 'metersAndKeys'));

  await formFill.addRow('meters');
  await formFill.pickListItem('meterType', getItemLabel(phone, 'meter-types', 'electricityPeak'));
  await formFill.getCard('meterType').getByRole('button').first().click();
  await captureScreenshot(phone, 'list-sheet');
  await phone.page.getByRole('searchbox').fill('xyz');
  await captureScreenshot(phone, 'list-no-match');
  await formFill.getButton('common:close').click();
  await expect(phone.page.getByRole('searchbox')).toBeHidden();

  await formFill.fillField('meterNumber', 'EWZ 408 117');
  await formFill.fillField('reading', phone.language === 'en' ? '18,240' : '18.240');
  await formFill.showCard('reading');
  await captureScreenshot(phone, 'row-ambiguous-number');
  await formFill.fillField('reading', '18240');
  await formFill.closeRow();

  await formFill.getButton('fields:table.duplicateRow', { rowNumber: 1 }).click();
  await formFill.getButton('fields:table.duplicateRow', { rowNumber: 1 }).click();
  await formFill.getButton('fields:table.deleteRow', { rowNumber: 1 }).click();
  await captureScreenshot(phone, 'table');
});

test('queued and refused', async ({ createMember, openPhone }) => {
  const phone = await openPhone({ member: await createMember() });
  const formFill = await startSeedForm(phone, siteReportForm);
  await formFill.fillField('siteName', 'Überbauung Letzigraben');
  await formFill.fillField('reportDate', '8.1.2027');
  await formFill.chooseSegment('weather', getItemLabel(phone, 'weather', 'snow'));
  await formFill.fillField('temperature', '-3,5');
  await formFill.goToNextSection();
  await formFill.fillField('workDone', 'Decke über 2. OG betoniert');
  await phone.setOffline(true);
  await formFill.submit();
  await closeConfirmation(phone);
  await openDraft(phone, 'Überbauung Letzigraben');
  await expect(formFill.getButton('formFill:editAgain')).toBeVisible();
  await captureScreenshot(phone, 'queued');

  await phone.page.route('**/api/responses/*', route => route.abort());
  await phone.setOffline(false);
  await expect(phone.page.getByText(phone.t('formFill:unconfirmed'))).toBeVisible();
  await captureScreenshot(phone, 'unconfirmed');

  const refusal = { status: 410, json: { error: { code: 'formWithdrawn', message: 'Withdrawn' } } };
  await phone.page.route('**/api/responses/*', route => route.fulfill(refusal));
  await phone.page.evaluate(() => window.services.submissions.retryNow());
  await expect(formFill.submitButton).toBeVisible();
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
  const formFill = new FormFillPage(phone);
  await openForm(phone, title);
  await formFill.fillField('siteName', 'Letzigraben');
  await formFill.fillField('temperature', '−3 °C … +4 °C');
  await formFill.waitUntilSaved();

  await publishForm({ id, title: 'Baujournal 2027', fields: [siteName, temperature] });
  await phone.restart();
  await expect(phone.page.getByText('Baujournal 2027')).toBeAttached();
  await openDraft(phone, 'Letzigraben');
  await expect(formFill.getButton('formFill:versionChange.continue')).toBeVisible();
  await captureScreenshot(phone, 'version-change');
  await formFill.getButton('formFill:versionChange.continue').click();
  await captureScreenshot(phone, 'version-change-banner');
  await formFill.getButton('formFill:versionChange.show').click();
  await formFill.getButton('formFill:versionChange.discard', { count: 1 }).click();
  await expect(formFill.getButton('formFill:versionChange.show')).toBeHidden();

  await phone.page.evaluate(() => {
    window.services.adapters.keyValueStorage.setMany = () => Promise.reject(new Error('ENOSPC'));
  });
  await formFill.fillField('temperature', '4');
  await expect(phone.page.getByText(phone.t('formFill:saveFailure'))).toBeVisible();
  await captureScreenshot(phone, 'storage-full');

  await formFill.goBack();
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
