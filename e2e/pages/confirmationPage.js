import { expect } from '@playwright/test';

export function expectSent({ page, t }, options) {
  return expect(page.getByRole('heading', { name: t('formList:confirmation.sent') })).toBeVisible(
    options,
  );
}

export function expectQueued({ page, t }) {
  return expect(
    page.getByRole('heading', { name: t('formList:confirmation.queued') }),
  ).toBeVisible();
}

export function closeConfirmation({ page, t }) {
  return page.getByRole('button', { name: t('done') }).click();
}
