import { captureScreenshot, expect, test } from '../support/fixtures.js';

test('storage that has not answered yet', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page, t } = phone;
  await page.addInitScript(() => {
    window.IDBOpenDBRequest.prototype.addEventListener = () => {};
  });

  await page.reload();

  await expect(page.getByRole('progressbar', { name: t('loading') })).toBeVisible();
  await captureScreenshot(phone, 'loading');
});

test('storage that cannot be opened', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page, t } = phone;
  await page.addInitScript(() => {
    window.indexedDB.open = () => {
      throw new Error('The database is unavailable');
    };
  });

  await page.reload();

  await expect(page.getByText(t('failure.title'))).toBeVisible();
  await captureScreenshot(phone, 'failed');
});
