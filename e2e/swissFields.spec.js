import { LIMITS } from '@constata/core';
import { saveReferenceList } from '../functions/lists/listStore.js';
import { streamResponses } from '../functions/responses/responseStore.js';
import { expectQueued, expectSent } from './pages/confirmationPage.js';
import { getButton } from './pages/controls.js';
import {
  addRow,
  closeRow,
  fillField,
  getCard,
  getFieldList,
  getInput,
  showCard,
  submitForm,
} from './pages/formFillPage.js';
import { getForm, openForm } from './pages/formListPage.js';
import { publishLinkedForm } from './pages/linkedForm.js';
import { joinAsGuest, returnToForm, startSession, waitUntilLive } from './pages/liveSessionPage.js';
import {
  getSuggestion,
  openPicker,
  pickLinkedResponse,
  pickSuggestion,
} from './pages/swissFieldsPage.js';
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
    await provide({ form, phone });
  },
});

async function getSubmittedValues(serverContext, form) {
  const range = { formId: form.id, startTime: new Date(0), endTime: new Date() };
  const { value: response } = await streamResponses(serverContext, range).next();
  return response.values;
}

test('acceptance 4: an IBAN shows its bank, and is invalid with another last digit', async ({
  draft: { phone },
}) => {
  await getInput(phone, 'iban').pressSequentially(IBAN);
  await expect(getCard(phone, 'iban')).toContainText('Valid · Demo Bank AG');

  await getInput(phone, 'iban').press('Backspace');
  await getInput(phone, 'iban').press('8');

  await expect(getCard(phone, 'iban').getByRole('alert')).toContainText('Invalid IBAN');
  await expect(getCard(phone, 'iban')).not.toContainText('Demo Bank AG');
});

test('acceptance 5: a UID with a bad check digit shows an error and makes no lookup', async ({
  draft: { phone },
}) => {
  const firstLookup = phone.page.waitForRequest(/lookups\/companies/);

  await getInput(phone, 'company').pressSequentially('CHE-123.456.789');
  await expect(getCard(phone, 'company').getByRole('alert')).toContainText('Invalid UID');
  // Longer than the debounce, after which a lookup would be sent.
  await phone.page.waitForTimeout(600);
  await fillField(phone, 'company', 'CHE-123.456.788');

  expect((await firstLookup).url()).toContain('q=CHE-123.456.788');
  await expect(getSuggestion(phone, 'company', 'Blitzblank Reinigungen AG')).toBeVisible();
});

test('acceptance 6: picking an address suggestion fills the postcode and the city', async ({
  draft: { phone },
}) => {
  await fillField(phone, 'address', 'Bahnhofstr');
  await expect(getSuggestion(phone, 'address', 'Bahnhofstrasse, 6300 Zug')).toBeVisible();

  await getSuggestion(phone, 'address', 'Bahnhofstrasse, 8001 Zürich').click();

  await expect(getCard(phone, 'address')).toContainText('8001 Zürich · ZH');
});

test('a house number is typed straight after picking the street', async ({ draft: { phone } }) => {
  await pickSuggestion(phone, 'address', 'seefeld', 'Seefeldstrasse');

  await getButton(phone, 'swiss:addresses.addHouseNumber').click();
  await phone.page.keyboard.type('41');

  await expect(getSuggestion(phone, 'address', 'Seefeldstrasse 41a, 8008 Zürich')).toBeVisible();
});

test('the cursor stays in the middle of an IBAN while it is corrected', async ({
  draft: { phone },
}) => {
  await fillField(phone, 'iban', 'CH93 9 2011 6238 5295 7');
  await getInput(phone, 'iban').evaluate(input => input.setSelectionRange(6, 6));

  await phone.page.keyboard.press('Backspace');
  await phone.page.keyboard.type('0076');

  await expect(getInput(phone, 'iban')).toHaveValue(IBAN);
});

test('a required address and company typed offline are submitted as unverified', async ({
  serverContext,
  draft: { form, phone },
}) => {
  await showCard(phone, 'address');
  await phone.setOffline(true);
  await fillField(phone, 'address', 'Alp Grüm 2');
  await fillField(phone, 'company', 'Maler Caduff');
  await expect(getFieldList(phone).getByText('Unavailable offline')).toHaveCount(2);

  await submitForm(phone);
  await expectQueued(phone);
  await phone.setOffline(false);
  await expectSent(phone);

  expect(await getSubmittedValues(serverContext, form)).toEqual({
    address: { text: 'Alp Grüm 2', isUnverified: true },
    company: { text: 'Maler Caduff', isUnverified: true },
  });
});

test('the four fields work as table columns', async ({ serverContext, draft: { form, phone } }) => {
  await pickSuggestion(phone, 'address', 'via nassa 5', 'Via Nassa 5');
  await pickSuggestion(phone, 'company', 'alpina', 'Alpina Property AG');

  await addRow(phone, 'payees');
  await pickSuggestion(phone, 'addressColumn', 'gare 12 lausanne', 'Avenue de la Gare 12');
  await pickSuggestion(phone, 'companyColumn', 'che123456788', 'Blitzblank');
  await fillField(phone, 'ibanColumn', IBAN);
  await pickLinkedResponse(phone, 'linkColumn', 'geneve', LINKED_TITLE);
  await closeRow(phone);
  await submitForm(phone);
  await expectSent(phone);

  const { payees } = await getSubmittedValues(serverContext, form);
  expect(payees[0].cells).toMatchObject({
    addressColumn: { houseNumber: '12', postcode: '1003', city: 'Lausanne', canton: 'VD' },
    companyColumn: { uid: 'CHE-123.456.788' },
    ibanColumn: { iban: 'CH9300762011623852957', bankName: 'Demo Bank AG' },
    linkColumn: { title: LINKED_TITLE },
  });
});

test('the four fields are shared in a live session', async ({ openPhone, draft: { phone } }) => {
  const guest = await openPhone();
  await joinAsGuest(guest, await startSession(phone));
  await waitUntilLive(guest);
  await returnToForm(phone);

  await pickSuggestion(guest, 'address', 'via nassa 5', 'Via Nassa 5');
  await pickSuggestion(guest, 'company', 'alpina', 'Alpina Property AG');
  await fillField(guest, 'iban', IBAN);
  await pickLinkedResponse(phone, 'link', 'geneve', LINKED_TITLE);

  await expect(await showCard(phone, 'address')).toContainText('6900 Lugano');
  await expect(await showCard(phone, 'company')).toContainText('Alpina Property AG');
  await expect(await showCard(phone, 'iban')).toContainText('Demo Bank AG');
  const guestLink = await showCard(guest, 'link');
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

  await openPicker(phone, 'part');
  await phone.page.getByRole('searchbox').fill('TUERGRIFF 99999');

  await expect(phone.page.getByRole('radio')).toHaveText(['Türgriff 99999']);
});
