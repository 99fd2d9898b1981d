import { PUBLIC_FORM_LINK } from '../../dev/localInstance.js';
import { HANDOVER } from '../../dev/testing/serverHandover.js';
import { RESOURCES } from '../../functions/resources.js';
import { submitResponse } from '../../functions/responses/submitResponse.js';
import { closeConfirmation, expectSent } from '../pages/confirmationPage.js';
import { getText, getTopmostButton, goBack } from '../pages/controls.js';
import { fillField, submitForm } from '../pages/formFillPage.js';
import { openForm } from '../pages/formListPage.js';
import { endSession, joinAsGuest, startSession, waitUntilLive } from '../pages/liveSessionPage.js';
import { captureScreenshot, expect, test } from '../support/fixtures.js';

const ADDRESSES = ['Via Nassa 5, Lugano', 'Rue du Lac 12, Vevey', 'Seefeldstrasse 41, Zürich'];
const ANSWERS = {
  flat: '3.2',
  tenantName: 'Luca Rossi',
  handoverDate: '2027-01-08',
  'hall-floor': 'defect',
  'hall-walls': 'wear',
  'hall-ceiling': 'ok',
};

test('Sent', async ({ createMember, openPhone, publishForm, serverContext }) => {
  const member = await createMember();
  const form = await publishForm({
    title: HANDOVER.title,
    sections: HANDOVER.sections.slice(0, 2),
    fields: HANDOVER.fields.filter(({ id }) => id === 'address' || id in ANSWERS),
  });
  const phone = await openPhone({ member });
  const { page } = phone;
  await expect(getTopmostButton(phone, 'sent:title')).toBeVisible();
  await captureScreenshot(phone, 'entry');
  await getTopmostButton(phone, 'sent:title').click();
  await expect(getText(phone, 'sent:empty.title')).toBeVisible();
  await captureScreenshot(phone, 'empty');

  await phone.setOffline(true);
  await expect(getText(phone, 'sent:offline.title')).toBeVisible();
  await captureScreenshot(phone, 'offline');

  for (const [index, text] of ADDRESSES.entries()) {
    const values = { ...ANSWERS, address: { text, isUnverified: true } };
    const input = {
      responseId: `${form.id}-${index}`,
      formId: form.id,
      formVersion: 1,
      values,
      sessionId: null,
    };
    await submitResponse(serverContext, RESOURCES, {
      caller: { ...member, type: 'member' },
      input,
    });
  }
  await phone.setOffline(false);
  await expect(page.getByText(ADDRESSES[2])).toBeVisible();
  await captureScreenshot(phone, 'list');

  await page.getByText(ADDRESSES[2]).click();
  await expect(page.getByTestId('review-list')).toBeVisible();
  await captureScreenshot(phone, 'response');

  await getTopmostButton(phone, 'sent:report.share').click();
  await expect(getText(phone, 'sent:report.language')).toBeInViewport();
  await captureScreenshot(phone, 'report-language');
});

test('copies', async ({ openPhone }) => {
  const phone = await openPhone({ link: PUBLIC_FORM_LINK });
  await fillField(phone, 'location', 'Seefeldstrasse 41, Lift');
  await fillField(phone, 'description', 'E3');
  await submitForm(phone);
  await expectSent(phone);
  await captureScreenshot(phone, 'confirmation');

  await closeConfirmation(phone);
  await captureScreenshot(phone, 'welcome');

  await getText(phone, 'sent:receipts.title').click();
  await expect(getTopmostButton(phone, 'sent:report.save')).toBeVisible();
  await captureScreenshot(phone, 'copies');

  await goBack(phone);
  await phone.page.route('**/api/receipt', route =>
    route.fulfill({ status: 403, json: { error: { code: 'receiptRevoked' } } }),
  );
  await getText(phone, 'sent:receipts.title').click();
  await expect(getText(phone, 'sent:report.errors.receiptRevoked')).toBeVisible();
  await captureScreenshot(phone, 'copy-revoked');
});

test("a guest's copy", async ({ createMember, openPhone, publishForm }) => {
  await publishForm({ title: 'Rue du Lac 12', fields: [{ id: 'remarks', type: 'text' }] });
  const host = await openPhone({ member: await createMember() });
  const guest = await openPhone();
  await openForm(host, 'Rue du Lac 12');
  await joinAsGuest(guest, await startSession(host));
  await waitUntilLive(guest);

  await endSession(host);

  await getText(guest, 'sent:receipts.pending').scrollIntoViewIfNeeded();
  await captureScreenshot(guest, 'guest-copy-pending');
});
