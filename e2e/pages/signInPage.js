import { expect } from '@playwright/test';
import { TOTP } from 'otpauth';
import { WORKSPACE_HOST } from '../../dev/localInstance.js';

/** The instance's sign-in pages, inside the preview's stand-in for the system browser. */
export const getBrowserSession = page => page.getByTitle('Browser session').contentFrame();

export const getFormListHeading = page =>
  page.getByRole('heading', { name: 'Forms', exact: true }).first();

/** Starts on Welcome. */
export async function enterWorkspaceAddress(page, address = WORKSPACE_HOST) {
  await page.getByRole('button', { name: 'Connect to my workspace' }).click();
  await page.getByRole('textbox', { name: 'Workspace address' }).fill(address);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Starts on Sign-in. */
export async function submitPassword(page, { email, password }) {
  await page.getByRole('button', { name: 'Sign in' }).click();
  const browserSession = getBrowserSession(page);
  await browserSession.getByLabel('Email').fill(email);
  await browserSession.getByLabel('Password').fill(password);
  await browserSession.getByRole('button', { name: 'Sign in' }).click();
}

/** Leads from Welcome to Form List. */
export async function signInWithPassword(page, credentials) {
  await enterWorkspaceAddress(page);
  await submitPassword(page, credentials);
  await expect(getFormListHeading(page)).toBeVisible();
}

/** Leads from Welcome to Form List. */
export async function signInAsDemoMember(page, displayName = 'Anna Keller') {
  await enterWorkspaceAddress(page);
  await page.getByRole('button', { name: displayName }).click();
  await expect(getFormListHeading(page)).toBeVisible();
}

export async function submitCode(page, code) {
  const browserSession = getBrowserSession(page);
  await browserSession.getByRole('textbox', { name: 'code' }).fill(code);
  await browserSession.getByRole('button', { name: 'Confirm' }).click();
}

/** Leads from the enrolment page, which follows the password, to Form List. */
export async function enrolSecondFactor(page) {
  const browserSession = getBrowserSession(page);
  const key = await browserSession.locator('#totp-key').innerText();
  await submitCode(page, new TOTP({ secret: key.replaceAll(' ', '') }).generate());
  await browserSession.getByRole('button', { name: 'I have saved the codes' }).click();
  await expect(getFormListHeading(page)).toBeVisible();
}
