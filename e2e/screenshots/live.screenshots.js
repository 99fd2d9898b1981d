import { API_BASE_URL } from '../../dev/scripts/environment.js';
import { flatHandoverForm } from '../../dev/seed/forms/flatHandoverForm.js';
import { getText, getTopmostButton } from '../pages/controls.js';
import {
  addRow,
  closeRow,
  fillField,
  getRow,
  getRowButton,
  showCard,
} from '../pages/formFillPage.js';
import { openForm, searchFormList } from '../pages/formListPage.js';
import {
  endSession,
  fillJoinForm,
  getJoinLink,
  getLiveBar,
  joinAsGuest,
  returnToForm,
  startSession,
  waitUntilLive,
} from '../pages/liveSessionPage.js';
import { signField } from '../pages/signaturePage.js';
import { captureScreenshot, expect, test } from '../support/fixtures.js';

async function captureWithText(phone, name, textKey, parameters) {
  await getText(phone, textKey, parameters).scrollIntoViewIfNeeded();
  await captureScreenshot(phone, name);
}

async function openHandover({ createMember, openPhone }) {
  const phone = await openPhone({ member: await createMember() });
  const title = flatHandoverForm.title[phone.language];
  await searchFormList(phone, title);
  await openForm(phone, title);
  return phone;
}

test('joining', async ({ openPhone }) => {
  const phone = await openPhone();
  const submitForm = () => getTopmostButton(phone, 'live:join.submit').click();
  await getTopmostButton(phone, 'welcome.join').click();
  await captureWithText(phone, 'join-empty', 'live:join.title');

  await submitForm();
  await captureWithText(phone, 'join-incomplete', 'live:join.errors.incompleteCode');

  await fillJoinForm(phone, 'K7M4QZ');
  await submitForm();
  await captureWithText(phone, 'join-invalid-code', 'live:join.errors.invalidSessionCode');

  const json = { error: { code: 'sessionFull' } };
  await phone.page.route('**/api/sessions/join', route => route.fulfill({ status: 409, json }));
  await submitForm();
  await captureWithText(phone, 'join-full', 'live:join.errors.sessionFull');
});

test('second session', async ({ createMember, openPhone }) => {
  const host = await openHandover({ createMember, openPhone });
  const guest = await openPhone();
  await joinAsGuest(guest, await startSession(host));
  await waitUntilLive(guest);
  await endSession(host);
  await captureScreenshot(host, 'ended-toast');

  await startSession(host);
  await captureWithText(host, 'earlier-participant', 'live:participants.statuses.earlier');
});

test('starting', async ({ createMember, openPhone }) => {
  const host = await openHandover({ createMember, openPhone });
  await expect(getTopmostButton(host, 'live:start')).toBeVisible();
  await host.setOffline(true);
  await getTopmostButton(host, 'live:start').click();
  await captureWithText(host, 'host-offline', 'live:startFailures.offline.title');

  await host.setOffline(false);
  const startRoute = new Promise(resolve => host.page.route('**/api/sessions', resolve));
  await getTopmostButton(host, 'retry').click();
  await captureWithText(host, 'host-starting', 'live:starting');

  await (await startRoute).continue();
  await expect(getText(host, 'live:participants.statuses.connected')).toBeVisible();
  await captureScreenshot(host, 'host-alone');

  await host.openLink(getJoinLink('K7M4QX'));
  await captureWithText(host, 'join-member', 'live:join.title');
});

