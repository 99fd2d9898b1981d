import { expect } from '@playwright/test';
import { FormFillPage } from './FormFillPage.js';

export class SwissFieldsPage extends FormFillPage {
  getSuggestion(fieldId, name) {
    return this.getCard(fieldId).getByRole('group').getByRole('button', { name }).first();
  }

  async pickSuggestion(fieldId, query, name) {
    await this.fillField(fieldId, query);
    await this.getSuggestion(fieldId, name).click();
  }

  async openPicker(fieldId) {
    const card = await this.showCard(fieldId);
    await card.getByRole('button').first().click();
  }

  async pickLinkedResponse(fieldId, query, title) {
    await this.openPicker(fieldId);
    await this.page.getByRole('searchbox').fill(query);
    await this.page.getByRole('radio', { name: title }).click();
    await expect(this.getCard(fieldId)).toContainText(title);
  }
}
