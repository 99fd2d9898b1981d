import { TOTP } from 'otpauth';
import { setSecondFactor } from '../functions/members/credentialStore.js';
import { setMemberDisabled } from '../functions/members/memberStore.js';
import { createTotpSecret } from '../functions/members/secondFactor.js';
import {
  enrolSecondFactor,
  enterWorkspaceAddress,
  getBrowserSession,
  getFormListHeading,
  signInAsDemoMember,
  signInWithPassword,
  submitCode,
  submitPassword,
} from './pages/signInPage.js';
import { expect, test } from './support/fixtures.js';

const PASSWORD = 'correct horse battery';

test('acceptance 1: an unknown host shows "Workspace not found"', async ({ openPhone }) => {
  const { page } = await openPhone();

  await enterWorkspaceAddress(page, 'unknown.test');

  await expect(page.getByText('Workspace not found')).toBeVisible();
});

test('acceptance 2: access is refused until the second factor is entered @exclusive', async ({
  changeSettings,
  createMember,
  openPhone,
  serverContext,
}) => {
  const member = await createMember({ password: PASSWORD });
  const totpSecret = createTotpSecret();
  await setSecondFactor(serverContext, member.id, { totpSecret, lastTotpStep: 0 });
  await changeSettings({ requires2fa: true });
  const { page } = await openPhone();

  await enterWorkspaceAddress(page);
  await submitPassword(page, member);
  await submitCode(page, '12345');
  await expect(getBrowserSession(page).getByRole('alert')).toContainText('code is incorrect');
  await expect(getFormListHeading(page)).toBeHidden();

  await submitCode(page, new TOTP({ secret: totpSecret }).generate());
  await expect(getFormListHeading(page)).toBeVisible();
});

test('requiring a second factor makes a signed-in member enrol @exclusive', async ({
  changeSettings,
  createMember,
  openPhone,
}) => {
  const member = await createMember({ password: PASSWORD });
  const { page, restart } = await openPhone({ member });

  await changeSettings({ requires2fa: true });
  await restart();

  await expect(page.getByText('Have your authenticator app ready.')).toBeVisible();
  await submitPassword(page, member);
  await enrolSecondFactor(page);
});

test('a demo sign-in lasts across an offline launch', async ({ openPhone }) => {
  const { page, restart, setOffline } = await openPhone();
  await signInAsDemoMember(page);

  await setOffline(true);
  await restart();

  await expect(getFormListHeading(page)).toBeVisible();
});

test('a refused refresh returns to Sign-in and keeps the drafts', async ({
  createMember,
  openPhone,
  publishForm,
  serverContext,
}) => {
  await publishForm({ titleFieldId: 'address', fields: [{ id: 'address', type: 'text' }] });
  const member = await createMember({ password: PASSWORD });
  const { page, restart } = await openPhone();
  await signInWithPassword(page, member);
  await page.getByText('Test form').click();
  await page.getByRole('textbox', { name: 'address' }).fill('Seefeldstrasse 41');
  await expect(page.getByText('Saved on this phone')).toBeVisible();

  await setMemberDisabled(serverContext, member.id, true);
  await restart();
  await expect(page.getByText('Please sign in again')).toBeVisible();

  await setMemberDisabled(serverContext, member.id, false);
  await submitPassword(page, member);
  await expect(page.getByText('Seefeldstrasse 41')).toBeVisible();
});
