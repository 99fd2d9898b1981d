// The draft functions also work on Welcome.

/** A draft without a title shows its form's title; the forms are listed after the drafts. */
export function getForm({ page }, title) {
  return page.getByRole('button', { name: title }).last();
}

export function getDraft({ page }, title) {
  return page.getByRole('button', { name: title }).first();
}

export const openForm = (phone, title) => getForm(phone, title).click();

export const openDraft = (phone, title) => getDraft(phone, title).click();

export function searchFormList({ page }, query) {
  return page.getByRole('searchbox').fill(query);
}

export function openDraftMenu(phone, title) {
  const card = getDraft(phone, title).locator('..');
  return card.getByRole('button', { name: phone.t('formList:draft.options') }).click();
}
