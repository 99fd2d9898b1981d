import { expect } from '@playwright/test';
import { getButton } from './controls.js';

/** Scrolls `list` a page at a time, wrapping around at its end, until it has rendered `item`. */
async function scrollUntilRendered(list, item) {
  await expect(async () => {
    if ((await item.count()) === 0) {
      await list.evaluate(scrollOnePage);
    }
    await item.scrollIntoViewIfNeeded({ timeout: 500 });
  }).toPass({ intervals: [0] });
}

function scrollOnePage(element) {
  const previousOffset = element.scrollTop + element.scrollLeft;
  element.scrollTop += element.clientHeight;
  element.scrollLeft += element.clientWidth;
  if (element.scrollTop + element.scrollLeft === previousOffset) {
    element.scrollTop = 0;
    element.scrollLeft = 0;
  }
}

export function getFieldList({ page }) {
  return page.getByTestId('field-list').filter({ visible: true }).last();
}

/** `fieldId` is a field of the shown section, or a column of the open row. */
export function getCard(phone, fieldId) {
  return getFieldList(phone).getByTestId(new RegExp(`^field-(.+\\.)?${fieldId}$`));
}

export function getInput(phone, fieldId) {
  return getCard(phone, fieldId).locator('input, textarea');
}

export function getRow(phone, tableId, rowNumber) {
  return getFieldList(phone)
    .getByTestId(new RegExp(`^row-${tableId}\\.`))
    .filter({ has: phone.page.getByTestId(`rowNumber-${rowNumber}`) });
}

/** `action` is `duplicateRow` or `deleteRow`. */
export function getRowButton(phone, tableId, rowNumber, action) {
  const name = phone.t(`fields:table.${action}`, { title: '' });
  return getRow(phone, tableId, rowNumber).getByRole('button', { name });
}

export function getTab(phone, title) {
  return phone.page.getByRole('tab', { name: `${title},` });
}

/** Scrolls the card into view, rendering it if it is far off screen, and returns it. */
export async function showCard(phone, fieldId) {
  await scrollUntilRendered(getFieldList(phone), getCard(phone, fieldId));
  return getCard(phone, fieldId);
}

export async function selectSection(phone, title) {
  await scrollUntilRendered(phone.page.getByRole('tablist'), getTab(phone, title));
  await getTab(phone, title).click();
}

export async function goToNextSection(phone) {
  await phone.page
    .getByRole('button', { name: phone.t('formFill:nextSection', { name: '' }) })
    .click();
}

export async function fillField(phone, fieldId, text) {
  await showCard(phone, fieldId);
  await getInput(phone, fieldId).fill(text);
}

/** Chooses a segment of a short reference list. */
export async function chooseSegment(phone, fieldId, label) {
  const card = await showCard(phone, fieldId);
  await card.getByRole('radio', { name: label, exact: true }).click();
}

/** Chooses an item in the sheet of a long reference list. */
export async function pickListItem(phone, fieldId, label) {
  const card = await showCard(phone, fieldId);
  await card.getByRole('button').first().click();
  await phone.page.getByRole('searchbox').fill(label);
  await phone.page.getByRole('radio', { name: label, exact: true }).click();
  await expect(card).toContainText(label);
}

export async function markRestInOrder(phone) {
  await getButton(phone, 'formFill:markRestInOrder').click();
}

/** Opens the row editor on a new row of the table. */
export async function addRow(phone, tableId) {
  const card = await showCard(phone, tableId);
  await card.getByRole('button', { name: phone.t('fields:table.addRow') }).click();
  await expect(getButton(phone, 'common:done')).toBeVisible();
}

export async function closeRow(phone) {
  await getButton(phone, 'common:done').click();
  await expect(phone.page.getByTestId('field-list')).toHaveCount(1);
}

export async function waitUntilSaved(phone) {
  await expect(
    phone.page.getByText(phone.t('formFill:saveStatus.saved'), { exact: true }),
  ).toBeVisible();
}

export async function submitForm(phone) {
  await getButton(phone, 'formFill:submit').click();
}
