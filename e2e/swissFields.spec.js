import { LIMITS } from '@constata/core';
import { saveReferenceList } from '../functions/lists/listStore.js';
import { streamResponses } from '../functions/responses/responseStore.js';
import { expectQueued, expectSent } from './pages/confirmationPage.js';
import { getForm, openForm } from './pages/formListPage.js';
import { publishLinkedForm } from './pages/linkedForm.js';
import { joinAsGuest, returnToForm, startSession, waitUntilLive } from './pages/liveSessionPage.js';
import { SwissFieldsPage } from './pages/SwissFieldsPage.js';
import { expect, test as baseTest } from './support/fixtures.js';

const IBAN = 'CH93 0076 2011 6238 5295 7';
const LINKED_TITLE = 'Rue du Rhône 8, Genève';

const test = baseTest.extend({
  /** An open form with the four Swiss fields, and with a table that has them as its columns. */
  draft: async ({ serverContext, createMember, publishForm, openPhone }, provide) => {
    const member = await createMember();
    const titles = [LINKED_TITLE, 'Via Nassa 5, Lugano'];
    const linkedForm = await publishLinkedForm({ serverContext, publishForm, member, titles });
    const fields = [
      { id: 'address', type: 'address', required: true },
      { id: 'company', type: 'company', required: true },
      { id: 'iban', type: 'iban' },
      { id: 'link', type: 'link', linkedFormId: linkedForm.id },
    ];
    const columns = fields.map(field => ({ ...field, id: `${field.id}Column` }));
    const form = await publishForm({
      fields: [...fields, { id: 'payees', type: 'table', columns }],
    });
    const phone = await openPhone({ member });
    await openForm(phone, 'Test form');
    await provide({ form, phone, formFill: new SwissFieldsPage(phone) });
  },
});

async function getSubmittedValues(serverContext, form) {
  const range = { formId: form.id, startTime: new Date(0), endTime: new Date() };
  const { value: response } = await streamResponses(serverContext, range).next();
  return response.values;
}

test('acceptance 4: an IBAN shows its bank, and is invalid with another last digit', async ({
  draft: { formFill },
}) => {
  await formFill.getInput('iban').pressSequentially(IBAN);
  await expect(formFill.getCard('iban')).toContainText('Valid · Demo Bank AG');

  await formFill.getInput('iban').press('Backspace');
  await formFill.getInput('iban').press('8');

  await expect(formFill.getCard('iban').getByRole('alert')).toContainText('Invalid IBAN');
  await expect(formFill.getCard('iban')).not.toContainText('Demo Bank AG');
});

test('acceptance 5: a UID with a bad check digit shows an error and makes no lookup', async ({
  draft: { phone, formFill },
}) => {
  const firstLookup = phone.page.waitForRequest(/lookups\/companies/);

  await formFill.getInput('company').pressSequentially('CHE-123.456.789');
  await expect(formFill.getCard('company').getByRole('alert')).toContainText('Invalid UID');
  // Longer than the debounce, after which a lookup would be sent.
  await phone.page.waitForTimeout(600);
  await formFill.fillField('company', 'CHE-123.456.788');

  expect((await firstLookup).url()).toContain('q=CHE-123.456.788');
  await expect(formFill.getSuggestion('company', 'Blitzblank Reinigungen AG')).toBeVisible();
});

test('acceptance 6: picking an address suggestion fills the postcode and the city', async ({
  draft: { formFill },
}) => {
  await formFill.fillField('address', 'Bahnhofstr');
  await expect(formFill.getSuggestion('address', 'Bahnhofstrasse, 6300 Zug')).toBeVisible();

  await formFill.getSuggestion('address', 'Bahnhofstrasse, 8001 Zürich').click();

  await expect(formFill.getCard('address')).toContainText('8001 Zürich · ZH');
});

test('a house number is typed straight after picking the street', async ({
  draft: { phone, formFill },
}) => {
  await formFill.pickSuggestion('address', 'seefeld', 'Seefeldstrasse');

  await formFill.getButton('swiss:addresses.addHouseNumber').click();
  await phone.page.keyboard.type('41');

  await expect(formFill.getSuggestion('address', 'Seefeldstrasse 41a, 8008 Zürich')).toBeVisible();
});

