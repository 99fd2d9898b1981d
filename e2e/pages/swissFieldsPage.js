import { expect } from '@playwright/test';
import { fillField, getCard, showCard } from './formFillPage.js';

export function getSuggestion(phone, fieldId, name) {
  return getCard(phone, fieldId).getByRole('group').getByRole('button', { name }).first();
}

export async function pickSuggestion(phone, fieldId, query, name) {
  await fillField(phone, fieldId, query);
  await getSuggestion(phone, fieldId, name).click();
}

export async function openPicker(phone, fieldId) {
  const card = await showCard(phone, fieldId);
  await card.getByRole('button').first().click();
}

export async function pickLinkedResponse(phone, fieldId, query, title) {
  await openPicker(phone, fieldId);
  await phone.page.getByRole('searchbox').fill(query);
  await phone.page.getByRole('radio', { name: title }).click();
  await expect(getCard(phone, fieldId)).toContainText(title);
}
