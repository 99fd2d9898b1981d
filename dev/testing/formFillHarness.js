import { convertValuesToEdits } from '@constata/core';
import { act, screen } from '@testing-library/react-native';
import { seedReferenceLists } from '../seed/forms/index.js';
import { buildForm } from './formBuilders.js';
import { renderApp } from './renderApp.js';

/** Presses the Form List entry `name` and resolves to the draft's editor once Form Fill shows. */
export async function openFromFormList(app, name) {
  let editor;
  const unsubscribe = app.services.drafts.onDraftOpened(openedEditor => {
    editor = openedEditor;
  });
  await app.user.press(await screen.findByRole('button', { name }));
  await screen.findByTestId('field-list', { includeHiddenElements: true });
  unsubscribe();
  return editor;
}

/**
 * Mounts the app and starts a draft of a form with `fields` and `formProperties`. The seed's
 * reference lists are available. Resolves to the result of renderApp, with `form` and `editor`.
 */
export async function renderFormFill(fields, { formProperties, ...appOptions } = {}) {
  const form = buildForm(fields, formProperties);
  const app = await renderApp({ forms: [form], lists: seedReferenceLists, ...appOptions });
  return { ...app, form, editor: await openFromFormList(app, /^Inspection/) };
}

/** Changes a value as another participant of a live session does. */
export function applyRemoteEdit(editor, fieldPath, value) {
  act(() => {
    editor.applyEdits([{ fieldPath, value }], 'remote');
  });
}

/** Puts `values` into the open draft without going through its editors. */
export function loadValues(editor, values) {
  act(() => {
    editor.applyEdits(convertValuesToEdits(editor.form, values));
  });
}
