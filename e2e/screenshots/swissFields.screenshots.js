import { buildText } from '../../dev/seed/forms/buildText.js';
import { closeConfirmation } from '../pages/confirmationPage.js';
import { openDraft, openForm } from '../pages/formListPage.js';
import { publishLinkedForm } from '../pages/linkedForm.js';
import { joinAsGuest, startSession, waitUntilLive } from '../pages/liveSessionPage.js';
import { SwissFieldsPage } from '../pages/SwissFieldsPage.js';
import { captureScreenshot, expect, test } from '../support/fixtures.js';

const TITLE = buildText('Final invoice', 'Schlussabrechnung', 'Décompte final', 'Conteggio finale');
const LABELS = {
  address: buildText('Address', 'Adresse', 'Adresse', 'Indirizzo'),
  company: buildText('Cleaning company', 'Reinigungsfirma', 'Nettoyeur', 'Impresa di pulizie'),
  iban: buildText('IBAN for the deposit', 'IBAN für die Kaution', 'IBAN', 'IBAN'),
  link: buildText('Move-in report', 'Einzugsprotokoll', 'État des lieux', 'Verbale d’entrata'),
};
const LINKED_TITLES = [
  'Zentralstrasse / Rue Centrale 11, 2502 Biel/Bienne',
  'Via Nassa 5, 6900 Lugano',
  'Rue du Lac 12, 1800 Vevey',
  'Seefeldstrasse 41, 8008 Zürich',
];

let phone;
let formFill;

test.beforeEach(async ({ serverContext, createMember, publishForm, openPhone }) => {
  const member = await createMember();
  const titles = LINKED_TITLES;
  const linkedForm = await publishLinkedForm({ serverContext, publishForm, member, titles });
  await publishForm({
    title: TITLE,
    titleFieldId: 'address',
    fields: [
      { id: 'address', type: 'address', label: LABELS.address, required: true },
      { id: 'company', type: 'company', label: LABELS.company },
      { id: 'iban', type: 'iban', label: LABELS.iban },
      { id: 'link', type: 'link', label: LABELS.link, linkedFormId: linkedForm.id },
    ],
  });
  phone = await openPhone({ member });
  formFill = new SwissFieldsPage(phone);
  await openForm(phone, TITLE[phone.language]);
});

/** Waits for the text of `textKey`, if given, and captures the screen with the card at its top. */
async function captureCard(fieldId, state, textKey) {
  const card = await formFill.showCard(fieldId);
  await expect(card).toContainText(textKey ? phone.t(textKey) : '');
  await card.evaluate(element => element.parentElement.scrollIntoView({ block: 'start' }));
  await captureScreenshot(phone, `${fieldId}-${state}`);
}

async function captureLinkPicker(state, textKey) {
  await expect(phone.page.getByText(phone.t(textKey))).toBeVisible();
  await captureScreenshot(phone, `link-${state}`);
}

function replaceNextLookup(handleRoute) {
  return phone.page.route(/\/lookups\/.*q=/, handleRoute, { times: 1 });
}

test('filling in', async () => {
  await captureCard('address', 'empty');
  await formFill.fillField('address', 'Bahnhofstr');
  await captureCard('address', 'suggestions', 'swiss:keepText');
  await formFill.pickSuggestion('address', 'seefeld', 'Seefeldstrasse');
  await captureCard('address', 'street');
  await formFill.getButton('swiss:addresses.addHouseNumber').click();
  await phone.page.keyboard.type('41');
  await captureCard('address', 'house-numbers', 'swiss:keepText');
  await formFill.getSuggestion('address', 'Seefeldstrasse 41').click();

  await formFill.fillField('company', 'reinig');
  await captureCard('company', 'suggestions', 'swiss:keepText');
  await formFill.getSuggestion('company', 'Blitzblank').click();
  await formFill.fillField('iban', 'CH9300762011');
  await captureCard('iban', 'incomplete');
  await formFill.fillField('iban', 'CH9300762011623852957');
  await formFill.pickLinkedResponse('link', 'seefeld', 'Seefeldstrasse 41');
  await captureCard('iban', 'valid');
  await captureCard('address', 'picked');

  await phone.setOffline(true);
  await formFill.submit();
  await closeConfirmation(phone);
  await openDraft(phone, 'Seefeldstrasse 41');
  await captureCard('address', 'read-only');
});

test('errors and failures', async () => {
  await formFill.fillField('iban', 'DE89370400440532013000');
  await captureCard('iban', 'bank-unknown', 'swiss:iban.bankUnknown');
  await formFill.fillField('iban', 'CH9300762011623852958');
  await formFill.fillField('company', 'CHE-123.456.789');
  await captureCard('company', 'invalid', 'swiss:errors.uidInvalid');

  await replaceNextLookup(() => {});
  const pendingLookup = phone.page.waitForRequest(/lookups\/addresses/);
  await formFill.fillField('address', 'Chalet');
  await pendingLookup;
  await captureCard('address', 'loading');
  await formFill.fillField('address', 'Chalet Edelweiss');
  await captureCard('address', 'no-match', 'swiss:addresses.noMatch');
  await replaceNextLookup(route => route.abort());
  await formFill.fillField('address', 'Chalet Edelweiss 2');
  await captureCard('address', 'failed', 'swiss:searchFailed');
  await phone.setOffline(true);
  await formFill.getInput('address').blur();
  await captureCard('address', 'offline', 'swiss:offline');
});

test('linked form picker', async () => {
  const searchInput = phone.page.getByRole('searchbox');
  await replaceNextLookup(() => {});
  const pendingLookup = phone.page.waitForRequest(/lookups\/responses.*q=/);
  await formFill.openPicker('link');
  await pendingLookup;
  await captureScreenshot(phone, 'link-loading');

  await searchInput.fill('Basel');
  await captureLinkPicker('no-match', 'swiss:link.noMatch');
  await replaceNextLookup(route => route.fulfill({ json: { results: [], nextCursor: null } }));
  await searchInput.fill('');
  await captureLinkPicker('empty', 'swiss:link.empty');
  await replaceNextLookup(route => route.fulfill({ status: 503 }));
  await searchInput.fill('Rue');
  await captureLinkPicker('failed', 'swiss:link.failed');
  await searchInput.fill('');
  await expect(phone.page.getByRole('radio').first()).toBeVisible();
  await captureScreenshot(phone, 'link-list');
  await phone.setOffline(true);
  await captureLinkPicker('offline', 'swiss:link.offline');
});

test('as a guest', async ({ openPhone }) => {
  const guest = await openPhone();
  await joinAsGuest(guest, await startSession(phone));
  await waitUntilLive(guest);
  await new SwissFieldsPage(guest).showCard('link');
  await captureScreenshot(guest, 'link-members-only');
});
