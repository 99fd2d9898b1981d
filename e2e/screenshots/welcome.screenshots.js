import { PUBLIC_FORM_LINK } from '../../dev/localInstance.js';
import { renderQrCodePng } from '../../functions/publicLinks/poster.js';
import { goBack } from '../pages/controls.js';
import { getDraft } from '../pages/formListPage.js';
import { openScannerFromWelcome, scanImage } from '../pages/scannerPage.js';
import { captureScreenshot, expect, test } from '../support/fixtures.js';

test('Welcome and Scanner', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page, t } = phone;
  await expect(page.getByText(t('welcome.title'))).toBeVisible();
  await captureScreenshot(phone, 'start');

  await page.getByRole('button', { name: t('language') }).click();
  await expect(page.getByRole('radiogroup')).toBeInViewport();
  await captureScreenshot(phone, 'language');
  await page.getByRole('button', { name: t('close') }).click();

  await openScannerFromWelcome(phone);
  await expect(page.getByRole('switch')).toBeVisible();
  await captureScreenshot(phone, 'scanner');

  const buffer = await renderQrCodePng('https://example.ch/menu');
  await page.getByRole('switch').click();
  await scanImage(phone, { name: 'menu.png', mimeType: 'image/png', buffer });
  await expect(page.getByText(t('publicForm:scanner.unrelatedCode'))).toBeVisible();
  await captureScreenshot(phone, 'scanner-unrelated-code');

  await scanImage(phone, { name: 'empty.png', mimeType: 'image/png', buffer: Buffer.alloc(1) });
  await expect(page.getByText(t('publicForm:scanner.failedTitle'))).toBeVisible();
  await captureScreenshot(phone, 'scanner-failed');

  await page.evaluate(() => localStorage.setItem('preview.deniedPermissions', 'camera'));
  await phone.setActive(true);
  await expect(page.getByRole('button', { name: t('openSettings') })).toBeVisible();
  await captureScreenshot(phone, 'scanner-denied');
});

test('public form', async ({ openPhone }) => {
  const phone = await openPhone({ link: PUBLIC_FORM_LINK });
  const { page, t } = phone;
  await page.getByRole('textbox').first().fill('Seefeldstrasse 41');
  await captureScreenshot(phone, 'public-form');

  await goBack(phone);
  await expect(getDraft(phone, 'Seefeldstrasse 41')).toBeVisible();
  await captureScreenshot(phone, 'saved-draft');

  await page.route(
    '**/api/forms',
    route => route.fulfill({ status: 403, json: { error: { code: 'publicLinkRevoked' } } }),
    { times: 1 },
  );
  await phone.openLink(PUBLIC_FORM_LINK);
  await expect(page.getByText(t('publicForm:closed.title'))).toBeVisible();
  await captureScreenshot(phone, 'public-form-closed');

  await goBack(phone);
  await phone.setOffline(true);
  await phone.openLink(`${PUBLIC_FORM_LINK}2`);
  await expect(page.getByText(t('publicForm:offline.title'))).toBeVisible();
  await captureScreenshot(phone, 'public-form-offline');
});
