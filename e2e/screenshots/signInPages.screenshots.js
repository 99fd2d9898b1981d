import { TOTP } from 'otpauth';
import { LINK_BASE_URL } from '../../dev/localInstance.js';
import { AUTHORIZATION_QUERY } from '../../dev/testing/signInDriver.js';
import { createEnrolmentLink, createPasswordLink } from '../../functions/members/memberLinks.js';
import { TEXTS } from '../../functions/signIn/sendResult.js';
import { captureScreenshot, expect, test } from '../support/fixtures.js';

const PASSWORD = 'correct horse battery';

test('the pages that the instance serves', async ({ createMember, openPhone, serverContext }) => {
  const member = await createMember();
  const phone = await openPhone();
  const { page, language } = phone;
  const { pages, errors } = TEXTS[language];

  const openLink = link => page.goto(link.replace(LINK_BASE_URL, '/api'));

  async function submitForm(fields) {
    for (const [name, value] of Object.entries(fields)) {
      await page.locator(`input[name="${name}"]`).fill(value);
    }
    await page.getByRole('button').first().click();
  }

  async function captureWhenShown(text, name) {
    await expect(page.getByText(text)).toBeVisible();
    await captureScreenshot(phone, name);
  }

  const passwordLink = await createPasswordLink(serverContext, member);
  await openLink(passwordLink);
  await submitForm({ password: 'short', passwordConfirmation: 'short' });
  await captureWhenShown(errors.passwordTooShort, 'new-password');
  await submitForm({ password: PASSWORD, passwordConfirmation: PASSWORD });
  await captureWhenShown(pages.passwordSaved.lead, 'password-saved');
  await openLink(passwordLink);
  await captureWhenShown(pages.linkExpired.lead, 'link-expired');

  await openLink(await createEnrolmentLink(serverContext, member));
  await captureWhenShown(pages.enrolment.lead, 'enrolment');
  const secret = (await page.locator('#totp-key').innerText()).replaceAll(' ', '');
  await submitForm({ code: new TOTP({ secret }).generate() });
  await captureWhenShown(pages.recoveryCodeList.lead, 'recovery-codes');

  await page.goto(`/api/sign-in?${new URLSearchParams({ ...AUTHORIZATION_QUERY, language })}`);
  await captureWhenShown(pages.password.lead, 'password');
  await submitForm({ email: member.email, password: 'wrong' });
  await captureWhenShown(errors.wrongPassword, 'password-wrong');
  await submitForm({ password: PASSWORD });
  await submitForm({ code: '12345' });
  await captureWhenShown(errors.wrongCode, 'second-factor');
  await page.getByRole('button', { name: pages.secondFactor.alternative }).click();
  await captureWhenShown(pages.recoveryCode.lead, 'recovery-code');
});