test('filling in together', async ({ createMember, openPhone, request }) => {
  test.slow();
  const host = await openHandover({ createMember, openPhone });
  await fillField(host, 'flat', '3.5, 2. OG');
  const code = await startSession(host);
  const guest = await openPhone();
  await joinAsGuest(guest, code);
  await waitUntilLive(guest);
  await request.post(`${API_BASE_URL}/sessions/join`, {
    data: { code, displayName: 'Marie Favre' },
  });
  await fillField(guest, 'tenantName', 'Luca Rossi');
  await host.page.getByText('Marie Favre').scrollIntoViewIfNeeded();
  await captureScreenshot(host, 'host-participants');

  await returnToForm(host);
  await showCard(host, 'tenantName');
  await captureScreenshot(host, 'form');

  await guest.setOffline(true);
  await fillField(guest, 'tenantName', 'L. Rossi');
  await captureWithText(guest, 'form-reconnecting', 'live:bar.reconnecting');
  await getLiveBar(guest).click();
  await captureWithText(guest, 'participant-reconnecting', 'live:reconnectingHint');
  await getTopmostButton(guest, 'live:backToForm').click();

  await fillField(host, 'tenantName', 'Luca & Sara Rossi');
  await guest.setOffline(false);
  await captureWithText(guest, 'form-conflict', 'live:conflicts.show');
  await expect(getText(guest, 'live:conflicts.show')).toBeHidden();
  await getTopmostButton(guest, 'live:conflicts.notice', { count: 1 }).click();
  await captureWithText(guest, 'conflicts', 'live:conflicts.title');
  await getTopmostButton(guest, 'live:conflicts.keep').click();
  await expect(getText(guest, 'live:conflicts.title')).toBeHidden();

  await guest.setOffline(true);
  await fillField(guest, 'flat', '3.5, 3. OG');
  await getLiveBar(host).click();
  await getTopmostButton(host, 'live:end.action').click();
  await captureWithText(host, 'end-warning', 'live:end.title');
  await getTopmostButton(host, 'live:end.action').click();
  await expect(getText(host, 'live:end.done')).toBeVisible();

  await guest.setOffline(false);
  await captureWithText(guest, 'ended-unsent', 'live:ended.unsent', { count: 1 });
});

test('removing a guest', async ({ createMember, openPhone }) => {
  const host = await openHandover({ createMember, openPhone });
  const guest = await openPhone();
  const code = await startSession(host);
  await joinAsGuest(guest, code);
  await waitUntilLive(guest);

  await getTopmostButton(host, 'live:participants.remove', { name: 'Luca Rossi' }).click();
  await captureWithText(host, 'remove-question', 'live:remove.message');
  await getTopmostButton(host, 'live:remove.action').click();
  await captureWithText(guest, 'ended-removed', 'live:ended.removed.title');
  await expect(host.page.getByTestId('session-code')).not.toHaveText(code);
  await host.page.getByTestId('session-code').scrollIntoViewIfNeeded();
  await captureScreenshot(host, 'host-new-code');
});

test('deleting a signed row', async ({ createMember, openPhone, publishForm }) => {
  const columns = [
    { id: 'key', type: 'text', label: { en: 'Key', de: 'Schlüssel' } },
    { id: 'signature', type: 'signature', label: { en: 'Signature', de: 'Unterschrift' } },
  ];
  await publishForm({
    title: 'Rue du Lac 12',
    fields: [{ id: 'keys', type: 'table', label: { en: 'Keys', de: 'Schlüssel' }, columns }],
  });
  const host = await openPhone({ member: await createMember() });
  await openForm(host, 'Rue du Lac 12');
  await addRow(host, 'keys');
  await fillField(host, 'key', 'KABA 20');
  await signField(host, await showCard(host, 'signature'), 'Anna Keller');
  await closeRow(host);
  const guest = await openPhone();
  await joinAsGuest(guest, await startSession(host));
  await expect(getRow(guest, 'keys', 1)).toContainText(/Signature|Unterschrift/);

  await getRowButton(guest, 'keys', 1, 'deleteRow').click();
  await captureWithText(guest, 'form-signed-row', 'fields:errors.rowSignedByOther');
});

test('after the expiry', async ({ createMember, openPhone }) => {
  const host = await openHandover({ createMember, openPhone });
  await fillField(host, 'flat', '3.5, 2. OG');
  await host.page.evaluate(() => {
    const { drafts, store } = window.services;
    const mergeConflicts = [{ fieldPath: 'flat', value: '3.5, 1. OG' }];
    return drafts.updateDraft(store.getState().drafts.ids[0], {
      hasExpiryNotice: true,
      mergeConflicts,
    });
  });
  await captureWithText(host, 'form-expired', 'live:ended.expired.hostHint');
});