test('the cursor stays in the middle of an IBAN while it is corrected', async ({
  draft: { phone, formFill },
}) => {
  await formFill.fillField('iban', 'CH93 9 2011 6238 5295 7');
  await formFill.getInput('iban').evaluate(input => input.setSelectionRange(6, 6));

  await phone.page.keyboard.press('Backspace');
  await phone.page.keyboard.type('0076');

  await expect(formFill.getInput('iban')).toHaveValue(IBAN);
});

test('a required address and company typed offline are submitted as unverified', async ({
  serverContext,
  draft: { form, phone, formFill },
}) => {
  await formFill.showCard('address');
  await phone.setOffline(true);
  await formFill.fillField('address', 'Alp Grüm 2');
  await formFill.fillField('company', 'Maler Caduff');
  await expect(formFill.list.getByText('Unavailable offline')).toHaveCount(2);

  await formFill.submit();
  await expectQueued(phone);
  await phone.setOffline(false);
  await expectSent(phone);

  expect(await getSubmittedValues(serverContext, form)).toEqual({
    address: { text: 'Alp Grüm 2', isUnverified: true },
    company: { text: 'Maler Caduff', isUnverified: true },
  });
});

test('the four fields work as table columns', async ({
  serverContext,
  draft: { form, phone, formFill },
}) => {
  await formFill.pickSuggestion('address', 'via nassa 5', 'Via Nassa 5');
  await formFill.pickSuggestion('company', 'alpina', 'Alpina Property AG');

  await formFill.addRow('payees');
  await formFill.pickSuggestion('addressColumn', 'gare 12 lausanne', 'Avenue de la Gare 12');
  await formFill.pickSuggestion('companyColumn', 'che123456788', 'Blitzblank');
  await formFill.fillField('ibanColumn', IBAN);
  await formFill.pickLinkedResponse('linkColumn', 'geneve', LINKED_TITLE);
  await formFill.closeRow();
  await formFill.submit();
  await expectSent(phone);

  const { payees } = await getSubmittedValues(serverContext, form);
  expect(payees[0].cells).toMatchObject({
    addressColumn: { houseNumber: '12', postcode: '1003', city: 'Lausanne', canton: 'VD' },
    companyColumn: { uid: 'CHE-123.456.788' },
    ibanColumn: { iban: 'CH9300762011623852957', bankName: 'Demo Bank AG' },
    linkColumn: { title: LINKED_TITLE },
  });
});

test('the four fields are shared in a live session', async ({
  openPhone,
  draft: { phone, formFill },
}) => {
  const guest = await openPhone();
  const guestForm = new SwissFieldsPage(guest);
  await joinAsGuest(guest, await startSession(phone));
  await waitUntilLive(guest);
  await returnToForm(phone);

  await guestForm.pickSuggestion('address', 'via nassa 5', 'Via Nassa 5');
  await guestForm.pickSuggestion('company', 'alpina', 'Alpina Property AG');
  await guestForm.fillField('iban', IBAN);
  await formFill.pickLinkedResponse('link', 'geneve', LINKED_TITLE);

  await expect(await formFill.showCard('address')).toContainText('6900 Lugano');
  await expect(await formFill.showCard('company')).toContainText('Alpina Property AG');
  await expect(await formFill.showCard('iban')).toContainText('Demo Bank AG');
  const guestLink = await guestForm.showCard('link');
  await expect(guestLink.getByRole('button', { name: LINKED_TITLE })).toBeDisabled();
});

test('a reference list of the maximum size is searchable offline', async ({
  serverContext,
  createMember,
  publishForm,
  openPhone,
}) => {
  const items = Array.from({ length: LIMITS.referenceListItemCount }, (_, index) => ({
    id: String(index),
    label: `Türgriff ${index}`,
  }));
  await saveReferenceList(serverContext, { id: 'spare-parts', items });
  await publishForm({ fields: [{ id: 'part', type: 'reflist', listId: 'spare-parts' }] });
  const phone = await openPhone({ member: await createMember() });
  await expect(getForm(phone, 'Test form')).toBeVisible();
  await phone.setOffline(true);
  await phone.restart();
  await openForm(phone, 'Test form');

  await new SwissFieldsPage(phone).openPicker('part');
  await phone.page.getByRole('searchbox').fill('TUERGRIFF 99999');

  await expect(phone.page.getByRole('radio')).toHaveText(['Türgriff 99999']);
});
