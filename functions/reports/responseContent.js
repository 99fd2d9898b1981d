import { getSharedForm, getVisibleValues, pickChosenListItems } from '@constata/core';
import { getFormVersion } from '../forms/formStore.js';
import { getFormLists } from '../lists/listStore.js';

/**
 * Returns everything that displays `response`, with its form version and the chosen list items,
 * so that it still opens after the form is withdrawn or a list has changed.
 */
export async function loadResponseContent(context, { response, hasHostOnlyFields }) {
  const { id, formId, formVersion, formTitle, title, submitterName, submittedAt } = response;
  const fullForm = await getFormVersion(context, formId, formVersion);
  const form = hasHostOnlyFields ? fullForm : getSharedForm(fullForm);
  const values = getVisibleValues(form, response.values);
  const listsById = pickChosenListItems(form, values, await getFormLists(context, form));
  return { id, formTitle, title, submitterName, submittedAt, form, values, listsById };
}
