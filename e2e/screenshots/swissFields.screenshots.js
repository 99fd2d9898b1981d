import { buildText } from '../../dev/seed/forms/buildText.js';
import { closeConfirmation } from '../pages/confirmationPage.js';
import { getButton } from '../pages/controls.js';
import { fillField, getInput, showCard, submitForm } from '../pages/formFillPage.js';
import { openDraft, openForm } from '../pages/formListPage.js';
import { publishLinkedForm } from '../pages/linkedForm.js';
import { joinAsGuest, startSession, waitUntilLive } from '../pages/liveSessionPage.js';
import {
  getSuggestion,
  openPicker,
  pickLinkedResponse,
  pickSuggestion,
} from '../pages/swissFieldsPage.js';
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
  await openForm(phone, TITLE[phone.language]);
});

/** Waits for the text of `textKey`, if given, and captures the screen with the card at its top. */
async function captureCard(fieldId, state, textKey) {
  const card = await showCard(phone, fieldId);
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
  await fillField(phone, 'address', 'Bahnhofstr');
  await captureCard('address', 'suggestions', 'swiss:keepText');
  await pickSuggestion(phone, 'address', 'seefeld', 'Seefeldstrasse');
  await captureCard('address', 'street');
  await getButton(phone, 'swiss:addresses.addHouseNumber').click();
  await phone.page.keyboard.type('41');
  await captureCard('address', 'house-numbers', 'swiss:keepText');
  await getSuggestion(phone, 'address', 'Seefeldstrasse 41').click();

  await fillField(phone, 'company', 'reinig');
  await captureCard('company', 'suggestions', 'swiss:keepText');
  await getSuggestion(phone, 'company', 'Blitzblank').click();
  await fillField(phone, 'iban', 'CH9300762011');
  await captureCard('iban', 'incomplete');
  await fillField(phone, 'iban', 'CH9300762011623852957');
  await pickLinkedResponse(phone, 'link', 'seefeld', 'Seefeldstrasse 41');
  await captureCard('iban', 'valid');
  await captureCard('address', 'picked');

  await phone.setOffline(true);
  await submitForm(phone);
  await closeConfirmation(phone);
  await openDraft(phone, 'Seefeldstrasse 41');
  await captureCard('address', 'read-only');
});

test('errors and failures', async () => {
  await fillField(phone, 'iban', 'DE89370400440532013000');
  await captureCard('iban', 'bank-unknown', 'swiss:iban.bankUnknown');
  await fillField(phone, 'iban', 'CH9300762011623852958');
  await fillField(phone, 'company', 'CHE-123.456.789');
  await captureCard('company', 'invalid', 'swiss:errors.uidInvalid');

  await replaceNextLookup(() => {});
  const pendingLookup = phone.page.waitForRequest(/lookups\/addresses/);
  await fillField(phone, 'address', 'Chalet');
  await pendingLookup;
  await captureCard('address', 'loading');
  await fillField(phone, 'address', 'Chalet Edelweiss');
  await captureCard('address', 'no-match', 'swiss:addresses.noMatch');
  await replaceNextLookup(route => route.abort());
  await fillField(phone, 'address', 'Chalet Edelweiss 2');
  await captureCard('address', 'failed', 'swiss:searchFailed');
  await phone.setOffline(true);
  await getInput(phone, 'address').blur();
  await captureCard('address', 'offline', 'swiss:offline');
});

test('linked form picker', async () => {
  const searchInput = phone.page.getByRole('searchbox');
  await replaceNextLookup(() => {});
  const pendingLookup = phone.page.waitForRequest(/lookups\/responses.*q=/);
  await openPicker(phone, 'link');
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
  await showCard(guest, 'link');
  await captureScreenshot(guest, 'link-members-only');
});
