import { WORKSPACE_HOST } from '../../dev/localInstance.js';
import { setMemberDisabled } from '../../functions/members/memberStore.js';
import { captureScreenshot, expect, test } from '../support/fixtures.js';

const DEMO_ACCOUNTS_URL = '**/sign-in/demo-accounts';

function pressButton({ page, t }, key) {
  return page.getByRole('button', { name: t(key) }).click();
}

async function captureWhenShown(phone, key, name) {
  await expect(phone.page.getByText(phone.t(key))).toBeVisible();
  await captureScreenshot(phone, name);
}

async function captureDemoAccounts(phone, name) {
  await expect(phone.page.getByText('Marie Favre')).toBeVisible();
  await captureScreenshot(phone, name);
}

async function requireSecondFactor(route) {
  const instance = await (await route.fetch()).json();
  await route.fulfill({ json: { ...instance, isDemo: false, requires2fa: true } });
}

test('Instance Entry and Sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page, t } = phone;
  const addressInput = page.getByRole('textbox', { name: t('account:instanceEntry.address') });
  await pressButton(phone, 'welcome.connect');
  await captureWhenShown(phone, 'account:instanceEntry.hint', 'instance-empty');

  await addressInput.fill('unknown.test');
  await addressInput.press('Enter');
  await captureWhenShown(
    phone,
    'account:instanceEntry.errors.instanceNotFound.title',
    'instance-not-found',
  );

  const heldRoute = new Promise(resolve => page.route(DEMO_ACCOUNTS_URL, resolve, { times: 1 }));
  await addressInput.fill(WORKSPACE_HOST);
  await addressInput.press('Enter');
  await captureWhenShown(phone, 'account:signIn.demoLead', 'demo-loading');
  await (await heldRoute).abort();
  await captureWhenShown(phone, 'account:demoAccounts.failed', 'demo-failed');
  await pressButton(phone, 'retry');
  await captureDemoAccounts(phone, 'demo-accounts');

  await pressButton(phone, 'back');
  await page.route('**/api/instance', requireSecondFactor);
  await addressInput.press('Enter');
  await captureWhenShown(phone, 'account:signIn.secondFactorHint', 'sign-in');
});

test('an ended sign-in', async ({ createMember, openPhone, serverContext }) => {
  const member = await createMember();
  const phone = await openPhone({ member });
  await setMemberDisabled(serverContext, member.id, true);
  await phone.restart();
  await captureDemoAccounts(phone, 'sign-in-expired');

  await phone.setOffline(true);
  await phone.page.getByRole('button', { name: 'Anna Keller' }).click();
  await captureWhenShown(phone, 'account:signIn.errors.networkFailure', 'sign-in-offline');
});

test('Settings', async ({ createMember, openPhone, publishForm }) => {
  await publishForm({ fields: [{ id: 'note', type: 'text' }] });
  const phone = await openPhone({ member: await createMember() });
  const { page, t } = phone;
  await pressButton(phone, 'formList:settings');
  await captureWhenShown(phone, 'account:deleteDrafts.action', 'settings-no-drafts');

  await pressButton(phone, 'back');
  await page.getByLabel(t('formList:search')).fill('Test form');
  await page.getByText('Test form').click();
  await page.getByRole('textbox', { name: 'note' }).fill('Scratch');
  await pressButton(phone, 'back');
  await pressButton(phone, 'formList:settings');
  await captureWhenShown(phone, 'account:deleteDrafts.action', 'settings');

  await pressButton(phone, 'account:deleteDrafts.action');
  await captureWhenShown(phone, 'account:deleteDrafts.message', 'delete-drafts');
  await pressButton(phone, 'cancel');
  await pressButton(phone, 'account:signOut.action');
  await captureWhenShown(phone, 'account:signOut.confirmWithDrafts', 'sign-out');
});
