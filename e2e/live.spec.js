import { getResponse } from '../functions/responses/responseStore.js';
import { expectSent } from './pages/confirmationPage.js';
import { getText, getTopmostButton } from './pages/controls.js';
import { fillField, getInput, showCard, submitForm } from './pages/formFillPage.js';
import { openDraft, openForm } from './pages/formListPage.js';
import {
  endSession,
  getLiveBar,
  joinAsGuest,
  returnToForm,
  startSession,
  waitUntilLive,
} from './pages/liveSessionPage.js';
import { scanImage } from './pages/scannerPage.js';
import { test as baseTest, expect } from './support/fixtures.js';

const FIELDS = [
  { id: 'tenant', type: 'text' },
  { id: 'remarks', type: 'text', isMultiline: true },
  { id: 'details', type: 'text', condition: { fieldId: 'remarks', op: 'filled' } },
  { id: 'internal', type: 'text', isSessionHostOnly: true },
  ...Array.from({ length: 20 }, (_, index) => ({ id: `item${index}`, type: 'text' })),
];

// A locator assertion checks only every 500 ms, which would count against a short `timeoutMs`.
const pollWithin = (timeoutMs, readValue) =>
  expect.poll(readValue, { timeout: timeoutMs, intervals: [50] });

const test = baseTest.extend({
  /** A phone that shows Session Host, with the session's `code`. */
  host: async ({ createMember, publishForm, openPhone }, provide) => {
    await publishForm({ title: { en: 'Walk-through' }, fields: FIELDS });
    const phone = await openPhone({ member: await createMember() });
    await openForm(phone, 'Walk-through');
    await provide({ ...phone, code: await startSession(phone) });
  },

  /** A guest who has typed the code. Both phones show the form. */
  guest: async ({ host, openPhone }, provide) => {
    const phone = await openPhone();
    await joinAsGuest(phone, host.code.toLowerCase());
    await waitUntilLive(phone);
    await returnToForm(host);
    await provide(phone);
  },
});

test('acceptance 7: a text typed by the guest appears on the host within 2 s', async ({
  host,
  guest,
}) => {
  await getInput(guest, 'tenant').pressSequentially('Rossi');

  await pollWithin(2000, () => getInput(host, 'tenant').inputValue()).toBe('Rossi');
});

test('acceptance 8: joining with the code of an ended session shows "Session ended"', async ({
  host,
  openPhone,
}) => {
  await endSession(host);
  const guest = await openPhone();

  await joinAsGuest(guest, host.code);

  await expect(guest.page.getByRole('alert')).toContainText('Session ended');
});

test("a member joins by scanning the host's QR code", async ({ host, openPhone, createMember }) => {
  const buffer = await host.page.getByLabel(host.t('live:invitation.qrCode')).screenshot();
  const colleague = await openPhone({ member: await createMember({ displayName: 'Marie Favre' }) });
  await colleague.page.getByRole('button', { name: 'Join session' }).click();
  await getTopmostButton(colleague, 'live:join.scan').click();

  await scanImage(colleague, { name: 'code.png', mimeType: 'image/png', buffer });
  await getTopmostButton(colleague, 'live:join.submit').click();

  await expect(host.page.getByText('Member · connected')).toBeVisible();
});

test('a remote edit keeps the focus, the cursor and the scroll position', async ({
  host,
  guest,
}) => {
  const input = getInput(host, 'item6');
  const getInputState = () =>
    input.evaluate(element => ({
      isFocused: document.activeElement === element,
      cursorIndex: element.selectionStart,
      top: Math.round(element.getBoundingClientRect().top),
    }));
  await showCard(host, 'item10');
  await fillField(host, 'item6', 'Window');
  await input.press('ArrowLeft');
  const expectedState = await getInputState();

  await fillField(guest, 'remarks', 'Scratch');
  await fillField(guest, 'item6', 'Window frame');
  await expect(input).toHaveValue('Window frame');

  await expect.poll(getInputState).toEqual(expectedState);
});

