import { expect } from '@playwright/test';
import { LINK_BASE_URL, WORKSPACE_HOST } from '../../dev/localInstance.js';
import { getText, getTopmostButton } from './controls.js';

export const getLiveBar = ({ page }) =>
  page.getByTestId('live-bar').filter({ visible: true }).last();

export const getJoinLink = code => `${LINK_BASE_URL}/join/${code}`;

export function waitUntilLive(phone) {
  return expect(getLiveBar(phone)).toContainText(phone.t('live:bar.connected'), {
    timeout: 60_000,
  });
}

/** Starts a session from Form Fill and returns its code. Session Host stays open. */
export async function startSession(phone) {
  await getTopmostButton(phone, 'live:start').click();
  return phone.page.getByTestId('session-code').textContent();
}

export async function returnToForm(phone) {
  await getTopmostButton(phone, 'live:backToForm').click();
  await waitUntilLive(phone);
}

/** Ends the session from Session Host. */
export async function endSession(phone) {
  await getTopmostButton(phone, 'live:end.action').click();
  await expect(getText(phone, 'live:end.title')).toBeVisible();
  await getTopmostButton(phone, 'live:end.action').click();
  await expect(getText(phone, 'live:end.done')).toBeVisible();
}

/** Fills in the Join screen as a guest without a workspace. */
export async function fillJoinForm({ page, t }, code, displayName = 'Luca Rossi') {
  await page.getByLabel(t('live:join.code')).fill(code);
  await page.getByLabel(t('live:join.name')).fill(displayName);
  await page.getByLabel(t('live:join.address')).fill(WORKSPACE_HOST);
}

/** Tries to join from Welcome as a guest. */
export async function joinAsGuest(phone, code, displayName) {
  await getTopmostButton(phone, 'welcome.join').click();
  await fillJoinForm(phone, code, displayName);
  await getTopmostButton(phone, 'live:join.submit').click();
}
