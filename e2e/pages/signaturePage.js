import { expect } from '@playwright/test';
import { getButton } from './controls.js';
import { dragAcross } from './mediaPage.js';

// Fractions of the pad's size.
const SIGNATURE_POINTS = [0.62, 0.3, 0.66, 0.5, 0.64, 0.36, 0.66, 0.52, 0.62, 0.55].map(
  (y, index) => [0.14 + index * 0.08, y],
);

export function getPad({ page, t }) {
  return page.getByRole('img', { name: t('review:pad.label') });
}

export async function drawSignature(phone) {
  await getPad(phone).hover();
  await dragAcross(phone, getPad(phone), SIGNATURE_POINTS);
}

/** Saves the open pad. Without `signerName` the proposed name is kept. */
export async function saveSignature(phone, signerName) {
  if (signerName) {
    await phone.page.getByLabel(phone.t('review:pad.name')).fill(signerName);
  }
  await getButton(phone, 'common:save').click();
  await expect(getPad(phone)).toHaveCount(0);
}

/** Signs the empty signature field in `card`. */
export async function signField(phone, card, signerName) {
  await getButton(phone, 'review:signature.sign', {}, card).click();
  await drawSignature(phone);
  await saveSignature(phone, signerName);
}
