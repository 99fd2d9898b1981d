import { expect } from '@playwright/test';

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

/** Form Fill and the row editor. `fieldId` is a field of the shown section, or a column of the open row. */
export class FormFillPage {
  constructor({ page, t }) {
    this.page = page;
    this.t = t;
    this.list = page.getByTestId('field-list').filter({ visible: true }).last();
    this.submitButton = this.getButton('formFill:submit');
  }

  getButton(key, parameters) {
    return this.page.getByRole('button', { name: this.t(key, parameters), exact: true });
  }

  getCard(fieldId) {
    return this.list.getByTestId(new RegExp(`^field-(.+\\.)?${fieldId}$`));
  }

  getInput(fieldId) {
    return this.getCard(fieldId).locator('input, textarea');
  }

  getRow(tableId, rowNumber) {
    return this.list.getByTestId(`row-${tableId}-${rowNumber}`);
  }

  getTab(title) {
    return this.page.getByRole('tab', { name: `${title},` });
  }

  /** Scrolls the card into view, rendering it if it is far off screen, and returns it. */
  async showCard(fieldId) {
    await scrollUntilRendered(this.list, this.getCard(fieldId));
    return this.getCard(fieldId);
  }

  async selectSection(title) {
    await scrollUntilRendered(this.page.getByRole('tablist'), this.getTab(title));
    await this.getTab(title).click();
  }

  async goToNextSection() {
    await this.page
      .getByRole('button', { name: this.t('formFill:nextSection', { name: '' }) })
      .click();
  }

  async fillField(fieldId, text) {
    await this.showCard(fieldId);
    await this.getInput(fieldId).fill(text);
  }

  /** Chooses a segment of a short reference list. */
  async chooseSegment(fieldId, label) {
    const card = await this.showCard(fieldId);
    await card.getByRole('radio', { name: label, exact: true }).click();
  }

  /** Chooses an item in the sheet of a long reference list. */
  async pickListItem(fieldId, label) {
    const card = await this.showCard(fieldId);
    await card.getByRole('button').first().click();
    await this.page.getByRole('searchbox').fill(label);
    await this.page.getByRole('radio', { name: label, exact: true }).click();
    await expect(card).toContainText(label);
  }

  async markRestInOrder() {
    await this.getButton('formFill:markRestInOrder').click();
  }

  /** Opens the row editor on a new row of the table. */
  async addRow(tableId) {
    const card = await this.showCard(tableId);
    await card.getByRole('button', { name: this.t('fields:table.addRow') }).click();
    await expect(this.getButton('common:done')).toBeVisible();
  }

  async closeRow() {
    await this.getButton('common:done').click();
    await expect(this.page.getByTestId('field-list')).toHaveCount(1);
  }

  async waitUntilSaved() {
    await expect(
      this.page.getByText(this.t('formFill:saveStatus.saved'), { exact: true }),
    ).toBeVisible();
  }

  async submit() {
    await this.submitButton.click();
  }

  async goBack() {
    await this.getButton('common:back').click();
  }
}