test("a guest's offline edit survives a kill and is replayed", async ({ host, guest }) => {
  await guest.setOffline(true);
  await expect(getLiveBar(guest)).toContainText('Reconnecting…');
  await fillField(guest, 'remarks', 'Scratch');
  await guest.restart();

  await guest.setOffline(false);

  await expect(getInput(host, 'remarks')).toHaveValue('Scratch');
});

test('the host resumes after a restart', async ({ host, guest }) => {
  await host.restart();
  await fillField(guest, 'remarks', 'Scratch');

  await openDraft(host, 'Walk-through');

  await expect(getInput(host, 'remarks')).toHaveValue('Scratch');
});

test('a guest can restore an entry that a newer one replaced', async ({ host, guest }) => {
  await guest.setOffline(true);
  await fillField(guest, 'tenant', 'Guest');
  // Longer than the error of the phones' clock offsets.
  await host.page.waitForTimeout(2000);
  await fillField(host, 'tenant', 'Host');
  await guest.setOffline(false);
  await expect(getInput(guest, 'tenant')).toHaveValue('Host');

  await getTopmostButton(guest, 'live:conflicts.show').click();
  await getTopmostButton(guest, 'live:conflicts.restore').click();

  await expect(getInput(host, 'tenant')).toHaveValue('Guest');
});

test("submitting stores both phones' answers and ends the session for the guest", async ({
  host,
  guest,
  serverContext,
}) => {
  await fillField(host, 'internal', 'Late payer');
  await fillField(guest, 'tenant', 'Rossi');
  await expect(getInput(host, 'tenant')).toHaveValue('Rossi');
  const reply = host.page.waitForResponse('**/api/responses/*');

  await submitForm(host);

  await expectSent(host);
  const { values } = await getResponse(serverContext, (await (await reply).json()).id);
  expect(values).toEqual({ tenant: 'Rossi', internal: 'Late payer' });
  await expect(getText(guest, 'live:ended.allArrived')).toBeVisible();
});

test('Submit warns about a guest who has just lost the connection', async ({ host, guest }) => {
  await guest.setOffline(true);

  await submitForm(host);

  await expect(host.page.getByText('Luca Rossi is not connected.')).toBeVisible();
});

test('a silent outage shows "Reconnecting…" within 6 s, and the edit arrives after it', async ({
  host,
  guest,
}) => {
  const firestoreUrl = /google\.firestore\.v1/;
  await guest.page.route(firestoreUrl, () => {});

  await fillField(guest, 'tenant', 'Rossi');

  await pollWithin(6000, () => getLiveBar(guest).textContent()).toContain('Reconnecting…');
  await guest.page.route(firestoreUrl, route => route.continue());
  await expect(getInput(host, 'tenant')).toHaveValue('Rossi');
});

test('a second session shares the answers as they were changed after the first', async ({
  host,
  guest,
  openPhone,
}) => {
  await fillField(guest, 'tenant', 'Rossi');
  await expect(getInput(host, 'tenant')).toHaveValue('Rossi');
  await getTopmostButton(host, 'live:title').click();
  await endSession(host);
  await fillField(host, 'tenant', 'Favre');
  const secondGuest = await openPhone();

  await joinAsGuest(secondGuest, await startSession(host), 'Marie Favre');
  await returnToForm(host);

  await expect(getInput(secondGuest, 'tenant')).toHaveValue('Favre');
  await expect(getInput(host, 'tenant')).toHaveValue('Favre');
});

test('the host removes a guest of the first session in the second', async ({ host, guest }) => {
  await getTopmostButton(host, 'live:title').click();
  await endSession(host);
  await startSession(host);
  const removeButton = getTopmostButton(host, 'live:participants.remove', { name: 'Luca Rossi' });

  await removeButton.click();
  await getTopmostButton(host, 'live:remove.action').click();

  await expect(removeButton).toBeHidden();
  await expect(getText(guest, 'live:ended.ended.title')).toBeVisible();
});
