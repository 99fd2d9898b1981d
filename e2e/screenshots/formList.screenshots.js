import { closeConfirmation, expectQueued, expectSent } from '../pages/confirmationPage.js';
import { getDraft, openDraft, openDraftMenu, searchFormList } from '../pages/formListPage.js';
import { captureScreenshot, expect, test } from '../support/fixtures.js';

const CATALOG_URL = '**/api/forms';
const RESPONSE_URL = '**/api/responses/*';
const KEY_FORM = {
  title: {
    en: 'Key handover',
    de: 'Schlüsselübergabe',
    fr: 'Remise des clés',
    it: 'Consegna delle chiavi',
  },
  titleFieldId: 'address',
  fields: ['address', 'tenant', 'note'].map(id => ({ id, type: 'text' })),
};

function saveDraft({ page }, form, values) {
  return page.evaluate(
    async ({ formId, formVersion, edits }) => {
      const { drafts, store } = window.services;
      const { instance, member } = store.getState().account;
      const principal = { type: 'member', instanceHost: instance.host, userId: member.id };
      const draft = await drafts.createDraft({ principal, formId, formVersion });
      const editor = await drafts.openDraft(draft.id);
      editor.applyEdits(edits);
      await editor.release();
    },
    {
      formId: form.id,
      formVersion: form.version,
      edits: Object.entries(values).map(([fieldPath, value]) => ({ fieldPath, value })),
    },
  );
}

async function submitDraft(phone, title) {
  await openDraft(phone, title);
  await phone.page
    .getByRole('button', { name: phone.t('formFill:submit') })
    .first()
    .click();
}

async function captureWithText(phone, textKey, name) {
  await expect(phone.page.getByText(phone.t(textKey)).last()).toBeVisible();
  await captureScreenshot(phone, name);
}

test('forms and drafts', async ({ createMember, openPhone, publishForm }) => {
  const form = await publishForm(KEY_FORM);
  const phone = await openPhone({ member: await createMember() });
  const { page, t } = phone;
  await expect(page.getByRole('button', { name: /\d{4}/ }).first()).toBeVisible();
  await captureScreenshot(phone, 'no-drafts');

  await saveDraft(phone, form, { address: 'Rue du Lac 12, Vevey' });
  await saveDraft(phone, form, { address: 'Seefeldstrasse 41, Zürich', tenant: 'Luca Rossi' });
  await captureScreenshot(phone, 'drafts');

  await openDraftMenu(phone, 'Seefeldstrasse 41');
  await captureScreenshot(phone, 'draft-menu');
  await page.getByRole('button', { name: t('formList:draft.delete') }).click();
  await captureWithText(phone, 'formList:deletion.title', 'delete-draft');
  await page.getByRole('button', { name: t('cancel') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await searchFormList(phone, 'vevey');
  await captureScreenshot(phone, 'search');
  await searchFormList(phone, 'Lugano');
  await captureWithText(phone, 'formList:noMatches.title', 'no-matches');
});

test('loading, failed and empty', async ({ createMember, openPhone }) => {
  const phone = await openPhone({ member: await createMember() });
  const { page, t } = phone;
  const catalogRequest = new Promise(resolve => page.route(CATALOG_URL, resolve));
  await page.evaluate(() => {
    const { forms, store } = window.services;
    const { instance, member } = store.getState().account;
    return forms.clearCache({ type: 'member', instanceHost: instance.host, userId: member.id });
  });
  await phone.setActive(true);
  await catalogRequest;
  await captureScreenshot(phone, 'loading');

  await page.route(CATALOG_URL, route => route.fulfill({ status: 503 }));
  await phone.setActive(true);
  await captureWithText(phone, 'formList:notLoaded.title', 'failed');

  await page.route(CATALOG_URL, route => route.fulfill({ json: { forms: [], lists: [] } }));
  await page.getByRole('button', { name: t('retry') }).click();
  await captureWithText(phone, 'formList:noForms.title', 'empty');

  await page.route(CATALOG_URL, route => route.fulfill({ status: 503 }));
  await phone.setActive(true);
  await captureWithText(phone, 'formList:refreshFailed', 'refresh-failed');
});

test('submission', async ({ createMember, openPhone, publishForm }) => {
  const form = await publishForm(KEY_FORM);
  const phone = await openPhone({ member: await createMember() });
  const { page } = phone;

  await saveDraft(phone, form, { address: 'Seefeldstrasse 41, Zürich' });
  const heldRequest = new Promise(resolve => page.route(RESPONSE_URL, resolve));
  await submitDraft(phone, 'Seefeldstrasse 41');
  await captureWithText(phone, 'formList:confirmation.sending', 'confirmation-sending');
  await page.route(RESPONSE_URL, route => route.abort());
  await (await heldRequest).abort();
  await captureWithText(phone, 'formList:confirmation.retryingHint', 'confirmation-retrying');
  await page.unroute(RESPONSE_URL);
  await phone.setActive(true);
  await expectSent(phone);
  await captureScreenshot(phone, 'confirmation-sent');
  await closeConfirmation(phone);

  await saveDraft(phone, form, { address: 'Via Nassa 5, Lugano' });
  await page.route(RESPONSE_URL, route =>
    route.fulfill({ status: 410, json: { error: { code: 'formWithdrawn' } } }),
  );
  await submitDraft(phone, 'Via Nassa 5');
  await captureWithText(phone, 'formList:draft.open', 'confirmation-refused');
  await closeConfirmation(phone);

  await saveDraft(phone, form, { address: 'Rue du Lac 12, Vevey' });
  await phone.setOffline(true);
  await submitDraft(phone, 'Rue du Lac 12');
  await expectQueued(phone);
  await captureScreenshot(phone, 'confirmation-offline');
  await closeConfirmation(phone);
  await expect(getDraft(phone, 'Rue du Lac 12')).toBeVisible();
  await captureScreenshot(phone, 'not-sent');
});

test('conflict and full storage', async ({ createMember, openPhone, publishForm }) => {
  const form = await publishForm(KEY_FORM);
  const phone = await openPhone({ member: await createMember() });
  const { page } = phone;

  await saveDraft(phone, form, { address: 'Via Nassa 5, Lugano' });
  await page.route(RESPONSE_URL, route =>
    route.fulfill({ status: 409, json: { error: { code: 'responseConflict' } } }),
  );
  await submitDraft(phone, 'Via Nassa 5');
  await captureWithText(phone, 'formList:delivery.sendAsNew', 'confirmation-conflict');
  await page.getByRole('button', { name: phone.t('close') }).click();

  await saveDraft(phone, form, { address: 'Rue du Lac 12, Vevey' });
  await phone.setOffline(true);
  await submitDraft(phone, 'Rue du Lac 12');
  await expectQueued(phone);
  await page.evaluate(() => {
    window.services.adapters.keyValueStorage.setMany = () => Promise.reject(new Error('ENOSPC'));
  });
  await phone.setOffline(false);
  await captureWithText(
    phone,
    'formList:confirmation.storageFullHint',
    'confirmation-storage-full',
  );
  await closeConfirmation(phone);
  await captureWithText(phone, 'formList:delivery.storageFull', 'storage-full');
});
